import { quantityParser, parseBusinessMoney, parseMiles } from '../typing/amounts';
import { parseDate } from '../typing/date';
import type { Parsed } from '../typing/parsed';
import { parseLine } from '../typing/text';

type Needed<Value> = { value: Value; error?: undefined } | { value?: undefined; error: string };

/** Neither blank nor zero. */
export const needed =
  <Value>(parse: (typed: string) => Parsed<Value>, ask: string) =>
  (typed: string): Needed<Value> => {
    const { value, error = ask } = parse(typed);
    return value ? { value } : { error };
  };

export const readAmount = needed(parseBusinessMoney, 'Enter the amount.');
export const readMiles = needed(parseMiles, 'Enter the miles.');
export const readName = needed(parseLine, 'Enter a name.');

/** The day of something that has happened. A slip in its year would move it to another tax return. */
export const readPastDate =
  (today: string) =>
  (typed: string): Needed<string> => {
    const date = needed((text) => parseDate(text, { today }), 'Enter the date.')(typed);
    return date.value && date.value > today ? { error: 'That date is still to come.' } : date;
  };

const parseDays = quantityParser({
  unit: /^net|days?$/gi,
  decimals: 0,
  most: 365,
  example: '30',
  tooPrecise: 'Enter a whole number.',
  tooLarge: 'The most is 365.',
});

export function readTerms(typed: string): Needed<number> {
  const { value, error = 'Enter the days, or 0 for at once.' } = parseDays(typed);
  return value === undefined ? { error } : { value };
}

/** For a row that offers only these. */
export const readChoice =
  <Key extends string>(_labels: Record<Key, string>) =>
  (key: string) => ({ value: key as Key });
