import type { SyncedStore } from './context';
import { downloadImages } from './image-transfers';
import { overlapped } from './overlapped';
import { apartFrom, openImages, plainByKey, type EncryptedImage } from '../formats/encryption/images';
import { decodeOwnRecord } from '../formats/records/decode';
import type { ImageRef } from '../model/entry';
import { imagesNamedBy } from '../model/record-bytes';
import { heldImages, keepImages, lackingImages } from '../store/images';
import { keepForEntry } from '../store/items/attachments';
import { recordsAfter } from '../store/ledger/read-ledger';
import { readServerState, saveServerState } from '../store/ledger/server-state';

const RECORDS_PER_STEP = 25;

async function downloadAndKeep(store: SyncedStore, refs: ImageRef[]) {
  const fetched = await downloadImages(store, refs);
  if (fetched.length > 0) await store.database.write((tables) => keepImages(tables, fetched));
  return fetched;
}

export async function readImages(store: SyncedStore, refs: ImageRef[]): Promise<Map<string, Uint8Array>> {
  const held = await openImages(store, refs, await store.database.read((tables) => heldImages(tables, refs)));
  return plainByKey([...held, ...(await downloadAndKeep(store, apartFrom(refs, held)))]);
}

/** The server may have any that this phone lacks, if only as a draft's. */
export async function gatherImages(store: SyncedStore, refs: ImageRef[]): Promise<EncryptedImage[]> {
  const held = await store.database.read((tables) => heldImages(tables, refs));
  return [...held, ...(await downloadAndKeep(store, apartFrom(refs, held)))];
}

const imagesIn = (rows: { bytes: Uint8Array }[]): ImageRef[] =>
  rows.flatMap(({ bytes }) => imagesNamedBy(decodeOwnRecord(bytes)));

async function* downloadsWhile(store: SyncedStore, mayGoOn: () => boolean) {
  const { database } = store;
  let after = (await database.read(readServerState)).imagesFetchedThrough;
  while (mayGoOn()) {
    const next = await database.read((tables) => recordsAfter(tables, after, RECORDS_PER_STEP));
    const last = next.at(-1);
    if (!last) return;
    const named = imagesIn(next);
    const lacking = await database.write(async (tables) => {
      await keepForEntry(tables, named);
      return lackingImages(tables, named);
    });
    // Not awaited, so that it travels while the one before is stored. If that fails, nobody awaits it.
    const coming = downloadImages(store, lacking);
    coming.catch(() => {});
    yield { coming, after, through: last.ref };
    after = last.ref;
  }
}

/** Fetches the images of the records that came from the server, a few records at a time. */
export const fetchImagesWhile = (store: SyncedStore, mayGoOn: () => boolean): Promise<void> =>
  overlapped(downloadsWhile(store, mayGoOn), async ({ coming, after, through }) => {
    const fetched = await coming;
    await store.database.write(async (tables) => {
      await keepImages(tables, fetched);
      // A fork may have sent it back meanwhile.
      if ((await readServerState(tables)).imagesFetchedThrough !== after) return;
      await saveServerState(tables, { imagesFetchedThrough: through });
    });
  });
