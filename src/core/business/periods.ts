import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { parseISO } from 'date-fns/parseISO';
import { startOfQuarter } from 'date-fns/startOfQuarter';

import type { DateRange } from '../journal/source';
import { toIsoDate } from '../typing/date';

export const PERIODS = {
  month: 'This month',
  quarter: 'This quarter',
  year: 'This year',
  lastYear: 'Last year',
} as const;

export type Period = keyof typeof PERIODS;

export const yearOf = (isoDate: string): string => isoDate.slice(0, 4);
export const monthOf = (isoDate: string): string => isoDate.slice(0, 7);

const wholeYear = (year: number) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

/** The days of a month, such as 2027-01, that lie within a range. */
export function daysOfMonth(month: string, { from, to }: DateRange = {}): Required<DateRange> {
  const first = `${month}-01`;
  const last = toIsoDate(endOfMonth(parseISO(first)));
  return { from: from && from > first ? from : first, to: to && to < last ? to : last };
}

export function rangeOf(period: Period, today: string): Required<DateRange> {
  const now = parseISO(today);
  if (period === 'month') return daysOfMonth(monthOf(today));
  if (period === 'quarter') return { from: toIsoDate(startOfQuarter(now)), to: toIsoDate(endOfQuarter(now)) };
  return wholeYear(period === 'year' ? now.getFullYear() : now.getFullYear() - 1);
}
