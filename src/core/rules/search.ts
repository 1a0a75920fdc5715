import { datesMeantBy } from './typing/date';
import { TOKEN_LENGTHS } from '../formats/search/tokens';
import { fold, piecesOf, shortened } from '../formats/search/words';
import { LIMITS } from '../limits';
import { distinct } from '../lists';
import { isWithin } from '../model/days';
import { chosenIn } from '../model/filters';
import { dateTags, lastFourTag, type Findable } from '../model/search';
import type { DateRange, EntryFilter } from '../model/source';

/** One way to understand what was typed. An entry matches when each of these starts one of its terms. */
export type Reading = string[];

/** A filter as the phone, the viewer and an archive apply it. */
export interface Query extends DateRange {
  /** An entry must have all of these. */
  tags: string[];
  /** It must also match one of these, unless its number is `seq`. An empty reading matches all. */
  readings: Reading[];
  seq?: number;
}

const NAME_PARTICLE = /^([a-z]{1,2}|d[ao]s|de[lnr]|della|l[ao]s|mac|san|v[ao]n)$/;
const DIGIT = /\d/;
const VISIBLE = /[^\s\p{Cc}\p{Cf}]/u;
/** "41", "#41", "No. 1,041", "entry 41", or its line "41.2". */
const ENTRY_NUMBER = /^((?:entry|line|number|no\.?|[# ])*)(\d{1,3},\d{3}|\d{1,6})(\.\d{1,4})?$/;
/** From here on, "#5521" may as well be the number of a loan or an ID. */
const LONG_NUMBER = 1_000;

/** Closes up "de la Cruz" and "D123 456 789", as a license does. */
function closeUp(pieces: string[]): Reading {
  const continues = (before: string, piece: string) =>
    NAME_PARTICLE.test(before) || (DIGIT.test(before) && DIGIT.test(piece));
  const text = pieces.map((piece, at) => (continues(pieces[at - 1] ?? '', piece) ? piece : ` ${piece}`));
  return piecesOf(text.join(''));
}

/** Where only its last four were recorded, a whole ID number still finds the entry. */
function withLastFour(reading: Reading): Reading[] {
  const number = reading.find((word) => word.length > 4 && DIGIT.test(word));
  return number ? [reading, [lastFourTag(number), ...reading.filter((word) => word !== number)]] : [reading];
}

/** Spaces and dashes may have been typed where the record has none, so there are several. */
function readingsOf(folded: string): Reading[] {
  const pieces = piecesOf(folded);
  const [first] = pieces;
  if (!first) return [];

  const readings = [folded.split(' ').map((word) => piecesOf(word).join('')), pieces, closeUp(pieces)];
  // After a long first word, the server could not tell this reading from that word alone.
  if (first.length < Math.max(...TOKEN_LENGTHS)) readings.push([pieces.join('')]);

  const longestFirst = (reading: Reading) =>
    distinct(reading.filter(Boolean).map(shortened)).sort((one, other) => other.length - one.length);
  const texts = readings
    .map(longestFirst)
    .flatMap(withLastFour)
    .map((reading) => reading.join(' '));
  return distinct(texts).map((text) => text.split(' '));
}

export function queryOf(filter: EntryFilter): Query {
  const { text = '', from, to } = filter;
  const narrowing = {
    from: from || undefined,
    to: to || undefined,
    tags: chosenIn(filter).map(({ tag }) => tag),
  };
  const typed = text.trim().slice(0, LIMITS.fieldCharacters);
  if (!VISIBLE.test(typed)) return { ...narrowing, readings: [[]] };

  const folded = fold(typed);
  const [, mark, digits = '', line] = ENTRY_NUMBER.exec(folded) ?? [];
  const seq = Number(digits.replaceAll(',', '')) || undefined;
  if (seq && mark && (line || mark.includes('entry') || seq < LONG_NUMBER))
    return { ...narrowing, readings: [], seq };

  const ofDates = datesMeantBy(typed).flatMap(dateTags);
  return { ...narrowing, readings: [...readingsOf(folded), ...ofDates.map((tag) => [tag])], seq };
}

/** Every match but the one numbered `seq` has all the terms of one of these. */
export const lookupsOf = ({ tags, readings }: Query): Reading[] =>
  readings.map((reading) => [...tags, ...reading]);

export const asksForTerms = (query: Query): boolean => lookupsOf(query).every(({ length }) => length > 0);

export function matches(query: Query, { seq, dates, terms }: Findable): boolean {
  const has = (start: string) => terms.includes(` ${start}`);
  return (
    dates.some((date) => isWithin(date, query)) &&
    query.tags.every(has) &&
    ((!!seq && seq === query.seq) || query.readings.some((reading) => reading.every(has)))
  );
}
