import { currentRecord } from '../../model/corrected';
import { countedFor, type Counted } from '../../model/days';
import { currentStanding } from '../../model/parts';
import { findableOf } from '../../model/search';
import { storedSummaryOf } from '../../model/summary';
import { isUnread, type AnyEntry } from '../../model/unread';

/** Raise it in a release that changes an entry's summary, words or date. Phones then work them out again. */
export const READING_VERSION = 2;

export const UNCOUNTED: Counted = { amounts: {}, voided: true };

/** All that the list, search and totals keep of an entry. */
export function derivedFrom(entry: AnyEntry) {
  const summary = storedSummaryOf(entry);
  const { localDate, otherDates = null } = summary;
  const words = findableOf(entry).terms;
  if (isUnread(entry)) return { summary, localDate, otherDates, words, draftId: null, standing: UNCOUNTED };

  const { record } = entry;
  const draftId = record.draftId === record.id ? null : record.draftId;
  const standing = countedFor(currentRecord(entry), currentStanding(entry).voided);
  return { summary, localDate, otherDates, words, draftId, standing };
}
