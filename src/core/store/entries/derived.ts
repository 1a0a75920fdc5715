import { currentStanding, type Standing } from '../../model/parts';
import { wordsOf } from '../../model/search';
import { storedSummaryOf } from '../../model/summary';
import { isUnread, type AnyEntry } from '../../model/unread';
import { wordsColumn } from '../search/word-index';

/** Raise it in a release that changes an entry's summary, words or date. Phones then work them out again. */
export const READING_VERSION = 2;

export const UNCOUNTED: Standing = { amounts: {}, voided: true };

/** All that the list, search and totals keep of an entry. */
export function derivedFrom(entry: AnyEntry) {
  const summary = storedSummaryOf(entry);
  const { localDate } = summary;
  if (isUnread(entry)) return { summary, localDate, words: '', draftId: null, standing: UNCOUNTED };

  const { record } = entry;
  const draftId = record.draftId === record.id ? null : record.draftId;
  return {
    summary,
    localDate,
    words: wordsColumn(wordsOf(record)),
    draftId,
    standing: currentStanding(entry),
  };
}
