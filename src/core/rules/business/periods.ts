import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfQuarter } from 'date-fns/startOfQuarter';

import type { DateRange } from '../../model/source';
import { toIsoDate } from '../typing/date';
import { formatDateRange } from '../typing/date-range';

export const PERIODS = {
  month: 'This month',
  quarter: 'This quarter',
  year: 'This year',
  lastYear: 'Last year',
} as const;

export type Period = keyof typeof PERIODS;

export const yearOf = (isoDate: string): string => isoDate.slice(0, 4);
export const monthOf = (isoDate: string): string => isoDate.slice(0, 7);

export const wholeYear = (year: number): Required<DateRange> => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
});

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

/** Whole months of one year go by name: "2026", "July 2026", "Jul–Sep 2026". */
export function nameOfRange(range: DateRange): string {
  const { from, to } = range;
  const wholeMonths = from?.endsWith('-01') && to && to === daysOfMonth(monthOf(to)).to;
  if (!from || !wholeMonths || yearOf(from) !== yearOf(to)) return formatDateRange(range);
  if (monthOf(from) === monthOf(to)) return format(parseISO(from), 'MMMM yyyy');
  const months = [from, to].map((date) => format(parseISO(date), 'MMM')).join('–');
  return months === 'Jan–Dec' ? yearOf(from) : `${months} ${yearOf(from)}`;
}
