import { setTimeout } from 'node:timers/promises';

import { millisecondsInDay } from 'date-fns/constants';

import { accessOf } from './access';
import type { NodeDevice } from './devices';
import { encrypt } from '../../src/core/formats/encryption/envelope';
import { hashOf } from '../../src/core/formats/encryption/hash';
import type { EncryptedImage } from '../../src/core/formats/encryption/images';
import { tokenizer } from '../../src/core/formats/search/tokens';
import type { EntryUpload } from '../../src/core/formats/wire/journal';
import { LIMITS } from '../../src/core/limits';
import { chunksOf } from '../../src/core/lists';
import { RECORD_FORMAT, type EntryRecord, type ImageRef } from '../../src/core/model/entry';
import { imagesOf } from '../../src/core/model/parts';
import { encodeRecord } from '../../src/core/model/record-bytes';
import { entryUploadOf } from '../../src/core/model/uploads';
import { sendImages } from '../../src/core/sync/api/journal-requests';
import type { JournalAccess } from '../../src/core/sync/context';
import { sampleEntry } from '../samples/entries';
import { seededRandom } from '../samples/random';

export interface Samples {
  count: number;
  seed?: number;
  entriesPerDay?: number;
  /** The uploads carry their images' keys, so a server takes them only once it holds those. */
  withImages?: boolean;
  fullSize?: boolean;
}

/**
 * Makes what a phone would send for each number. The entries run up to today at an office's pace. Their images
 * are added to `drawn`. Without it there are no thumbprints, which are slow to draw.
 */
export function sampleUploads(
  access: JournalAccess,
  { count, seed = 1, entriesPerDay = 14, withImages, fullSize }: Samples,
  drawn?: EncryptedImage[],
) {
  const encrypting = { keys: access.keys, tokens: tokenizer(access.keys.search) };
  const random = seededRandom(seed);
  const options = { thumbprints: drawn ? undefined : false, fullSize, lineFees: true };
  async function addImage(_draftId: string, bytes: Uint8Array, type: ImageRef['type']) {
    const key = random.id();
    drawn?.push({ key, sealed: await encrypt(access.keys.content, { kind: 'image', id: key }, bytes) });
    return { key, sha256: await hashOf(access, bytes), type };
  }
  const images = { commission: async () => undefined, drafts: { addImage } };

  return async (seq: number): Promise<EntryUpload> => {
    const submittedAt = new Date(
      Date.now() - ((count - seq) * millisecondsInDay) / entriesPerDay,
    ).toISOString();
    const record: EntryRecord = {
      ...(await sampleEntry(images, random.int(0, 2 ** 31), { ...options, id: random.id() })),
      ...{ kind: 'entry', format: RECORD_FORMAT, notaryId: access.notaryId, nonce: random.digits(32) },
      draftId: random.id(),
      ...{ deviceSeq: seq, submittedAt, localDate: submittedAt.slice(0, 10) },
      ...{ utcOffsetMinutes: 0, timeZone: 'Atlantic/Reykjavik' },
    };
    const bytes = encodeRecord(record);
    const upload = await entryUploadOf(
      encrypting,
      { record, bytes, hash: await hashOf(access, bytes) },
      seq,
      withImages ? imagesOf(record).map(({ key }) => key) : [],
    );
    return { ...upload, awaitedImages: [] };
  };
}

/** Fills an empty journal on the server, far faster than a phone could. Images go there `withImages`, or to `keep`. */
export async function uploadSamples(
  device: NodeDevice,
  samples: Samples,
  keep?: (images: EncryptedImage[]) => Promise<void>,
) {
  const access = await accessOf(device);
  const unsent: EncryptedImage[] = [];
  const uploadNumbered = sampleUploads(access, samples, samples.withImages || keep ? unsent : undefined);

  async function send(body: EntryUpload[]) {
    const images = unsent.splice(0);
    await (keep ? keep(images) : sendImages(access, images));
    await access.api.send('POST', '/entries/sync', { body });
  }

  const seqs = Array.from({ length: samples.count }, (_, at) => at + 1);
  let ready: EntryUpload[] | undefined;
  for (const batch of chunksOf(seqs, LIMITS.entriesPerRequest)) {
    // The pause lets a request leave, so that the server stores one batch while the next is made.
    const making = setTimeout(2).then(() => Promise.all(batch.map(uploadNumbered)));
    [ready] = await Promise.all([making, ready && send(ready)]);
  }
  if (ready) await send(ready);
}
