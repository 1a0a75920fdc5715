import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';

import { tidy, type Parsed } from './parsed';

const FIRST_YEAR = 1900;
const LAST_YEAR = 2199;

/** Numeric dates are month first, as in the United States. */
const SPELLINGS: [shape: RegExp, pattern: string][] = [
  [/^\d\d? \d\d? \d{4}$/, 'M d yyyy'],
  [/^\d{4} \d\d? \d\d?$/, 'yyyy M d'],
  [/^(0\d|1[0-2])\d{6}$/, 'MMddyyyy'],
  [/^(19|2[01])\d{6}$/, 'yyyyMMdd'],
  [/^[a-z]{3,} \d\d? \d{4}$/, 'MMMM d yyyy'],
  [/^\d\d? [a-z]{3,} \d{4}$/, 'd MMMM yyyy'],
];

const wordsOf = (text: string) =>
  (text.toLowerCase().match(/\d+|[a-z]+/g) ?? [])
    .filter((word) => !/^(st|nd|rd|th|of|(mon|tue|wed|thu|fri|sat|sun).*)$/.test(word))
    .map((word) => (word === 'sept' ? 'sep' : word))
    .join(' ');

export const toIsoDate = (date: Date): string => format(date, 'yyyy-MM-dd');

/** How a date is shown in a field that can be typed in. */
export const toTypedDate = (isoDate: string): string => format(parseISO(isoDate), 'MM/dd/yyyy');

/** Reads a typed date as an ISO date. */
export function parseDate(typed = ''): Parsed<string> {
  const text = tidy(typed);
  if (!text) return { value: undefined };

  const words = wordsOf(text);
  // 31 could be a birth in 1931 or an expiry in 2031.
  if (/^(\d{6}|(\d\d?|[a-z]+) (\d\d?|[a-z]+) \d\d)$/.test(words))
    return { error: 'Write the year with four digits.' };

  const pattern = SPELLINGS.find(([shape]) => shape.test(words))?.[1];
  if (!pattern) return { error: 'Write the date as month/day/year, such as 03/07/2031.' };

  const date = parse(words, pattern, 0);
  if (!isValid(date)) return { error: 'There is no such date. Write it as month/day/year.' };
  if (date.getFullYear() < FIRST_YEAR || date.getFullYear() > LAST_YEAR) return { error: 'Check the year.' };
  return { value: toIsoDate(date) };
}
