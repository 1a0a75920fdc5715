import type { Parsed } from './parsed';
import { ExplainedError } from '../../errors';
import { LIMITS } from '../../limits';
import { formatCount } from '../../model/display';

const INVISIBLE = /[\0-\b\x0E-\x1F\x7F\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;

// Gentler than `tidy`, which would turn the house number 12½ into 121⁄2.
const clean = (typed: string) => typed.normalize('NFC').replace(INVISIBLE, '').trim();

/** Full-width letters and a PDF's ligatures. */
const PASTED_FORMS = /[\uFB00-\uFB06\uFF01-\uFF5E]/g;

export const cleanLine = (typed = ''): string =>
  clean(typed)
    .replace(PASTED_FORMS, (form) => form.normalize('NFKC'))
    .replace(/\s+/g, ' ');

/** Equal for two texts that differ only in spacing or letter case. */
export const sameness = (typed?: string): string => cleanLine(typed).toLowerCase();

const textParser =
  (limit: number, read: (typed: string) => string) =>
  (typed = ''): Parsed<string> => {
    const text = typed.length > limit ? typed : read(typed);
    if (text.length > limit) return { error: `Use at most ${formatCount(limit, 'character')}.` };
    return { value: text || undefined };
  };

export const parseLine = textParser(LIMITS.fieldCharacters, cleanLine);
export const parseNote = textParser(LIMITS.noteCharacters, (typed) => clean(typed).replace(/\r\n?/g, '\n'));

/** Refuses text that is too long, where a field's own length limit would silently cut a paste short. */
export function fitting(typed: string, parse = parseLine): string {
  const { error } = parse(typed);
  if (error) throw new ExplainedError(error);
  return typed;
}
