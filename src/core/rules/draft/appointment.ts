import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { formatDate, formatTime, localDateOf, today } from '../../model/display';
import type { Clock } from '../../ports/clock';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** In the phone's own time zone: "Tomorrow, 3:00 PM". */
export function formatAppointment(at: string, clock: Clock): string {
  const offset = clock.utcOffsetMinutes(new Date(at));
  const date = localDateOf(at, offset);
  const day = NEAR_DAYS[differenceInCalendarDays(parseISO(date), parseISO(today(clock)))];
  return `${day ?? formatDate(date)}, ${formatTime(at, offset)}`;
}
