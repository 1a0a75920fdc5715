import { parseDate } from './date';
import { formatDate } from '../../model/display';
import type { DateRange } from '../../model/source';

type RangeReading = { range: DateRange; errors?: undefined } | { range?: undefined; errors: DateRange };

/** Either end may be left blank. */
export function parseDateRange(typed: DateRange, today?: string): RangeReading {
  const from = parseDate(typed.from, { today });
  const to = parseDate(typed.to, { today });
  if (from.error || to.error) return { errors: { from: from.error, to: to.error } };
  if (from.value && to.value && from.value > to.value)
    return { errors: { to: 'This is before the first date.' } };
  return { range: { from: from.value, to: to.value } };
}

export function formatDateRange({ from, to }: DateRange): string {
  if (from && to) return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
  if (from) return `From ${formatDate(from)}`;
  return to ? `Through ${formatDate(to)}` : 'All dates';
}
