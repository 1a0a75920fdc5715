import { TOKEN_LENGTHS } from '../formats/search/tokens';
import { fold, piecesOf, shortened, wordsIn } from '../formats/search/words';
import { LIMITS } from '../limits';
import { distinct } from '../lists';
import type { EntryContent } from './entry';
import { peopleOf } from './parts';

/** One way to divide what was typed into words. An entry matches when each starts one of its own. */
export type Reading = string[];

const NAME_PARTICLE = /^([a-z]{1,2}|d[ao]s|de[lnr]|della|l[ao]s|mac|san|v[ao]n)$/;
const DIGIT = /\d/;

/** Closes up "de la Cruz" and "D123 456 789", as a license does. */
function closeUp(pieces: string[]): Reading {
  const continues = (before: string, piece: string) =>
    NAME_PARTICLE.test(before) || (DIGIT.test(before) && DIGIT.test(piece));
  const text = pieces.map((piece, at) => (continues(pieces[at - 1] ?? '', piece) ? piece : ` ${piece}`));
  return piecesOf(text.join(''));
}

/**
 * Spaces and dashes may have been typed where the record has none, so a query has several readings, and an
 * entry need match only one. Empty when nothing was typed to search for.
 */
export function readingsOf(typed = ''): Reading[] {
  const folded = fold(typed.trim().slice(0, LIMITS.fieldCharacters));
  const pieces = piecesOf(folded);
  const [first] = pieces;
  if (!first) return [];

  const readings = [folded.split(' ').map((word) => piecesOf(word).join('')), pieces, closeUp(pieces)];
  // After a long first word, the server could not tell this reading from that word alone.
  if (first.length < Math.max(...TOKEN_LENGTHS)) readings.push([pieces.join('')]);

  const longestFirst = (reading: Reading) =>
    distinct(reading.filter(Boolean).map(shortened)).sort((one, other) => other.length - one.length);
  return distinct(readings.map((reading) => longestFirst(reading).join(' '))).map((text) => text.split(' '));
}

export const matches = (readings: Reading[], words: string[]): boolean =>
  readings.some((reading) => reading.every((start) => words.some((word) => word.startsWith(start))));

/** An entry is found by its names, ID numbers and titles. */
export function wordsOf(entry: EntryContent): string[] {
  const fields: (string | undefined)[] = entry.documents.map(({ title }) => title);
  for (const { firstName, middleName, lastName, idNumber } of peopleOf(entry)) {
    // People leave out the letter that starts a license number.
    fields.push(firstName, middleName, lastName, idNumber, idNumber?.replace(/^\D+/, ''));
  }
  return wordsIn(fields);
}
