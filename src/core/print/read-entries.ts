import type { EntryFilter, JournalEntry, JournalSource } from '../journal/source';
import type { ReportProgress } from '../progress';

const ENTRIES_AT_A_TIME = 100;

/** Every matching entry, oldest first, a batch at a time. */
export async function* entriesInBatches(
  source: JournalSource,
  filter: EntryFilter,
  step: string,
  report: ReportProgress,
): AsyncGenerator<JournalEntry[]> {
  const [newest] = (await source.summaries(filter, { order: 'newest', limit: 1 })).items;
  let firstSeq: number | undefined;
  let after: string | undefined;
  do {
    const { items, next } = await source.entries(filter, {
      order: 'oldest',
      limit: ENTRIES_AT_A_TIME,
      after,
    });
    if (items[0]) {
      firstSeq ??= items[0].seq;
      report({ step, done: items[0].seq - firstSeq, total: (newest?.seq ?? firstSeq) - firstSeq });
      yield items;
    }
    after = next;
  } while (after);
}
