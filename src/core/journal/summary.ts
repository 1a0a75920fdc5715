import { actName, fullName, standingOf } from '../entry/parts';
import type { CorrectionRecord, EntryRecord } from '../entry/record';
import { distinct } from './lists';
import type { EntrySummary } from './source';

/** What a row of the list takes from the records alone. */
export type StoredSummary = Omit<EntrySummary, 'seq' | 'syncState'>;

export function summaryOf(record: EntryRecord, corrections: CorrectionRecord[]): StoredSummary {
  const acts = record.documents.length > 0 ? record.documents : [record];
  return {
    id: record.id,
    localDate: record.localDate,
    actNames: distinct(acts.map(({ actType }) => actName(actType, record))),
    signerNames: record.signers.map(fullName),
    firstTitle: record.documents[0]?.title,
    documentCount: record.documents.length,
    declined: record.declinedReason !== undefined,
    voided: standingOf(record, corrections).voided,
    corrected: corrections.length > 0,
  };
}
