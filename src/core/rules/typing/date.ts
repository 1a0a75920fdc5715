import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { monthNamed } from './months';
import { tidy, type Parsed } from './parsed';
import { fold } from '../../formats/search/words';
import { LIMITS } from '../../limits';
import { distinct } from '../../lists';
import { formatDate } from '../../model/display';

/** How many years before and after today each kind of date is likely to lie. */
const LIKELY_YEARS = {
  dob: [110, 0],
  idIssued: [70, 0],
  idExpires: [30, 60],
  docDate: [80, 10],
  other: [50, 30],
} as const;

export interface DateContext {
  field?: keyof typeof LIKELY_YEARS;
  /** Without it, a year needs four digits. */
  today?: string;
  /** The day may come before the month. */
  foreignId?: boolean;
}

const NOT_A_DATE = { error: 'Write the date as month/day/year, such as 03/07/2031.' };
const SHORT_YEAR = { error: 'Write the year with four digits.' };

const CENTURIES = ['19', '20', '21'];
const AROUND_TODAY = ['yesterday', 'today', 'tomorrow'];

/** Ordinals, weekdays, and the words around a date on a card or in a certificate. */
const FILLER =
  /^(st|nd|rd|th|er|o|ro|the|this|day|of|on|de|del|di|dated|dob|exp(ires)?|iss(ued)?|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;

/** Which of a date's parts stands where. The shapes are of its words, with a named month as "m3". */
const ORDERS: [shape: RegExp, order: 'mdy' | 'dmy' | 'ymd', abroadOnly?: true][] = [
  [/^m?(\d\d?) (\d\d?) (\d\d|\d{4})$/, 'mdy'],
  [/^(\d\d?) m(\d\d?) (\d\d|\d{4})$/, 'dmy'],
  [/^(\d{4}) m?(\d\d?) (\d\d?)$/, 'ymd'],
  [/^(\d\d)(\d\d)(\d\d|\d{4})$/, 'mdy'],
  [/^(\d{4})(\d\d)(\d\d)$/, 'ymd'],
  [/^(\d\d?) (\d\d?) (\d\d|\d{4})$/, 'dmy', true],
  [/^(\d\d)(\d\d)(\d\d|\d{4})$/, 'dmy', true],
  [/^(\d\d) (\d\d) (\d\d)$/, 'ymd', true],
  [/^(\d\d)(\d\d)(\d\d)$/, 'ymd', true],
];

function wordsOf(text: string): string {
  // East Asian passports write "3月/MAR", and their cards "2031年3月7日".
  const latin = fold(text.replace(/\d\d? ?[月월] ?\/|[年月日년월일]/g, ' ')).replace(/\.? ?\/ ?/g, '/');
  return (latin.match(/\d+|\p{L}+(\/\p{L}+)*/gu) ?? [])
    .filter((word) => !FILLER.test(word))
    .map((word) => (monthNamed(word) ? `m${monthNamed(word)}` : word))
    .join(' ')
    .replace(/\b(m\d+) \1\b/, '$1');
}

/** Every day of the calendar that the words can mean. */
const readingsOf = (words: string) =>
  ORDERS.flatMap(([shape, order, abroadOnly]) => {
    const parts = shape.exec(words)?.slice(1);
    if (!parts) return [];
    const [year = '', month, day] = [...'ymd'].map((part) => parts[order.indexOf(part)]?.padStart(2, '0'));
    const shortYear = year.length === 2;
    return (shortYear ? CENTURIES : [''])
      .map((century) => ({ date: `${century}${year}-${month}-${day}`, shortYear, abroadOnly }))
      .filter(({ date }) => isValid(parseISO(date)));
  });

/** For a search, which can look for each. */
export const datesMeantBy = (typed: string): string[] =>
  readingsOf(wordsOf(typed)).flatMap(({ date, abroadOnly }) =>
    !abroadOnly && /^(19|20)/.test(date) ? date : [],
  );

function isLikely(date: string, { field = 'other', today }: DateContext): boolean {
  if (!today) return false;
  const [before, after] = LIKELY_YEARS[field];
  const yearsOn = (years: number) => toIsoDate(addYears(parseISO(today), years));
  return date >= yearsOn(-before) && date <= yearsOn(after);
}

export const toIsoDate = (date: Date): string => format(date, 'yyyy-MM-dd');

/** How a date is shown in a field. With its month by name it reads back the same, whatever the context. */
export const toTypedDate = formatDate;

/** Reads a typed date as an ISO date. Where it could be more than one, it takes none. */
export function parseDate(typed = '', context: DateContext = {}): Parsed<string> {
  if (typed.length > LIMITS.fieldCharacters) return NOT_A_DATE;
  const text = tidy(typed);
  if (!text) return { value: undefined };

  const words = wordsOf(text);
  if (context.today && AROUND_TODAY.includes(words)) {
    return { value: toIsoDate(addDays(parseISO(context.today), AROUND_TODAY.indexOf(words) - 1)) };
  }
  if (!ORDERS.some(([shape]) => shape.test(words))) {
    return /^(\d+ \D+ \d+|\D+ \d+ \d+)$/.test(words) ? { error: 'Check the name of the month.' } : NOT_A_DATE;
  }

  const existing = readingsOf(words);
  if (existing.length === 0) return { error: 'There is no such date. Write it as month/day/year.' };

  const inRange = existing.filter(({ date }) => CENTURIES.includes(date.slice(0, 2)));
  if (inRange.length === 0) return { error: 'Check the year.' };

  const expected = inRange.filter(({ abroadOnly }) => context.foreignId || !abroadOnly);
  const possible = (expected.length > 0 ? expected : inRange).filter(
    ({ date, shortYear }) => !shortYear || isLikely(date, context),
  );
  const readings = distinct(possible.map(({ date }) => date)).sort();
  if (readings.length === 0) return SHORT_YEAR;

  const question = `Is this ${readings.map(formatDate).join(' or ')}?`;
  // On a US card, 13/07 is as likely a slip for 03/07 as it is the 13th of July.
  if (expected.length === 0) return { error: `That is not month/day/year. ${question}`, readings };
  return readings.length === 1 ? { value: readings[0] } : { error: question, readings };
}
