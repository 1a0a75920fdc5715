import { and, gt, gte, lte, or, type SQL, type SQLWrapper } from 'drizzle-orm';

import { groupBy, keysOf } from '../../lists';
import type { Counted } from '../../model/days';
import { amounts } from '../../model/entry';
import type { DayTotals } from '../../model/journal';
import type { DateRange } from '../../model/source';
import type { Tables } from '../database/database';
import { days } from '../database/schema';

const AMOUNTS = keysOf(amounts.shape);
const ADD_TO_DAY = `do update set ${['entries', ...AMOUNTS].map((sum) => `${sum} = ${sum} + excluded.${sum}`).join()}`;

export interface Counting extends Counted {
  localDate: string;
  /** -1 takes back what was counted before. */
  times: 1 | -1;
}

const within = (localDate: SQLWrapper, { from, to }: DateRange): SQL | undefined =>
  and(from ? gte(localDate, from) : undefined, to ? lte(localDate, to) : undefined);

export function addToDays(tables: Tables, countings: Counting[]): Promise<void> {
  const shares = countings
    .filter(({ voided }) => !voided)
    .flatMap(({ localDate, amounts: own, otherDays = [], times }) => [
      { localDate, amounts: own, times, entries: 1 },
      ...otherDays.map((day) => ({ ...day, times, entries: 0 })),
    ]);
  const rows = Array.from(
    groupBy(shares, ({ localDate }) => localDate),
    ([localDate, ofDay]) => {
      const sum = (valueOf: (share: (typeof shares)[number]) => number) =>
        ofDay.reduce((total, share) => total + share.times * valueOf(share), 0);
      const sums = AMOUNTS.map((key) => [key, sum((share) => share.amounts[key] ?? 0)]);
      return { localDate, entries: sum(({ entries }) => entries), ...Object.fromEntries(sums) } as DayTotals;
    },
  );
  return tables.insertRows(days, rows, ADD_TO_DAY);
}

export const readDayTotals = (tables: Tables, range: DateRange): Promise<DayTotals[]> =>
  tables
    .select()
    .from(days)
    .where(and(within(days.localDate, range), or(gt(days.entries, 0), gt(days.feeCents, 0))))
    .orderBy(days.localDate);
