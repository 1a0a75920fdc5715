import { formatDate, formatTime, localDateOf, today } from '../../model/display';
import type { Clock } from '../../ports/clock';
import { nearDay } from '../listing';

/** In the phone's own time zone: "Tomorrow, 3:00 PM". */
export function formatAppointment(at: string, clock: Clock): string {
  const offset = clock.utcOffsetMinutes(new Date(at));
  const date = localDateOf(at, offset);
  return `${nearDay(date, today(clock)) ?? formatDate(date)}, ${formatTime(at, offset)}`;
}
