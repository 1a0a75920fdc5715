import * as z from 'zod';

import type { Phone } from './phone';
import type { World } from './world';
import { toUtf8 } from '../../src/core/bytes';
import { imageRef } from '../../src/core/formats/values';
import { newDraft } from '../../src/core/model/draft';
import type { Journal } from '../../src/core/model/journal';

/** A kind that sync has never heard of. */
export const ALBUM = { name: 'album', schema: z.object({ id: z.string(), photos: z.array(imageRef) }) };

/** Few, so that the phones meet in them. */
const SHARED_IDS = ['first', 'second'];

export async function addPhoto({ random, written, count }: World, _phone: Phone, { items }: Journal) {
  const id = random.pick(SHARED_IDS);
  const photo = await items.addImage(id, toUtf8(random.id()), 'image/png');
  const opened = (await items.find(ALBUM, id)) ?? { id, photos: [] };
  await items.save(ALBUM, { id, photos: [...opened.photos, photo] }, opened);
  written.saved.push(photo.key);
  count('item changes');
}

export async function deleteAlbum({ random, written, count }: World, _phone: Phone, { items }: Journal) {
  const id = random.pick(SHARED_IDS);
  // Asked for together, so that no sync comes between what is seen and what is deleted.
  await Promise.all([
    items
      .find(ALBUM, id)
      .then((album) => written.erased.push(...(album?.photos ?? []).map(({ key }) => key))),
    items.remove(ALBUM, [id]),
  ]);
  count('item changes');
}

/** Phones that do so before they sync clash, and neither's note may be lost. */
export async function rewriteNote({ random, written, count }: World, _phone: Phone, { drafts }: Journal) {
  const [id, notes] = [random.pick(SHARED_IDS), random.id()];
  await Promise.all([
    drafts.find(id).then((draft) => written.erased.push(draft?.typed.notes ?? '')),
    drafts.save({ ...newDraft(id), typed: { notes } }),
  ]);
  written.saved.push(notes);
  count('item changes');
}
