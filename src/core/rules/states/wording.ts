import { BUILT_IN_FIELDS, type BuiltInKey } from '../../model/template';

export const sentences = (...parts: (string | false | 0 | undefined)[]): string =>
  parts.filter(Boolean).join(' ');

export const listInWords = (items: string[], conjunction: 'and' | 'or' = 'and'): string =>
  [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(` ${conjunction} `);

/** A field's label inside a sentence: "date of birth", but "ID number". */
export const fieldInWords = (key: BuiltInKey): string =>
  BUILT_IN_FIELDS[key].label.replace(/^.[a-z]/, (start) => start.toLowerCase());

/** What is left of a field that is recorded in part. */
export const partInWords = (key: BuiltInKey): string =>
  key === 'address' ? 'the city and state of an address' : 'the last four digits of an ID number';
