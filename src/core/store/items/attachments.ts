import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';

import { ExplainedError } from '../../errors';
import { encrypt } from '../../formats/encryption/envelope';
import { hashOf } from '../../formats/encryption/hash';
import { apartFrom, keysOfImages, type EncryptedImage } from '../../formats/encryption/images';
import type { Versioned } from '../../formats/item';
import type { ImageRef } from '../../formats/values';
import type { ItemName } from '../../formats/wire/items';
import { LIMITS } from '../../limits';
import { imagesIn } from '../../model/items/values';
import { among, type Tables } from '../database/database';
import { attachments, images, looseImages } from '../database/schema';
import { keepImages, lackingImages } from '../images';
import type { Store } from '../store';

export async function addImage(
  store: Store,
  madeFor: string,
  bytes: Uint8Array,
  type: ImageRef['type'],
): Promise<ImageRef> {
  if (bytes.length > LIMITS.imageBytes) throw new ExplainedError('This image is larger than 5 MB.');
  const key = store.cryptography.randomId();
  const sealed = await encrypt(store.keys.content, { kind: 'image', id: key }, bytes);
  await store.database.write(async (tables) => {
    await tables.insertRows(images, [{ key, sealed }]);
    await tables.insertRows(looseImages, [{ key, madeFor }]);
  });
  return { key, sha256: await hashOf(store, bytes), type };
}

/** No item can then take them away. */
export async function keepForEntry(tables: Tables, refs: ImageRef[]): Promise<void> {
  await tables.delete(looseImages).where(among(looseImages.key, keysOfImages(refs)));
}

async function deleteUnnamed(tables: Tables, which: SQL): Promise<void> {
  const unnamed = and(which, sql`not exists (select 1 from ${attachments} where key = ${looseImages}.key)`);
  const keys = tables.select({ key: looseImages.key }).from(looseImages).where(unnamed);
  await tables.delete(images).where(inArray(images.key, keys));
  await tables.delete(looseImages).where(unnamed);
}

/** A signature that was cleared here, or a photo that was erased, leaves the phone at once. */
export const deleteImages = (tables: Tables, keys: string[]): Promise<void> =>
  deleteUnnamed(tables, among(looseImages.key, keys));

export const deleteImagesMadeFor = (tables: Tables, ids: string[]): Promise<void> =>
  deleteUnnamed(tables, among(looseImages.madeFor, ids));

/** No item has this id. */
const COMING_ENTRY = '';

/** Another device may have dropped them by submitting their draft, and its entry can arrive later than that news. */
export async function holdForEntries(tables: Tables, keys: string[]): Promise<void> {
  await tables.update(looseImages).set({ madeFor: COMING_ENTRY }).where(among(looseImages.key, keys));
}

/** For when the ledger has been read to its end. */
export const deleteUnclaimedImages = (tables: Tables): Promise<void> =>
  deleteImagesMadeFor(tables, [COMING_ENTRY]);

/** An app killed between taking a photo and saving its item leaves one behind. */
export const deleteOrphanImages = (tables: Tables): Promise<void> =>
  deleteUnnamed(tables, isNotNull(looseImages.madeFor));

async function attach(tables: Tables, added: (ItemName & ImageRef)[]): Promise<void> {
  await tables.insertRows(
    attachments,
    added.map((attachment) => ({ ...attachment, due: true })),
    'do nothing',
  );
  await tables
    .update(looseImages)
    .set({ madeFor: null })
    .where(among(looseImages.key, keysOfImages(added)));
  await tables.insertRows(looseImages, await lackingImages(tables, added), 'do nothing');
}

/** Resolves to the keys of the images that were dropped. */
export async function replaceAttachments(
  tables: Tables,
  changes: [before: ItemName & Versioned, after: Versioned][],
): Promise<string[]> {
  const added: (ItemName & ImageRef)[] = [];
  const dropped: string[] = [];
  for (const [{ kind, id, value }, copy] of changes) {
    const [before, after] = [imagesIn(value), imagesIn(copy.value)];
    added.push(...apartFrom(after, before).map((image) => ({ ...image, kind, id })));
    const keys = keysOfImages(apartFrom(before, after));
    if (keys.length === 0) continue;
    await tables
      .delete(attachments)
      .where(and(among(attachments.key, keys), eq(attachments.kind, kind), eq(attachments.id, id)));
    dropped.push(...keys);
  }
  if (added.length > 0) await attach(tables, added);
  return dropped;
}

const IS_HELD = sql`exists (select 1 from ${images} where key = ${attachments}.key)`;

export const UNSENT_ATTACHMENTS = sql`select count(*) from ${attachments} where due and ${IS_HELD}`;

/** Given those that the server awaits, finds which this phone can send, and which it can now fetch. */
export async function dueAttachments(tables: Tables, awaited: string[]) {
  const isAwaited = among(attachments.key, awaited);
  await tables.run(sql`update ${attachments} set due = 0 where due and ${IS_HELD} and not ${isAwaited}`);
  await tables.run(sql`update ${attachments} set due = 1 where ${isAwaited} and not due`);
  const { key, sha256, type } = attachments;
  const due = (which: SQL) =>
    tables
      .selectDistinct({ key, sha256, type })
      .from(attachments)
      .where(sql`due and ${which}`);
  return { toSend: await due(IS_HELD), toFetch: await due(sql`not ${IS_HELD} and not ${isAwaited}`) };
}

export async function markAttached(tables: Tables, keys: string[]): Promise<void> {
  await tables.update(attachments).set({ due: false }).where(among(attachments.key, keys));
}

/** Leaves out any whose item was deleted while it travelled. */
export async function keepAttachments(tables: Tables, fetched: EncryptedImage[]): Promise<void> {
  const named = keysOfImages(
    await tables
      .select()
      .from(attachments)
      .where(among(attachments.key, keysOfImages(fetched))),
  );
  await keepImages(
    tables,
    fetched.filter(({ key }) => named.includes(key)),
  );
  await markAttached(tables, named);
}
