import type { SyncedStore } from './context';
import { uploadImages } from './image-transfers';
import { chunksOf } from '../lists';
import { heldImages, owedImages, oweImages } from '../store/images';

const IMAGES_PER_STEP = 50;

export async function noteOwedImages(store: SyncedStore, awaited: string[]): Promise<void> {
  const { database } = store;
  const before = await database.read(owedImages);
  if (awaited.length + before.length === 0) return;
  await database.write((tables) => oweImages(tables, awaited));
  await store.changed();
}

/** They stay owed until the feed stops asking. Resolves to whether there were any besides those `sent`. */
export async function sendOwedImages(store: SyncedStore, sent: Set<string>): Promise<boolean> {
  const { database } = store;
  const owed = await database.read(owedImages);
  const unsent = owed.filter(({ key }) => !sent.has(key));
  for (const step of chunksOf(unsent, IMAGES_PER_STEP)) {
    await uploadImages(store, await database.read((tables) => heldImages(tables, step)));
    for (const { key } of step) sent.add(key);
  }
  return unsent.length > 0;
}
