import { keysOf } from '../../lists';
import type { Amounts } from '../../model/entry';
import type { DayTotals } from '../../model/journal';

export type Totals = Omit<DayTotals, 'localDate'>;

export const NO_TOTALS: Totals = {
  entries: 0,
  feeCents: 0,
  travelFeeCents: 0,
  otherFeeCents: 0,
  mileageTenths: 0,
  stampCount: 0,
};

function add(totals: Totals, day: DayTotals): Totals {
  const sum = { ...totals };
  for (const key of keysOf(NO_TOTALS)) sum[key] += day[key];
  return sum;
}

export const allFeesCents = ({ feeCents = 0, travelFeeCents = 0, otherFeeCents = 0 }: Amounts): number =>
  feeCents + travelFeeCents + otherFeeCents;

export const totalOf = (days: DayTotals[]): Totals => days.reduce(add, NO_TOTALS);

/** Sums the days that share a key, such as their month, keeping their order. */
export function totalsBy(days: DayTotals[], keyOf: (localDate: string) => string): Map<string, Totals> {
  const groups = new Map<string, Totals>();
  for (const day of days) {
    const key = keyOf(day.localDate);
    groups.set(key, add(groups.get(key) ?? NO_TOTALS, day));
  }
  return groups;
}
