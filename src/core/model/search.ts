import { TOKEN_LENGTHS } from '../formats/search/tokens';
import { fold, piecesOf, shortened, wordsIn } from '../formats/search/words';
import { LIMITS } from '../limits';
import { distinct } from '../lists';
import type { EntryContent } from './entry';
import type { Scope } from './fields/shape';
import { describe, formatValue, heldBy, valuesIn } from './fields/values';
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

const searchedIn = (scope: Scope) => valuesIn(scope).filter(({ field }) => describe(field).searched);
const SEARCHED = {
  signer: searchedIn('signer'),
  act: searchedIn('act'),
  document: searchedIn('document'),
  entry: searchedIn('entry'),
};

/** An entry is found by the fields that the table marks as searched. */
export function wordsOf(entry: EntryContent): string[] {
  const texts: (string | undefined)[] = [];
  const add = (scope: Scope, owner: object) => {
    for (const value of SEARCHED[scope]) texts.push(formatValue(value, heldBy(owner, value)));
  };
  add('entry', entry);
  for (const document of entry.documents) {
    add('document', document);
    for (const act of document.acts) add('act', act);
  }
  for (const person of peopleOf(entry)) {
    add('signer', person);
    // People leave out the letter that starts a license number.
    texts.push(person.idNumber?.replace(/^\D+/, ''));
  }
  return wordsIn(texts);
}
