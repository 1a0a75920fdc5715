import type { CorrectionRecord, EntryRecord } from './entry';
import { actNamesOf, fullName, standingOf } from './parts';
import type { EntrySummary, JournalEntry } from './source';

/** What a row of the list takes from the records alone. */
export type StoredSummary = Omit<EntrySummary, 'seq' | 'syncState'>;

export function summaryOf(record: EntryRecord, corrections: CorrectionRecord[]): StoredSummary {
  return {
    id: record.id,
    localDate: record.localDate,
    actNames: actNamesOf(record),
    signerNames: record.signers.map(fullName),
    firstTitle: record.documents[0]?.title,
    documentCount: record.documents.length,
    declined: record.declinedReason !== undefined,
    voided: standingOf(record, corrections).voided,
    corrected: corrections.length > 0,
  };
}

export const summarize = ({ record, corrections, seq, syncState }: JournalEntry): EntrySummary => ({
  ...summaryOf(
    record,
    corrections.map((correction) => correction.record),
  ),
  seq,
  syncState,
});
