import { BATCH_BYTES, batchedSize, sendImages } from './api/journal-requests';
import type { SyncedStore } from './context';
import { breather } from '../breather';
import { keysOfImages, type EncryptedImage } from '../formats/encryption/images';
import { syncReply, type EntryUpload, type SyncReply } from '../formats/wire/journal';
import type { CorrectionRecord, EntryRecord } from '../model/entry';
import { imagesOf } from '../model/parts';
import { readRecord } from '../model/record-bytes';
import { entryUploadOf, uploadOf } from '../model/uploads';
import { heldImages } from '../store/images';
import type { Waiting } from '../store/ledger/outbox';
import { lastSettledSeq, ledgerHead } from '../store/ledger/read-ledger';

/** Names this phone's last link, so that nothing lands ahead of records that the server has just lost. */
async function post({ api, database }: SyncedStore, path: string, body: object): Promise<SyncReply> {
  return api.json(syncReply, 'POST', path, { query: await database.read(ledgerHead), body });
}

/** Makes the uploads of as many of them as fit in one request, and sends their images. */
export async function packEntries(store: SyncedStore, waiting: Waiting[]): Promise<EntryUpload[]> {
  const { api, database } = store;
  const breathe = breather(store.clock);
  const uploads: EntryUpload[] = [];
  const images: EncryptedImage[] = [];
  let [uploadBytes, imageBytes] = [0, 0];

  for (const { bytes, hash } of waiting) {
    const record = readRecord(bytes) as EntryRecord;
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
export async function sendEntries(store: SyncedStore, uploads: EntryUpload[]): Promise<SyncReply> {
  const firstSeq = (await store.database.read(lastSettledSeq)) + 1;
  const body = uploads.map((upload, at) => ({ ...upload, seq: firstSeq + at }));
  return post(store, '/entries/sync', body);
}

export async function sendCorrection(store: SyncedStore, { bytes, hash }: Waiting): Promise<SyncReply> {
  const record = readRecord(bytes) as CorrectionRecord;
  const body = await uploadOf(store, { record, bytes, hash });
  return post(store, `/entries/${record.entryId}/corrections`, body);
}
