import { sql } from 'drizzle-orm';

import { among, type Tables } from './database/database';
import { images, imagesOwed } from './database/schema';
import { apartFrom, keysOfImages, type EncryptedImage } from '../formats/encryption/images';
import type { ImageRef } from '../model/entry';

export const heldImages = (tables: Tables, refs: Pick<ImageRef, 'key'>[]): Promise<EncryptedImage[]> =>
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

/** A good copy takes the place of a damaged one. */
export const keepImages = (tables: Tables, kept: EncryptedImage[]): Promise<void> =>
  tables.insertRows(images, kept, 'do update set sealed = excluded.sealed');

export const owedImages = async (tables: Tables): Promise<{ key: string }[]> =>
  tables.select().from(imagesOwed);

/** Of the images that the server says it lacks, lists those that this phone holds. */
export async function oweImages(tables: Tables, awaited: string[]): Promise<void> {
  await tables.delete(imagesOwed);
  await tables.run(
    sql`insert into ${imagesOwed} select key from ${images} where ${among(images.key, awaited)}`,
  );
}
