import { formatCount } from './display';
import type { EntryPage, JournalEntry, UnreadEntry } from './source';
import { ExplainedError } from '../errors';
import type { Unread } from '../formats/records/decode';

/** The same on every screen, on paper and in a spreadsheet. */
export const UNREAD_WORDS: Record<Unread, Record<'title' | 'brief' | 'entry' | 'correction', string>> = {
  newer: {
    title: 'Update Sealbook to read this',
    brief: 'From a newer version',
    entry: 'This entry was saved by a newer version of Sealbook. It is kept unchanged.',
    correction: 'A correction from a newer version of Sealbook may change or void this entry.',
  },
  damaged: {
    title: 'Damaged record',
    brief: 'This copy can’t be read',
    entry: 'This copy of the entry can’t be read. Another device or an archive may hold it whole.',
    correction: 'A correction that can’t be read may change or void this entry.',
  },
};

export const unreadSentence = (unread: Unread, part: 'entry' | 'correction'): string =>
  `${UNREAD_WORDS[unread].title}. ${UNREAD_WORDS[unread][part]}`;

export const newerRecords = (count: number): string =>
  `${formatCount(count, 'record was', 'records were')} saved by a newer version of Sealbook`;

export class UnreadError extends ExplainedError {
  constructor(readonly entry: UnreadEntry) {
    super(unreadSentence(entry.unread, 'entry'));
  }
}

export type AnyEntry = JournalEntry | UnreadEntry;

export const isUnread = (entry: AnyEntry): entry is UnreadEntry => 'unread' in entry;

export const dateOf = (entry: AnyEntry): string => (isUnread(entry) ? entry : entry.record).localDate;

export function mustRead(entry: AnyEntry | undefined): JournalEntry | undefined {
  if (entry && isUnread(entry)) throw new UnreadError(entry);
  return entry;
}

export const entryPageOf = (entries: AnyEntry[], next?: string): EntryPage => ({
  items: entries.filter((entry): entry is JournalEntry => !isUnread(entry)),
  unread: entries.filter(isUnread),
  next,
});
