import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { formatCount, formatDate } from '../model/display';
import type { Commission } from '../model/entry';

/** Renewals take states weeks. */
const WARNING_DAYS = 60;

/** A commission is good through its last day. */
export function commissionWarning(
  { commissionExpiry }: Commission,
  today: string,
): { expired: boolean; text: string } | undefined {
  if (!commissionExpiry) return undefined;
  const days = differenceInCalendarDays(parseISO(commissionExpiry), parseISO(today));
  if (days > WARNING_DAYS) return undefined;
  if (days < 0) return { expired: true, text: `Your commission expired on ${formatDate(commissionExpiry)}` };
  return {
    expired: false,
    text: `Your commission expires ${days === 0 ? 'today' : `in ${formatCount(days, 'day')}`}`,
  };
}
