import type { DocumentPackage } from '../entry/settings';
import { keysOf, type ActType } from '../entry/vocabulary';
import { COMMON_TITLES, commonDocument } from './common-titles';
import { foldTitle } from './fold-title';

export type PackageDocument = DocumentPackage['documents'][number];

const MOST_OFFERED = 6;

const COMMON = new Map(keysOf(COMMON_TITLES).map((title) => [foldTitle(title), commonDocument(title)]));

export function usualActType(title: string): ActType | undefined {
  const folded = foldTitle(title);
  return COMMON.get(folded)?.actType ?? (/\b(affidavit|sworn)\b/.test(folded) ? 'jurat' : undefined);
}

/**
 * Titles in which each typed word starts a word. Those that begin as typed come first,
 * and the notary's own before the common ones.
 */
export function completeTitle(typed: string, own: PackageDocument[] = []): PackageDocument[] {
  const start = foldTitle(typed);
  const words = start.split(' ');
  const leading = new Map<string, PackageDocument>();
  const others = new Map<string, PackageDocument>();
  for (const document of [...own, ...COMMON.values()]) {
    const title = foldTitle(document.title);
    const matches = title.startsWith(start) ? leading : others;
    if (!matches.has(title) && words.every((word) => ` ${title}`.includes(` ${word}`))) {
      matches.set(title, document);
    }
  }
  return [...leading.values(), ...others.values()].slice(0, MOST_OFFERED);
}
