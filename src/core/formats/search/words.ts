// The server keeps tokens made from these words and tags, so the folding must stay as it is.

const LONGEST_WORD = 32;
const ONE_PLAIN_WORD = /^[a-zA-Z0-9]+$/;

/** Letters that Unicode does not break into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
/** The Hawaiian ʻokina is among them: Unicode calls it a letter, but people type an apostrophe. */
const APOSTROPHE = /[\u00b4\u02b9-\u02bf\u2018\u2019]/g;
const IDEOGRAPH = /[\u3400-\u9fff\u{20000}-\u{323af}]/gu;

export const startsWithIdeograph = (word: string): boolean => word.search(IDEOGRAPH) === 0;

/** All punctuation comes out as ASCII, for `piecesOf` to split on. */
export function fold(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return (
    text
      .replace(APOSTROPHE, "'")
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}\p{Cf}]/gu, '')
      .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
      .replace(/\s/g, ' ')
      .replace(/[^ -~\p{L}\p{N}]/gu, '-')
      // Chinese and Japanese names are written without spaces, so each character is a word.
      .replace(IDEOGRAPH, ' $& ')
  );
}

/** The runs of letters and digits in folded text. A possessive stays with its word. */
export const piecesOf = (folded: string): string[] =>
  folded.replace(/'s(?= |$)/g, 's').match(/[a-z0-9\u0080-\uffff]+/g) ?? [];

/** The first `length` characters, never half of one. */
export function startOf(word: string, length: number): string {
  const start = word.slice(0, length);
  return /[\ud800-\udbff]/.test(start) ? Array.from(word).slice(0, length).join('') : start;
}

export const shortened = (word: string): string =>
  word.length > LONGEST_WORD ? startOf(word, LONGEST_WORD) : word;

/**
 * Each word runs on to the end of its field, so "de la Cruz" gives delacruz, lacruz and cruz, and is found
 * however it is spaced.
 */
export function addWords(words: Set<string>, field: string): void {
  if (ONE_PLAIN_WORD.test(field)) return void words.add(shortened(field.toLowerCase()));
  let word = '';
  for (const piece of piecesOf(fold(field)).reverse()) {
    word = shortened(piece + word);
    words.add(word);
  }
}

export function wordsIn(fields: (string | undefined)[]): string[] {
  const words = new Set<string>();
  for (const field of fields) if (field) addWords(words, field);
  return [...words];
}

/** A term that is matched whole, and that no typed word starts: a date, or a value to filter by. */
export const tagOf = (name: string, value: string): string => `@${name}:${value.replace(/[ ;]/g, '_')};`;

export const isTag = (term: string): boolean => term.startsWith('@');

/** Words and tags with a space before each, so that the start of one is a substring. */
export const termsText = (terms: string[]): string => ` ${terms.join(' ')}`;
