import { ExplainedError } from '../errors';
import { canonicalBytes } from '../formats/ledger/canonical';
import { decodeRecord } from '../formats/records/decode';
import { LIMITS } from '../limits';
import { journalRecord, type JournalRecord } from './entry';

/** Called once for each record. The bytes are what is hashed and kept. */
export function encodeRecord(record: JournalRecord): Uint8Array {
  const bytes = canonicalBytes(journalRecord.parse(record));
  if (bytes.length > LIMITS.recordBytes) {
    throw new ExplainedError('This entry is larger than 1 MB. Split it into two entries.');
  }
  return bytes;
}

export function readRecord(bytes: Uint8Array): JournalRecord {
  const decoded = decodeRecord(bytes);
  if (decoded.status === 'read') return decoded.record;
  throw new ExplainedError('This is damaged, or was saved by a newer version of Sealbook.');
}

export interface HashedRecord<Record extends JournalRecord = JournalRecord> {
  record: Record;
  bytes: Uint8Array;
  hash: string;
}
