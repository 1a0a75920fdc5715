import type { EntryFilter, JournalSource } from './source';
import type { AnyEntry } from './unread';

const ENTRIES_AT_A_TIME = 100;

/** Every matching entry, oldest first, a batch at a time. */
export async function* everyEntry(
  source: Pick<JournalSource, 'entries'>,
  filter: EntryFilter,
): AsyncGenerator<AnyEntry[]> {
  let after: string | undefined;
  do {
    const page = await source.entries(filter, { order: 'oldest', limit: ENTRIES_AT_A_TIME, after });
    yield [...page.items, ...page.unread].sort((one, other) => one.seq - other.seq);
    after = page.next;
  } while (after);
}
