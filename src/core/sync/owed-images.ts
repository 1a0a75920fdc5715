import { sql } from 'drizzle-orm';

import { sendImages } from '../api/journal-requests';
import { among } from '../database/database';
import { images, imagesOwed } from '../database/schema';
import type { Store } from '../journal/context';
import { heldImages } from '../journal/images';
import { chunksOf } from '../lists';

const IMAGES_PER_STEP = 50;

/** Of the images that the server says it lacks, keeps a list of those that this phone holds. */
export async function noteOwedImages(store: Store, awaited: string[]): Promise<void> {
  const { database } = store;
  const before = await database.read((tables) => tables.select().from(imagesOwed).limit(1));
  if (awaited.length + before.length === 0) return;
  await database.write(async (tables) => {
    await tables.delete(imagesOwed);
    await tables.run(
      sql`insert into ${imagesOwed} select key from ${images} where ${among(images.key, awaited)}`,
    );
  });
  await store.changed();
}

/** They stay owed until the feed stops asking. Resolves to whether there were any besides those `sent`. */
export async function sendOwedImages({ api, database }: Store, sent: Set<string>): Promise<boolean> {
  const owed = await database.read((tables) => tables.select().from(imagesOwed));
  const unsent = owed.filter(({ key }) => !sent.has(key));
  for (const step of chunksOf(unsent, IMAGES_PER_STEP)) {
    await sendImages(api, await database.read((tables) => heldImages(tables, step)));
    for (const { key } of step) sent.add(key);
  }
  return unsent.length > 0;
}
