import type { SyncedStore } from './context';
import { downloadImages } from './image-transfers';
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

/** Fetches the images of the next few records that came from the server. Resolves to whether to go on. */
export async function fetchMoreImages(store: SyncedStore): Promise<boolean> {
  const { database } = store;
  const { imagesFetchedThrough } = await database.read(readServerState);
  const next = await database.read((tables) => recordsAfter(tables, imagesFetchedThrough, RECORDS_PER_STEP));
  const last = next.at(-1);
  if (!last) return false;

  const images = imagesIn(next);
  await database.write((tables) => keepForEntry(tables, images));
  await downloadAndKeep(store, await database.read((tables) => lackingImages(tables, images)));
  await database.write((tables) => saveServerState(tables, { imagesFetchedThrough: last.ref }));
  return true;
}
