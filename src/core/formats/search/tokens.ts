import { hmac } from '@noble/hashes/hmac';
import { sha256 } from '@noble/hashes/sha2';

import { isTag, startOf, startsWithIdeograph } from './words';
import { toHex, toUtf8 } from '../../bytes';
import { distinct } from '../../lists';
import type { SearchKey } from '../encryption/keys';
import { QUERY_TOKENS } from '../wire/journal';

export const TOKEN_LENGTHS = [2, 3, 4, 6];
const TOKEN_BYTES = 6;
const REMEMBERED_TOKENS = 5_000;

/** Shortest first. A single letter has none, since the server could tell the letters apart by counting. */
function startsOf(word: string): string[] {
  if (isTag(word)) return [word];
  if (startsWithIdeograph(word)) return [startOf(word, 1)];
  const characters = Array.from(word).length;
  return TOKEN_LENGTHS.filter((length) => length <= characters).map((length) => startOf(word, length));
}

export interface Tokenizer {
  /** Sorted, so that their order does not show which belong to one word. */
  ofEntry(words: string[]): string[];
  /** Every entry that matches the reading has all of these. */
  ofReading(reading: string[]): string[];
}

function newTokenizer(key: SearchKey): Tokenizer {
  const keyed = hmac.create(sha256, key);
  // Titles recur in entry after entry, and a phone computes an HMAC slowly.
  const remembered = new Map<string, string>();

  function tokenOf(start: string): string {
    if (remembered.size > REMEMBERED_TOKENS) remembered.clear();
    const token =
      remembered.get(start) ?? toHex(keyed.clone().update(toUtf8(start)).digest().subarray(0, TOKEN_BYTES));
    remembered.set(start, token);
    return token;
  }

  return {
    ofEntry: (words) => distinct(words.flatMap(startsOf).map(tokenOf)).sort(),
    ofReading: (reading) =>
      distinct(reading.flatMap((word) => startsOf(word).slice(-1)))
        .slice(0, QUERY_TOKENS)
        .map(tokenOf)
        .sort(),
  };
}

const tokenizers = new WeakMap<SearchKey, Tokenizer>();

/** The same one each time for a key, so that it keeps what it remembers. */
export function tokenizer(key: SearchKey): Tokenizer {
  const kept = tokenizers.get(key) ?? newTokenizer(key);
  tokenizers.set(key, kept);
  return kept;
}
