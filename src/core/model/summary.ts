import type { CorrectionRecord, EntryRecord } from './entry';
import { occasionOf } from './occasion';
import { actNamesOf, fullName, standingOf } from './parts';
import type { EntrySummary, JournalEntry, SyncState } from './source';
import { isUnread, type AnyEntry } from './unread';

/** What a row of the list takes from the records alone. */
export type StoredSummary = Omit<EntrySummary, 'seq' | 'numberPending' | 'syncState'>;

function summaryOf(record: EntryRecord, corrections: CorrectionRecord[]): StoredSummary {
  const { at, utcOffsetMinutes } = occasionOf(record);
  return {
    id: record.id,
    localDate: record.localDate,
    at,
    utcOffsetMinutes,
    actCount: record.documents.reduce((count, { acts }) => count + acts.length, 0),
    actNames: actNamesOf(record),
    signerNames: record.signers.map(fullName),
    firstTitle: record.documents[0]?.title,
    documentCount: record.documents.length,
    late: record.lateReason !== undefined,
    declined: record.declinedReason !== undefined,
    voided: standingOf(record, corrections).voided,
    corrected: corrections.length > 0,
  };
}

export function storedSummaryOf(entry: AnyEntry): StoredSummary {
  if (isUnread(entry)) {
    const { id, localDate, unread } = entry;
    const marks = { declined: false, voided: false, corrected: false };
    return { id, localDate, unread, actNames: [], signerNames: [], documentCount: 0, ...marks };
  }
  const { record, corrections, unreadCorrection } = entry;
  const summary = summaryOf(
    record,
    corrections.map((correction) => correction.record),
  );
  return unreadCorrection ? { ...summary, corrected: true, unreadCorrection } : summary;
}

/** For an entry that the server or an archive holds. */
export const summarize = (entry: AnyEntry): EntrySummary => ({
  ...storedSummaryOf(entry),
  seq: entry.seq,
  numberPending: false,
  syncState: 'synced',
});

/** An entry is synced only once its corrections are too. */
export const syncStateOf = (entry: JournalEntry): SyncState =>
  [entry, ...entry.corrections].find(({ syncState }) => syncState !== 'synced')?.syncState ?? 'synced';
