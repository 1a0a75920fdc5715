import { eq, gt } from 'drizzle-orm';

import { sendImages } from '../api/journal-requests';
import { among } from '../database/database';
import { imagesOwed, records } from '../database/schema';
import { imagesOf } from '../entry/parts';
import type { ImageRef } from '../entry/record';
import { decodeRecord } from '../entry/record-bytes';
import type { Store } from '../journal/context';
import { downloadAndKeep, heldImages, lackingImages } from '../journal/images';
import { refusesContent } from './push';
import { readServerState, saveServerState } from './server-state';

const RECORDS_PER_STEP = 25;
const RECORD = { ref: records.ref, bytes: records.bytes };

const imagesIn = (rows: { bytes: Uint8Array }[]): ImageRef[] =>
  rows
    .map(({ bytes }) => decodeRecord(bytes))
    .flatMap((record) => (record.kind === 'entry' ? imagesOf(record) : []));

export async function sendOwedImages(store: Store): Promise<void> {
  const { api, database } = store;
  const passOverRefusal = (error: unknown) => {
    if (!refusesContent(error)) throw error;
  };
  for (;;) {
    const owed = await database.read((tables) =>
      tables
        .select(RECORD)
        .from(imagesOwed)
        .crossJoin(records)
        .where(eq(records.ref, imagesOwed.entryRef))
        .limit(RECORDS_PER_STEP),
    );
    if (owed.length === 0) return;

    const images = await database.read((tables) => heldImages(tables, imagesIn(owed)));
    await sendImages(api, images).catch(async (error: unknown) => {
      passOverRefusal(error);
      // The server refuses a whole batch over one image that it holds with other bytes.
      for (const image of images) await sendImages(api, [image]).catch(passOverRefusal);
    });
    const refs = owed.map(({ ref }) => ref);
    await database.write((tables) => tables.delete(imagesOwed).where(among(imagesOwed.entryRef, refs)));
    await store.changed();
  }
}

/** Fetches the images of the next few records that came from the server. Resolves to whether to go on. */
export async function fetchMoreImages(store: Store): Promise<boolean> {
  const { database } = store;
  const { imagesFetchedThrough } = await database.read(readServerState);
  const next = await database.read((tables) =>
    tables
      .select(RECORD)
      .from(records)
      .where(gt(records.ref, imagesFetchedThrough))
      .orderBy(records.ref)
      .limit(RECORDS_PER_STEP),
  );
  const last = next.at(-1);
  if (!last) return false;

  await downloadAndKeep(store, await database.read((tables) => lackingImages(tables, imagesIn(next))));
  await database.write((tables) => saveServerState(tables, { imagesFetchedThrough: last.ref }));
  return true;
}
