export const WITHHELD = '[withheld]';

/**
 * Goes before a word that the app would withhold, and stays with it as typed text is worked into a row. Unicode
 * keeps this code point for a program's own use.
 */
const MARK = '\uFDD0';
/** Chinese and Japanese are written without spaces, so each ideograph counts as one word. */
export const IDEOGRAPHS = '\u3400-\u9fff';
const INSIDE = `[^\\s${IDEOGRAPHS}${MARK}]`;
const AT_AN_END = `(?![()\\[\\]“”"‘’'.,;:!?·])${INSIDE}`;
const WORD = new RegExp(`(${MARK}?(?:[${IDEOGRAPHS}]|${AT_AN_END}(?:${INSIDE}*${AT_AN_END})?))`, 'u');

export interface Word {
  text: string;
  /** The spaces and punctuation up to the next word. */
  after: string;
  withheld: boolean;
}

export interface Wording {
  /** What comes before the first word. */
  opening: string;
  words: Word[];
}

export const unmarked = (text = ''): string => text.replaceAll(MARK, '');

export function wordingOf(marked: string): Wording {
  const [opening = '', ...pieces] = marked.split(WORD);
  const words = pieces.flatMap((piece, at) =>
    at % 2
      ? []
      : { text: unmarked(piece), after: unmarked(pieces[at + 1]), withheld: piece.startsWith(MARK) },
  );
  return { opening: unmarked(opening), words };
}

export const toMarked = ({ opening, words }: Wording): string =>
  opening + words.map(({ text, after, withheld }) => (withheld ? MARK : '') + text + after).join('');

/** Withheld words that stand together leave one sign, which tells neither their number nor their length. */
export const toPrinted = ({ opening, words }: Wording): string =>
  words.reduce((printed, { text, after, withheld }, at) => {
    if (!withheld) return printed + text + after;
    return words[at + 1]?.withheld && /^[.,]?\s*$/.test(after) ? printed : printed + WITHHELD + after;
  }, opening);
