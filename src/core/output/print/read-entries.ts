import { everyEntry } from '../../model/every-entry';
import type { EntryFilter, JournalSource } from '../../model/source';
import type { AnyEntry } from '../../model/unread';
import type { ReportProgress } from '../../progress';

/** `everyEntry`, with progress measured by the entries' numbers. */
export async function* entriesInBatches(
  source: JournalSource,
  filter: EntryFilter,
  step: string,
  report: ReportProgress,
): AsyncGenerator<AnyEntry[]> {
  const [newest] = (await source.summaries(filter, { order: 'newest', limit: 1 })).items;
  let firstSeq: number | undefined;
  for await (const entries of everyEntry(source, filter)) {
    if (!entries[0]) continue;
    firstSeq ??= entries[0].seq;
    report({ step, done: entries[0].seq - firstSeq, total: (newest?.seq ?? firstSeq) - firstSeq });
    yield entries;
  }
}
