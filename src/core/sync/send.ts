import { BATCH_BYTES, batchedSize, sendImages } from '../api/journal-requests';
import { imagesOf } from '../entry/parts';
import type { CorrectionRecord, EntryRecord } from '../entry/record';
import { decodeRecord } from '../entry/record-bytes';
import type { Store } from '../journal/context';
import { heldImages } from '../journal/images';
import { lastSettledSeq, ledgerHead } from '../journal/read-ledger';
import { keysOfImages, type SealedImage } from '../journal/sealed-images';
import { syncReply, type EntryUpload, type SyncReply } from '../wire/journal';
import { breather } from './breather';
import type { Waiting } from './outbox';
import { entryUploadOf, uploadOf } from './uploads';

/** Names this phone's last link, so that nothing lands ahead of records that the server has just lost. */
async function post({ api, database }: Store, path: string, body: object): Promise<SyncReply> {
  return api.json(syncReply, 'POST', path, { query: await database.read(ledgerHead), body });
}

/** Makes the uploads of as many of them as fit in one request, and sends their images. */
export async function packEntries(store: Store, waiting: Waiting[]): Promise<EntryUpload[]> {
  const { api, database } = store;
  const breathe = breather(store.clock);
  const uploads: EntryUpload[] = [];
  const images: SealedImage[] = [];
  let [uploadBytes, imageBytes] = [0, 0];

  for (const { bytes, hash } of waiting) {
    const record = decodeRecord(bytes) as EntryRecord;
    const held = await database.read((tables) => heldImages(tables, imagesOf(record)));
    const upload = await entryUploadOf(store, { record, bytes, hash }, record.deviceSeq, keysOfImages(held));
    uploadBytes += JSON.stringify(upload).length + 1;
    imageBytes += held.reduce((sum, image) => sum + batchedSize(image), 0);
    if (uploads.length > 0 && Math.max(uploadBytes, imageBytes) > BATCH_BYTES) break;
    uploads.push(upload);
    images.push(...held);
    await breathe();
  }

  await sendImages(api, images);
  return uploads;
}

/** Under the next free numbers. */
export async function sendEntries(store: Store, uploads: EntryUpload[]): Promise<SyncReply> {
  const firstSeq = (await store.database.read(lastSettledSeq)) + 1;
  const body = uploads.map((upload, at) => ({ ...upload, seq: firstSeq + at }));
  return post(store, '/entries/sync', body);
}

export async function sendCorrection(store: Store, { bytes, hash }: Waiting): Promise<SyncReply> {
  const record = decodeRecord(bytes) as CorrectionRecord;
  const body = await uploadOf(store, { record, bytes, hash });
  return post(store, `/entries/${record.entryId}/corrections`, body);
}
