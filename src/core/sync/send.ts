import { BATCH_BYTES, batchedSize } from './api/journal-requests';
import type { SyncedStore } from './context';
import { gatherImages } from './fetch-images';
import { uploadImages } from './image-transfers';
import { outlinedUploadOf, storedUploadOf } from './stored-uploads';
import { breather } from '../breather';
import { keysOfImages, type EncryptedImage } from '../formats/encryption/images';
import { decodeOwnRecord } from '../formats/records/decode';
import { syncReply, type EntryUpload, type SyncReply } from '../formats/wire/journal';
import { imagesNamedBy } from '../model/record-bytes';
import { entryUploadOf } from '../model/uploads';
import { entryOfWaiting, type Waiting } from '../store/ledger/outbox';
import { lastSettledSeq, ledgerHead } from '../store/ledger/read-ledger';

/** Names this phone's last link, so that nothing lands ahead of records that the server has just lost. */
async function post({ api, database }: SyncedStore, path: string, body: object): Promise<SyncReply> {
  return api.json(syncReply, 'POST', path, { query: await database.read(ledgerHead), body });
}

/** Makes the uploads of as many of them as fit in one request, and sends their images. */
export async function packEntries(store: SyncedStore, waiting: Waiting[]): Promise<EntryUpload[]> {
  const breathe = breather(store.clock);
  const uploads: EntryUpload[] = [];
  const images: EncryptedImage[] = [];
  let [uploadBytes, imageBytes] = [0, 0];

  for (const entry of waiting) {
    const decoded = decodeOwnRecord(entry.bytes);
    const { record } = decoded;
    const held = await gatherImages(store, imagesNamedBy(decoded));
    const upload = await (record?.kind === 'entry'
      ? entryUploadOf(store, { ...entry, record }, record.deviceSeq, keysOfImages(held))
      : outlinedUploadOf(store, entry, decoded, keysOfImages(held)));
    uploadBytes += JSON.stringify(upload).length + 1;
    imageBytes += held.reduce((sum, image) => sum + batchedSize(image), 0);
    if (uploads.length > 0 && Math.max(uploadBytes, imageBytes) > BATCH_BYTES) break;
    uploads.push(upload);
    images.push(...held);
    await breathe();
  }

  await uploadImages(store, images);
  return uploads;
}

/** Under the next free numbers. */
export async function sendEntries(store: SyncedStore, uploads: EntryUpload[]): Promise<SyncReply> {
  const firstSeq = (await store.database.read(lastSettledSeq)) + 1;
  const body = uploads.map((upload, at) => ({ ...upload, seq: firstSeq + at }));
  return post(store, '/entries/sync', body);
}

/** A correction, or a kind of record that a later release adds. */
export async function sendUnnumbered(store: SyncedStore, waiting: Waiting): Promise<SyncReply> {
  const decoded = decodeOwnRecord(waiting.bytes);
  await uploadImages(store, await gatherImages(store, imagesNamedBy(decoded)));
  const body = await storedUploadOf(store, waiting, decoded);
  if (waiting.kind !== 'correction') return post(store, '/ledger', { ...body, kind: waiting.kind });

  const entry = await store.database.read((tables) => entryOfWaiting(tables, waiting));
  return post(store, `/entries/${entry.id}/corrections`, body);
}
