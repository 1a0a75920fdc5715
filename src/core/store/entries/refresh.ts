import { addToDays, type Counting } from './day-totals';
import { derivedFrom, UNCOUNTED } from './derived';
import { readEntries } from './read-entries';
import { countedFor } from '../../model/days';
import { isUnread, type AnyEntry } from '../../model/unread';
import { among, type Tables } from '../database/database';
import { entries } from '../database/schema';
import { noteJobs } from '../jobs/unsettled';
import { addToIndex } from '../search/word-index';

const DERIVED = ['summary', 'localDate', 'otherDates', 'words', 'draftId', 'standing'];
const REPLACE_DERIVED = `do update set ${DERIVED.map((column) => `${column} = excluded.${column}`).join()}`;

/** Brings the list, search and totals in line with what these entries and their corrections now say. */
export async function refreshEntries(tables: Tables, entryRefs: number[]): Promise<AnyEntry[]> {
  if (entryRefs.length === 0) return [];
  const rows = await tables.select().from(entries).where(among(entries.ref, entryRefs));
  const whole = await readEntries(
    tables,
    rows.map(({ ref }) => ref),
  );

  const counted: Counting[] = [];
  const changes = rows.flatMap((before, at) => {
    const entry = whole[at] as AnyEntry;
    const derived = derivedFrom(entry);
    const isAsRecorded = !isUnread(entry) && entry.corrections.length === 0 && !entry.unreadCorrection;
    const after = { ...before, ...derived, standing: isAsRecorded ? null : derived.standing };
    if (JSON.stringify(after) === JSON.stringify(before)) return [];

    const standing = before.standing ?? (isUnread(entry) ? UNCOUNTED : countedFor(entry.record));
    counted.push(
      { localDate: before.localDate, commissionId: before.summary.commissionId, ...standing, times: -1 },
      { localDate: after.localDate, commissionId: after.summary.commissionId, ...derived.standing, times: 1 },
    );
    return [{ before, after }];
  });

  await tables.insertRows(
    entries,
    changes.map(({ after }) => after),
    REPLACE_DERIVED,
  );
  await addToDays(tables, counted);
  await addToIndex(tables, changes);
  await noteJobs(
    tables,
    whole.flatMap((entry) => (isUnread(entry) ? [] : entry.record.draftId)),
  );
  return whole;
}
