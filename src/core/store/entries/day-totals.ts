import { and, gt, gte, lte, type SQL, type SQLWrapper } from 'drizzle-orm';

import { groupBy, keysOf } from '../../lists';
import { amounts } from '../../model/entry';
import type { DayTotals } from '../../model/journal';
import type { Standing } from '../../model/parts';
import type { DateRange } from '../../model/source';
import type { Tables } from '../database/database';
import { days } from '../database/schema';

const AMOUNTS = keysOf(amounts.shape);
const ADD_TO_DAY = `do update set ${['entries', ...AMOUNTS].map((sum) => `${sum} = ${sum} + excluded.${sum}`).join()}`;

export interface Counted extends Standing {
  localDate: string;
  /** -1 takes back what was counted before. */
  times: 1 | -1;
}

const within = (localDate: SQLWrapper, { from, to }: DateRange): SQL | undefined =>
  and(from ? gte(localDate, from) : undefined, to ? lte(localDate, to) : undefined);

export function addToDays(tables: Tables, counted: Counted[]): Promise<void> {
  const standing = counted.filter(({ voided }) => !voided);
  const rows = Array.from(
    groupBy(standing, ({ localDate }) => localDate),
    ([localDate, ofDay]) => {
      const sum = (valueOf: (entry: Counted) => number) =>
        ofDay.reduce((total, entry) => total + entry.times * valueOf(entry), 0);
      const sums = AMOUNTS.map((key) => [key, sum((entry) => entry.amounts[key] ?? 0)]);
      return { localDate, entries: sum(() => 1), ...Object.fromEntries(sums) } as DayTotals;
    },
  );
  return tables.insertRows(days, rows, ADD_TO_DAY);
}

export const readDayTotals = (tables: Tables, range: DateRange): Promise<DayTotals[]> =>
  tables
    .select()
    .from(days)
    .where(and(within(days.localDate, range), gt(days.entries, 0)))
    .orderBy(days.localDate);
