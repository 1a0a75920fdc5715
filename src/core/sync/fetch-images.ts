import { gt } from 'drizzle-orm';

import { records } from '../database/schema';
import { imagesOf } from '../entry/parts';
import type { ImageRef } from '../entry/record';
import { decodeRecord } from '../entry/record-bytes';
import type { Store } from '../journal/context';
import { downloadAndKeep, lackingImages } from '../journal/images';
import { readServerState, saveServerState } from './server-state';

const RECORDS_PER_STEP = 25;

const imagesIn = (rows: { bytes: Uint8Array }[]): ImageRef[] =>
  rows
    .map(({ bytes }) => decodeRecord(bytes))
    .flatMap((record) => (record.kind === 'entry' ? imagesOf(record) : []));

/** Fetches the images of the next few records that came from the server. Resolves to whether to go on. */
export async function fetchMoreImages(store: Store): Promise<boolean> {
  const { database } = store;
  const { imagesFetchedThrough } = await database.read(readServerState);
  const next = await database.read((tables) =>
    tables
      .select({ ref: records.ref, bytes: records.bytes })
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
