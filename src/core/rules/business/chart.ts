import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { monthOf, yearOf } from './periods';
import { NO_TOTALS, totalsBy, type Totals } from './totals';
import type { DayTotals } from '../../model/journal';
import type { DateRange } from '../../model/source';
import { toIsoDate } from '../typing/date';

const MOST_MONTHS = 36;

const UNITS = {
  day: { each: eachDayOfInterval, keyOf: (date: string) => date, name: 'MMM d', tick: 'd' },
  month: { each: eachMonthOfInterval, keyOf: monthOf, name: 'MMM yyyy', tick: 'MMMMM' },
  year: { each: eachYearOfInterval, keyOf: yearOf, name: 'yyyy', tick: 'yy' },
};

interface Chart {
  unit: keyof typeof UNITS;
  /** A tick is the name in a character or two. */
  bars: { name: string; tick: string; totals: Totals }[];
}

const monthsIn = (from: string, to: string) => differenceInCalendarMonths(parseISO(to), parseISO(from)) + 1;

/** A bar for each month of the range, quiet ones too. A single month goes by day, and many years by year. */
export function chartOf(days: DayTotals[], range: DateRange): Chart {
  const drawable = range.from && range.to && monthsIn(range.from, range.to) <= MOST_MONTHS;
  const { from, to } = drawable ? range : { from: days[0]?.localDate, to: days.at(-1)?.localDate };
  if (!from || !to) return { unit: 'month', bars: [] };

  const months = monthsIn(from, to);
  const unit = months === 1 ? 'day' : months <= MOST_MONTHS ? 'month' : 'year';
  const { each, keyOf, name, tick } = UNITS[unit];
  const totals = totalsBy(days, keyOf);
  const bars = each({ start: parseISO(from), end: parseISO(to) }).map((date) => ({
    name: format(date, name),
    tick: format(date, tick),
    totals: totals.get(keyOf(toIsoDate(date))) ?? NO_TOTALS,
  }));
  return { unit, bars };
}
