import type { ParsedComponents, ParsedResult } from 'chrono-node';
import { casual } from 'chrono-node/en';
import { parseISO } from 'date-fns/parseISO';

import { take, type Line } from './lines';
import { formatTime, localDateOf } from '../../model/display';
import type { Clock } from '../../ports/clock';
import { toIsoDate } from '../typing/date';
import { tidy, type Parsed } from '../typing/parsed';

/** Nobody is booked for "at 2" in the morning, but "at 7" is as often before work as after it. */
const EARLIEST_HOUR = 7;
const EITHER_HALF = /(?<![\d/:-])[78](:\d\d)?$/;

/** Chrono also reads "now", "within 30 days" and "for 1 hour" as moments. */
const NOT_AN_APPOINTMENT = /^now$|\b(sec|second|min|minute|hour|hr|day|week|month|year)s?\b/i;

const hasDay = (read: ParsedComponents) => read.isCertain('day') || read.isCertain('weekday');

/** Minutes since midnight, where the words leave no doubt. */
function minutesOf({ start: read, text }: ParsedResult): number | undefined {
  const saysHalf = read.isCertain('meridiem') || /morning|evening|night/i.test(text);
  if (!read.isCertain('hour') || (!saysHalf && EITHER_HALF.test(text))) return undefined;
  const hour = read.get('hour') ?? 0;
  const inAfternoon = !saysHalf && hour > 0 && hour < EARLIEST_HOUR;
  return (hour + (inAfternoon ? 12 : 0)) * 60 + (read.get('minute') ?? 0);
}

/** The moment at which this phone's clock shows that date and time. */
export function momentOf(date: string, minutes: number, clock: Clock): string {
  const wall = Date.parse(date) + minutes * 60_000;
  const from = (near: number) => wall - clock.utcOffsetMinutes(new Date(near)) * 60_000;
  return new Date(from(from(wall))).toISOString();
}

export function parseTime(typed = ''): Parsed<number> {
  if (!tidy(typed)) return { value: undefined };
  const [result] = casual.parse(`at ${tidy(typed)}`);
  const value = result && minutesOf(result);
  return value === undefined ? { error: 'Write the time with AM or PM, as 2:30 PM.' } : { value };
}

export const toTypedTime = (minutes: number): string => formatTime(new Date(0).toISOString(), minutes);

export interface When {
  date?: string;
  minutes?: number;
  /** The order's own words, where they name another time zone than this phone's. */
  elsewhere?: string;
  /** Its own words, where the date does not fall on the weekday that they name. */
  wrongWeekday?: string;
}

/** The first day and the first time in these lines. "Tomorrow" counts from when the email was `sent`. */
export function takeWhen(lines: Line[], clock: Clock, sent?: string): When {
  const timezone = clock.utcOffsetMinutes(clock.now());
  const instant = (sent && casual.parseDate(sent, { instant: clock.now(), timezone })) || clock.now();
  const start = parseISO(localDateOf(instant, timezone));
  const when: When = {};
  let zone: [offset: number, words: string] | undefined;

  for (const line of lines) {
    if (/time/i.test(line.label ?? '')) line.rest = line.rest.replace(/^([012]\d)([0-5]\d)$/, '$1:$2');
    const results = casual.parse(line.rest, start, { forwardDate: true });
    for (const result of results.filter(({ text }) => !NOT_AN_APPOINTMENT.test(text))) {
      const { start: read, text } = result;
      const [givesDay, givesTime] = [
        !when.date && hasDay(read),
        when.minutes === undefined && read.isCertain('hour'),
      ];
      // A weekday is the coming one, but a date without a year is the nearest, even if it has just passed.
      const nearest = (read.isCertain('day') && casual.parse(text, start)[0]?.start) || read;
      const part = (name: 'year' | 'month' | 'day' | 'timezoneOffset') => nearest.get(name) ?? 0;
      const day = new Date(part('year'), part('month') - 1, part('day'));
      if (givesDay) when.date = toIsoDate(day);
      if (givesDay && read.isCertain('weekday') && read.get('weekday') !== day.getDay())
        when.wrongWeekday = text;
      if (givesTime) when.minutes = minutesOf(result);
      if (givesTime && read.isCertain('timezoneOffset')) zone = [part('timezoneOffset'), text];
      if (givesTime ? when.minutes !== undefined : givesDay) take(line, text);
    }
  }

  if (!zone || !when.date) return when;
  // People write PST all year round, so both of this phone's offsets count as its own.
  const own = ['01', '07'].map((month) =>
    clock.utcOffsetMinutes(new Date(`${when.date?.slice(0, 4)}-${month}-15`)),
  );
  return own.includes(zone[0]) ? when : { ...when, elsewhere: zone[1] };
}
