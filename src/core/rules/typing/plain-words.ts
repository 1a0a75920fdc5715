import { fold } from '../../formats/search/words';

/** A name or title without its case, accents and punctuation, for comparing. */
export const plainWords = (text: string): string =>
  fold(text)
    .replace(/['.]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** Both are as `plainWords` leaves them. */
export const startsWordsOf = (typed: string, text: string): boolean =>
  typed.split(' ').every((word) => ` ${text}`.includes(` ${word}`));

/** Finds any of these patterns as whole words, in text as `plainWords` leaves it. */
export const anyOf = (...patterns: string[]): RegExp => new RegExp(`\\b(${patterns.join('|')})\\b`);
