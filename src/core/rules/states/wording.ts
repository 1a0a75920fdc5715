import { BUILT_IN_FIELDS, type BuiltInKey } from '../../model/template';

export const sentences = (...parts: (string | false | 0 | undefined)[]): string =>
  parts.filter(Boolean).join(' ');

export const listInWords = (items: string[], conjunction: 'and' | 'or' = 'and'): string =>
  [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(` ${conjunction} `);

/** A label inside a sentence: "date of birth", but "ID number". */
export const inSentence = (label: string): string => label.replace(/^.[a-z]/, (start) => start.toLowerCase());

/** Labels that cannot follow "the". */
const AS_NOUNS: Partial<Record<BuiltInKey, string>> = {
  oathGiven: 'giving of an oath',
  sworn: 'witness’s oath',
};

export const fieldInWords = (key: BuiltInKey): string =>
  AS_NOUNS[key] ?? inSentence(BUILT_IN_FIELDS[key].label);

/** What is left of a field that is recorded in part. */
export const partInWords = (key: BuiltInKey): string =>
  key === 'address' ? 'the city and state of an address' : 'the last four digits of an ID number';
