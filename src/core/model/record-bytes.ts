import { ExplainedError } from '../errors';
import { canonicalBytes } from '../formats/ledger/canonical';
import type { Decoded } from '../formats/records/decode';
import { LIMITS } from '../limits';
import { journalRecord, type ImageRef, type JournalRecord } from './entry';
import { imagesOf } from './parts';

/** Called once for each record. The bytes are what is hashed and kept. */
export function encodeRecord(record: JournalRecord): Uint8Array {
  const bytes = canonicalBytes(journalRecord.parse(record));
  if (bytes.length > LIMITS.recordBytes) {
    throw new ExplainedError('This entry is larger than 1 MB. Split it into two entries.');
  }
  return bytes;
}

/** Whether or not this app can read the record. */
export const imagesNamedBy = ({ record, outline }: Decoded): ImageRef[] =>
  record?.kind === 'entry' ? imagesOf(record) : (outline?.images ?? []);

export interface HashedRecord<Record extends JournalRecord = JournalRecord> {
  record: Record;
  bytes: Uint8Array;
  hash: string;
}
