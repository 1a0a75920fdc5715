import * as z from 'zod';

import { ALBUM } from './item-actions';
import { Failure } from './tally';
import type { World } from './world';
import { DRAFT } from '../../src/core/model/draft';
import { imagesIn, isSame } from '../../src/core/model/items/values';
import type { JournalSource } from '../../src/core/model/source';

const DRAFTS = { name: DRAFT, schema: z.looseObject({ id: z.string() }) };

const itemsOn = async ({ items }: JournalSource) => [
  ...(await items!.list(ALBUM)).items,
  ...(await items!.list(DRAFTS)).items,
];

/** Each copy holds the same, with whatever was saved and not knowingly erased, and the server no other image. */
export async function checkItems(world: World, server: JournalSource): Promise<void> {
  const { written, entries, phones, servers, notaryId } = world;
  const held = await itemsOn(server);
  const text = JSON.stringify(held);
  if (written.saved.some((work) => !text.includes(work) && !written.erased.includes(work)))
    throw new Failure('lost', 'a photo or a draft’s note');
  if (held.some(({ id }) => entries.some(({ entry }) => entry.record.draftId === id)))
    throw new Failure('doubled', 'a submitted draft has come back');

  const images = imagesIn(held);
  // A deleted album can come back from a phone that changed it and never fetched one of its erased photos.
  const unerased = images.filter(({ key }) => !written.erased.includes(key));
  const copies = phones.map(({ device, session }) => [device.deviceName, session()!.journal] as const);
  for (const [where, source] of [['the server', server] as const, ...copies]) {
    if (!isSame(await itemsOn(source), held))
      throw new Failure('changed', `${where} and the server have different items`);
    if ((await source.images(unerased)).size < unerased.length)
      throw new Failure('lost', `an attachment, on ${where}`);
  }
  const attached = await servers.database.query('SELECT FROM attachments WHERE notary_id = $1', [notaryId]);
  if (attached.length > images.length)
    throw new Failure('doubled', 'the server keeps a deleted item’s image');
}
