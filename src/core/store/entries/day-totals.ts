import { and, gt, gte, lte, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { groupBy, keysOf } from '../../lists';
import type { Counted } from '../../model/days';
import { amounts } from '../../model/entry';
import type { CommissionTotals, DayTotals } from '../../model/journal';
import type { DateRange } from '../../model/source';
import type { Tables } from '../database/database';
import { days } from '../database/schema';

const AMOUNTS = keysOf(amounts.shape);
const TOTALS = ['entries', ...AMOUNTS] as const;
const ADD_TO_DAY = `do update set ${TOTALS.map((sum) => `${sum} = ${sum} + excluded.${sum}`).join()}`;

const SUMS = Object.fromEntries(TOTALS.map((key) => [key, sql`sum(${days[key]})`])) as Record<
  (typeof TOTALS)[number],
  SQL<number>
>;

export interface Counting extends Counted {
  localDate: string;
  /** Absent for what release 1.0 counted. */
  commissionId?: string;
  /** -1 takes back what was counted before. */
  times: 1 | -1;
}

const within = (localDate: SQLWrapper, { from, to }: DateRange): SQL | undefined =>
  and(from ? gte(localDate, from) : undefined, to ? lte(localDate, to) : undefined);

export function addToDays(tables: Tables, countings: Counting[]): Promise<void> {
  const shares = countings
    .filter(({ voided }) => !voided)
    .flatMap(({ localDate, commissionId = '', amounts: own, otherDays = [], times }) => [
      { localDate, commissionId, amounts: own, times, entries: 1 },
      ...otherDays.map((day) => ({ ...day, commissionId, times, entries: 0 })),
    ]);
  const rows = Array.from(
    groupBy(shares, ({ localDate, commissionId }) => localDate + commissionId).values(),
    (ofDay) => {
      const { localDate, commissionId } = ofDay[0] ?? {};
      const sum = (valueOf: (share: (typeof shares)[number]) => number) =>
        ofDay.reduce((total, share) => total + share.times * valueOf(share), 0);
      const sums = AMOUNTS.map((key) => [key, sum((share) => share.amounts[key] ?? 0)]);
      return {
        localDate,
        commissionId,
        entries: sum(({ entries }) => entries),
        ...Object.fromEntries(sums),
      } as typeof days.$inferSelect;
    },
  );
  return tables.insertRows(days, rows, ADD_TO_DAY);
}

export const readDayTotals = (tables: Tables, range: DateRange): Promise<DayTotals[]> =>
  tables
    .select({ localDate: days.localDate, ...SUMS })
    .from(days)
    .where(and(within(days.localDate, range), or(gt(days.entries, 0), gt(days.feeCents, 0))))
    .groupBy(days.localDate)
    .orderBy(days.localDate);

export const readCommissionTotals = (tables: Tables, range: DateRange): Promise<CommissionTotals[]> =>
  tables
    .select({ commissionId: days.commissionId, ...SUMS })
    .from(days)
    .where(and(within(days.localDate, range), ne(days.commissionId, '')))
    .groupBy(days.commissionId);
