import { COMMON_TITLES, commonDocument } from './common-titles';
import { keysOf } from '../../lists';
import type { DocumentPackage } from '../../model/settings';
import type { ActType } from '../../model/vocabulary';
import { plainWords, startsWordsOf } from '../typing/plain-words';

export type PackageDocument = DocumentPackage['documents'][number];

const MOST_OFFERED = 6;

const COMMON = new Map(keysOf(COMMON_TITLES).map((title) => [plainWords(title), commonDocument(title)]));

export function usualActType(title: string): ActType | undefined {
  const folded = plainWords(title);
  return COMMON.get(folded)?.actType ?? (/\b(affidavit|sworn)\b/.test(folded) ? 'jurat' : undefined);
}

/**
 * Titles in which each typed word starts a word. Those that begin as typed come first,
 * and the notary's own before the common ones.
 */
export function completeTitle(typed: string, own: PackageDocument[] = []): PackageDocument[] {
  const start = plainWords(typed);
  const leading = new Map<string, PackageDocument>();
  const others = new Map<string, PackageDocument>();
  for (const document of [...own, ...COMMON.values()]) {
    const title = plainWords(document.title);
    const matches = title.startsWith(start) ? leading : others;
    if (!matches.has(title) && startsWordsOf(start, title)) {
      matches.set(title, document);
    }
  }
  return [...leading.values(), ...others.values()].slice(0, MOST_OFFERED);
}
