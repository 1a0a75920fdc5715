import type { EntryFilter, JournalSource } from './source';
import type { AnyEntry } from './unread';

const ENTRIES_AT_A_TIME = 100;

async function* batches(source: Pick<JournalSource, 'entries'>, filter: EntryFilter, after?: string) {
  do {
    const { items, unread, next } = await source.entries(filter, {
      order: 'oldest',
      limit: ENTRIES_AT_A_TIME,
      after,
    });
    yield { items: [...items, ...unread].sort((one, other) => one.seq - other.seq), after };
    after = next;
  } while (after);
}

/** Every matching entry, oldest first, a batch at a time. */
export async function* everyEntry(
  source: Pick<JournalSource, 'entries'>,
  filter: EntryFilter,
): AsyncGenerator<AnyEntry[]> {
  for await (const { items } of batches(source, filter)) yield items;
}

/** Where an entry is among the matches: the batch that holds it, and its number. */
export interface Place {
  after?: string;
  seq: number;
}

/** The same entries one at a time, each with the place from which to read on later. */
export async function* entriesFrom(
  source: Pick<JournalSource, 'entries'>,
  filter: EntryFilter,
  from?: Place,
) {
  for await (const { items, after } of batches(source, filter, from?.after)) {
    for (const entry of items)
      if (entry.seq >= (from?.seq ?? 0)) yield { entry, place: { after, seq: entry.seq } };
  }
}
