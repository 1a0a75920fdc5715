import type { EntryFilter, JournalEntry, JournalSource } from './source';

const ENTRIES_AT_A_TIME = 100;

/** Every matching entry, oldest first, a batch at a time. */
export async function* everyEntry(
  source: Pick<JournalSource, 'entries'>,
  filter: EntryFilter,
): AsyncGenerator<JournalEntry[]> {
  let after: string | undefined;
  do {
    const page = await source.entries(filter, { order: 'oldest', limit: ENTRIES_AT_A_TIME, after });
    yield page.items;
    after = page.next;
  } while (after);
}
