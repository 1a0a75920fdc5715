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
const STEPS_WAITING = 2;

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

/** The images of the records after one `ref` and through another. */
interface Download {
  after: number;
  through: number;
  images: EncryptedImage[];
}

async function startDownload(store: SyncedStore, after: number) {
  const { through, lacking } = await store.database.write(async (tables) => {
    const next = await recordsAfter(tables, after, RECORDS_PER_STEP);
    const named = imagesIn(next);
    await keepForEntry(tables, named);
    return { through: next.at(-1)?.ref, lacking: await lackingImages(tables, named) };
  });
  if (!through) return undefined;
  const coming = downloadImages(store, lacking);
  // If the one before fails, nobody awaits it.
  coming.catch(() => {});
  return { after, through, coming };
}

/** Two travel at once. */
async function* downloadsWhile(store: SyncedStore, mayGoOn: () => boolean): AsyncGenerator<Download> {
  const { imagesFetchedThrough } = await store.database.read(readServerState);
  let started = mayGoOn() && (await startDownload(store, imagesFetchedThrough));
  while (started) {
    const { after, through, coming } = started;
    started = mayGoOn() && (await startDownload(store, through));
    yield { after, through, images: (await coming).map(({ key, sealed }) => ({ key, sealed })) };
  }
}

const join = ({ after, images }: Download, later: Download): Download => ({
  after,
  through: later.through,
  images: images.concat(later.images),
});

/** Fetches the images of the records that came from the server, a few records at a time. */
export const fetchImagesWhile = (store: SyncedStore, mayGoOn: () => boolean): Promise<void> =>
  overlapped(
    downloadsWhile(store, mayGoOn),
    { mostWaiting: STEPS_WAITING, join },
    ({ after, through, images }) =>
      store.database.write(async (tables) => {
        await keepImages(tables, images);
        // A fork may have sent it back meanwhile.
        if ((await readServerState(tables)).imagesFetchedThrough !== after) return;
        await saveServerState(tables, { imagesFetchedThrough: through });
      }),
  );
