import { commissionIdOf } from './commissions';
import { currentRecord } from './corrected';
import { otherDatesOf } from './days';
import { occasionOf } from './occasion';
import { actNamesOf, currentStanding, fullName } from './parts';
import type { EntrySummary, JournalEntry, SyncState } from './source';
import { isUnread, type AnyEntry } from './unread';

/** What a row of the list takes from the records alone. */
export type StoredSummary = Omit<EntrySummary, 'seq' | 'numberPending' | 'syncState'>;

function summaryOf(entry: JournalEntry): StoredSummary {
  const record = currentRecord(entry);
  const otherDates = otherDatesOf(record);
  const lines = record.documents.flatMap(({ acts }) => acts);
  const actCount = record.declinedReason ? 0 : lines.filter(({ declinedReason }) => !declinedReason).length;
  const { at, utcOffsetMinutes } = occasionOf(record);
  return {
    id: record.id,
    commissionId: commissionIdOf(record),
    localDate: record.localDate,
    otherDates: otherDates.length > 0 ? otherDates : undefined,
    at,
    utcOffsetMinutes,
    actCount,
    actNames: actNamesOf(record),
    signerNames: record.signers.map(fullName),
    firstTitle: record.documents[0]?.title,
    documentCount: record.documents.length,
    late: record.lateReason !== undefined,
    declined: actCount === 0,
    partlyDeclined: (actCount > 0 && actCount < lines.length) || undefined,
    voided: currentStanding(entry).voided,
    corrected: entry.corrections.length > 0 || !!entry.unreadCorrection,
    unreadCorrection: entry.unreadCorrection,
  };
}

export function storedSummaryOf(entry: AnyEntry): StoredSummary {
  if (isUnread(entry)) {
    const { id, localDate, unread } = entry;
    const marks = { declined: false, voided: false, corrected: false };
    return { id, localDate, unread, actNames: [], signerNames: [], documentCount: 0, ...marks };
  }
  return summaryOf(entry);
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
