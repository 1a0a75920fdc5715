import { imagesOf } from '../../src/core/entry/parts';
import { RECORD_FORMAT, type EntryRecord, type ImageRef } from '../../src/core/entry/record';
import { encodeRecord } from '../../src/core/entry/record-bytes';
import { chunksOf } from '../../src/core/journal/lists';
import { hashOf } from '../../src/core/journal/open-record';
import { LIMITS } from '../../src/core/limits';
import { tokenizer } from '../../src/core/search/tokens';
import { entryUploadOf } from '../../src/core/sync/uploads';
import type { EntryUpload } from '../../src/core/wire/journal';
import { sampleEntry } from '../samples/entries';
import { seededRandom } from '../samples/random';
import { accessOf } from './access';
import type { NodeDevice } from './devices';

const DAY_MS = 86_400_000;
const ENTRIES_PER_DAY = 14;

interface Samples {
  count: number;
  seed?: number;
  /** The uploads carry their images' keys, so a server takes them only once it holds those. */
  withImages?: boolean;
}

/** Makes what a phone would send for each number. The entries run up to today at an office's pace. */
export function sampleUploads(access: Access, { count, seed = 1, withImages }: Samples) {
  const sealing = { keys: access.keys, tokens: tokenizer(access.keys.search) };
  const random = seededRandom(seed);
  const addImage = async (_draftId: string, bytes: Uint8Array, type: ImageRef['type']) => ({
    key: random.id(),
    sha256: await hashOf(access, bytes),
    type,
  });
  const nowhere = { commission: async () => undefined, drafts: { addImage } };

  return async (seq: number): Promise<EntryUpload> => {
    const submittedAt = new Date(Date.now() - ((count - seq) * DAY_MS) / ENTRIES_PER_DAY).toISOString();
    const record: EntryRecord = {
      ...(await sampleEntry(nowhere, random.int(0, 2 ** 31), { id: random.id(), thumbprints: false })),
      ...{ kind: 'entry', format: RECORD_FORMAT, notaryId: access.notaryId, nonce: random.digits(32) },
      ...{ deviceSeq: seq, submittedAt, localDate: submittedAt.slice(0, 10), utcOffsetMinutes: 0 },
    };
    const bytes = encodeRecord(record);
    const upload = await entryUploadOf(
      sealing,
      { record, bytes, hash: await hashOf(access, bytes) },
      seq,
      withImages ? imagesOf(record).map(({ key }) => key) : [],
    );
    return { ...upload, awaitedImages: [] };
  };
}

/** Fills an empty journal on the server, far faster than a phone could. The images it names exist nowhere. */
export async function uploadSamples(device: NodeDevice, samples: Omit<Samples, 'withImages'>) {
  const access = await accessOf(device);
  const uploadNumbered = sampleUploads(access, samples);
  const seqs = Array.from({ length: samples.count }, (_, at) => at + 1);
  for (const batch of chunksOf(seqs, LIMITS.entriesPerRequest)) {
    await access.api.send('POST', '/entries/sync', { body: await Promise.all(batch.map(uploadNumbered)) });
  }
}
