import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { keysOf } from '../../lists';
import { ACT_TYPES, type ActType } from '../../model/vocabulary';
import { parseMoney } from '../typing/amounts';
import { datesMeantBy, toIsoDate } from '../typing/date';
import { tidy } from '../typing/parsed';
import { plainWords } from '../typing/plain-words';

// What one cell of an earlier journal means.

const LONGEST_VALUE = 100;

const CLOCK =
  /(?:(?<=\d)T|\bat |\b)(\d\d?)(?:(?::\d\d){1,2}(?:[.,]\d+)?(?: ?([ap])\.?m?\b\.?)?|(?:\.\d\d)? ?([ap])\.?m\b\.?)/i;
const ZONE = /(?: ?(?:z|utc|gmt|(?:[ecmpha]|ak)[sd]?t)\b)?(?: ?[+-]\d\d?(?::?\d\d)?(?![\d/:]))?(?: \(.*\))?/;
const TIME = new RegExp(`${CLOCK.source}${ZONE.source}|\\b(?:at )?noon\\b`, 'gi');
/** UTC, or a zone ahead of it. */
const FAR_ZONE = /(?:\dz|\b(?:utc|gmt)\)?|\+(\d\d?):?(?:\d\d)?)$/i;
/** Until this hour in UTC it is still yesterday somewhere in the fifty states. */
const LAST_MIDNIGHT_UTC = 10;

const NUMERIC_DATE = /(?<![\d/.-])(\d\d?)([/.-])(\d\d?)(?=\2\d\d)/;
/** A spreadsheet's count of days, from 1982 to 2064. */
const DAY_COUNT = /^[345]\d{4}([.,]\d+)?$/;
const DAY_ZERO = '1899-12-30';

const daysAfter = (date: string, days: number) => toIsoDate(addDays(parseISO(date), days));

export const withoutTime = (cell: string): string =>
  cell.length > LONGEST_VALUE ? '' : tidy(cell).replace(TIME, ' ').trim();

/** As written, whatever its time and zone. */
export function dateIn(cell: string, dayFirst = false): string | undefined {
  const text = withoutTime(cell);
  if (DAY_COUNT.test(text)) return daysAfter(DAY_ZERO, parseInt(text));
  const [date, centuryLater] = datesMeantBy(dayFirst ? text.replace(NUMERIC_DATE, '$3$2$1') : text);
  return centuryLater && centuryLater < '2070' ? centuryLater : date;
}

/** Digits alone could as well be an ID's or an invoice's. */
export const looksLikeDate = (cell: string): boolean =>
  /\d\D+\d/.test(cell) && !DAY_COUNT.test(cell) && !!(dateIn(cell) ?? dateIn(cell, true));

/** Which comes first in a date such as 14/01/25. Undefined for one that is written another way. */
export function orderOf(cell: string): 'day' | 'month' | 'either' | undefined {
  const [, first, , second] = NUMERIC_DATE.exec(cell) ?? [];
  if (!first) return undefined;
  return Number(first) > 12 ? 'day' : Number(second) > 12 ? 'month' : 'either';
}

/** The day before, for a time that is given in a far zone and falls in an American evening. */
export function eveningBefore(cell: string, heading: string, date: string): string | undefined {
  const zone = FAR_ZONE.exec(cell) ?? FAR_ZONE.exec(heading);
  if (!zone) return undefined;
  const [, hour, ...halves] = CLOCK.exec(cell) ?? [];
  const half = halves.join('').toLowerCase();
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return hours - Number(zone[1] ?? 0) < LAST_MIDNIGHT_UTC ? daysAfter(date, -1) : undefined;
}

const NO_AMOUNT = /^(\$? ?[-–—]*|#?n\/?a|null)$/i;
const DECIMAL_COMMA = /^([^.,]*\d),(\d\d?(?: ?\D*))$/;

/** Undefined where the cell holds something else than an amount. */
export function centsIn(cell: string): number | undefined {
  if (cell.length > LONGEST_VALUE) return undefined;
  return NO_AMOUNT.test(tidy(cell)) ? 0 : parseMoney(cell.replace(DECIMAL_COMMA, '$1.$2')).value;
}

const AFTER_A_NAME = /^([js]r|ii|iii|iv|\d(st|nd|rd|th)|esq|m\.?d|ph\.?d|dds|cpa|trustee|ttee|aif|poa)\.?$/i;
const PARTICLE =
  /^(d[aeiou]|d[ao]s|de[lnr]|della|el|al|bin|l[ae]|l[ao]s|ma?c|san|santa|ste?\.?|te[nr]|v[ao]n)$/i;

/** Of "Dr. Ana M. de la Cruz Jr." or "de la Cruz, Ana". */
export function surnameIn(name: string, isSurname = false): string {
  const [words = [], given] = name
    .replace(/\([^()]*\)/g, '')
    .split(',')
    .map((part) => part.split(' ').filter((word) => word && !AFTER_A_NAME.test(word)))
    .filter(({ length }) => length > 0);
  if (given || isSurname) return words.join(' ');

  // The first word is a given name or a title, even if it is Van or Al.
  let start = words.length - 1;
  while (start > 1 && PARTICLE.test(words[start - 1] ?? '')) start--;
  return words.slice(start).join(' ');
}

const ACT_SPELLINGS: [RegExp, ActType][] = [
  [/^a$|\back/, 'acknowledgment'],
  [/^j$|\bjur|verification (up)?on oath/, 'jurat'],
  [/\bcopy\b/, 'copy_cert'],
  [/\bwit/, 'signature_witnessing'],
  [/\boath/, 'oath'],
  [/\baffirm/, 'affirmation'],
  [/\bproof\b/, 'proof'],
];

export function actTypeIn(cell: string): ActType | undefined {
  const words = plainWords(cell);
  const named = keysOf(ACT_TYPES).find((type) => plainWords(ACT_TYPES[type]) === words);
  return named ?? ACT_SPELLINGS.find(([spelling]) => spelling.test(words))?.[1];
}
