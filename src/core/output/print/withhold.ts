import type { Person } from '../../model/entry';
import { plainWords } from '../../rules/typing/plain-words';

const WITHHELD = '[withheld]';
/** Chinese and Japanese are written without spaces, so each ideograph counts as one. */
const WORD = /[\u3400-\u9fff]|((?![\u3400-\u9fff])[\p{L}\p{M}\p{N}])+/gu;
/** An initial identifies nobody, and would take every "a" with it. One ideograph can be a surname. */
const TOO_SHORT = /^[\p{Ll}\p{N}]?$/u;

const fold = (text: string) => plainWords(text).replaceAll(' ', '');

function mentionsOf({ firstName, middleName, lastName, street, phone, email, idNumber }: Person): string[] {
  const names = [firstName, middleName, lastName];
  const nameWords = names.join(' ').match(WORD) ?? [];
  return [...names, ...nameWords, street, phone, email, idNumber].map((value = '') => fold(value));
}

/**
 * Returns a function that takes the hidden people's names, street, phone, email and ID number out of typed
 * text, in any case, accents and punctuation. What they share with someone shown, such as a surname, stays.
 * `secrets` go whoever shares them.
 */
export function withholding(
  hidden: Person[],
  shown: Person[],
  secrets: string[] = [],
): (text: string) => string {
  const shared = new Set(shown.flatMap(mentionsOf));
  const unshared = hidden.flatMap(mentionsOf).filter((mention) => !shared.has(mention));
  const mentions = [...unshared, ...secrets.map(fold)].filter((mention) => !TOO_SHORT.test(mention));

  /** Where the longest mention that begins at that word ends. */
  function endOfMention(words: RegExpExecArray[], first: number): number | undefined {
    let end: number | undefined;
    let run = '';
    for (let at = first, word; (word = words[at]); at++) {
      run += fold(word[0]);
      if (!mentions.some((mention) => mention.startsWith(run))) break;
      if (mentions.includes(run)) end = word.index + word[0].length;
    }
    return end;
  }

  return (text) => {
    const words = [...text.matchAll(WORD)];
    let result = '';
    let copied = 0;
    words.forEach(({ index }, at) => {
      const end = index >= copied && endOfMention(words, at);
      if (!end) return;
      const between = text.slice(copied, index);
      if (copied === 0 || between.trim()) result += between + WITHHELD;
      copied = end;
    });
    return result + text.slice(copied);
  };
}
