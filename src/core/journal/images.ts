import { among, type Tables } from '../database/database';
import { images } from '../database/schema';
import type { ImageRef } from '../entry/record';
import type { Store } from './context';
import {
  apartFrom,
  downloadImages,
  keysOfImages,
  openImages,
  plainByKey,
  type SealedImage,
} from './sealed-images';

export const heldImages = (tables: Tables, refs: Pick<ImageRef, 'key'>[]): Promise<SealedImage[]> =>
  tables
    .select()
    .from(images)
    .where(among(images.key, keysOfImages(refs)));

export async function lackingImages(tables: Tables, refs: ImageRef[]): Promise<ImageRef[]> {
  const held = await tables
    .select({ key: images.key })
    .from(images)
    .where(among(images.key, keysOfImages(refs)));
  return apartFrom(refs, held);
}

/** A good copy from the server takes the place of a damaged one. */
export async function downloadAndKeep(store: Store, refs: ImageRef[]) {
  const fetched = await downloadImages(store, refs);
  if (fetched.length > 0) {
    await store.database.write((tables) =>
      tables.insertRows(images, fetched, 'do update set sealed = excluded.sealed'),
    );
  }
  return fetched;
}

export async function readImages(store: Store, refs: ImageRef[]): Promise<Map<string, Uint8Array>> {
  const held = await openImages(store, refs, await store.database.read((tables) => heldImages(tables, refs)));
  return plainByKey([...held, ...(await downloadAndKeep(store, apartFrom(refs, held)))]);
}
