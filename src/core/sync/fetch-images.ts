import type { SyncedStore } from './context';
import { downloadImages } from './image-transfers';
import { overlapped } from './overlapped';
import { apartFrom, openImages, plainByKey, type EncryptedImage } from '../formats/encryption/images';
import { decodeOwnRecord } from '../formats/records/decode';
import { chunksOf } from '../lists';
import type { ImageRef } from '../model/entry';
import { imagesNamedBy } from '../model/record-bytes';
import type { Tables } from '../store/database/database';
import { heldImages, keepImages, lackingImages } from '../store/images';
import { keepForEntry } from '../store/items/attachments';
import { recordsAfter } from '../store/ledger/read-ledger';
import { noteImagesFetched, readServerState } from '../store/ledger/server-state';

const RECORDS_PER_STEP = 25;
const STEPS_PLANNED = 6;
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

/** Several steps are planned at once, since each question to SQLite holds up the storing of images. */
async function planSteps(tables: Tables, after: number) {
  const rows = await recordsAfter(tables, after, STEPS_PLANNED * RECORDS_PER_STEP);
  const steps = chunksOf(rows, RECORDS_PER_STEP).map((step) => ({
    through: Math.max(...step.map(({ ref }) => ref)),
    named: imagesIn(step),
  }));
  const all = steps.flatMap(({ named }) => named);
  await keepForEntry(tables, all);
  const held = apartFrom(all, await lackingImages(tables, all));
  return steps.map(({ through, named }) => ({ through, lacking: apartFrom(named, held) }));
}

async function* stepsLeft({ database }: SyncedStore) {
  let after = (await database.read(readServerState)).imagesFetchedThrough;
  for (;;) {
    const steps = await database.write((tables) => planSteps(tables, after));
    if (steps.length === 0) return;
    for (const step of steps) {
      yield { after, ...step };
      after = step.through;
    }
  }
}

/** Two travel at once. */
async function* downloadsWhile(store: SyncedStore, mayGoOn: () => boolean): AsyncGenerator<Download> {
  let earlier: Promise<Download> | undefined;
  for await (const { after, through, lacking } of stepsLeft(store)) {
    if (!mayGoOn()) break;
    const coming = downloadImages(store, lacking).then((opened) => ({
      after,
      through,
      images: opened.map(({ key, sealed }) => ({ key, sealed })),
    }));
    // If the earlier one fails, nobody awaits it.
    coming.catch(() => {});
    if (earlier) yield await earlier;
    earlier = coming;
  }
  if (earlier) yield await earlier;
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
        await noteImagesFetched(tables, after, through);
      }),
  );
