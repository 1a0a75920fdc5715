import { COMMON_DOCUMENTS } from './common-titles';
import { privateWordsOf } from './title-words';
import type { DocumentPackage } from '../../model/settings';
import { plainWords, startsWordsOf } from '../typing/plain-words';

export type PackageDocument = DocumentPackage['documents'][number];

const MOST_OFFERED = 6;

/**
 * Titles in which each typed word starts a word. Those that begin as typed come first,
 * and the notary's own before the common ones. A client may be watching, so none shows a name
 * that has not been typed.
 */
export function completeTitle(typed: string, own: PackageDocument[] = []): PackageDocument[] {
  const start = plainWords(typed);
  const isTyped = (word: string) => start.split(' ').includes(word);
  const leading = new Map<string, PackageDocument>();
  const others = new Map<string, PackageDocument>();
  for (const document of [...own, ...COMMON_DOCUMENTS]) {
    const title = plainWords(document.title);
    const matches = title.startsWith(start) ? leading : others;
    if (!matches.has(title) && startsWordsOf(start, title) && privateWordsOf(title).every(isTyped)) {
      matches.set(title, document);
    }
  }
  return [...leading.values(), ...others.values()].slice(0, MOST_OFFERED);
}
