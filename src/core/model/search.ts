import { revisionsOf } from './corrected';
import { otherDatesOf } from './days';
import { formatPhone } from './display';
import type { CorrectionContent, EntryRecord, Person } from './entry';
import type { Scope } from './fields/shape';
import { describe, heldBy, valuesIn } from './fields/values';
import { facetTagsOf, UNKNOWN_COMMISSION } from './filters';
import { actNamesOf, currentStanding, peopleOf } from './parts';
import { isUnread, type AnyEntry } from './unread';
import { addWords, fold, piecesOf, tagOf, termsText, wordsIn } from '../formats/search/words';

/** All that a search looks at. */
export interface Findable {
  seq?: number;
  dates: string[];
  /** As `termsText` gives them. */
  terms: string;
}

const searchedIn = (scope: Scope) =>
  valuesIn(scope).flatMap(({ field, key, type, choices }) => {
    const { searched } = describe(field);
    // Nearly every entry has the first choice, so "Li" would find each driver's license.
    return searched ? [{ key, type, choices, searched, commonest: Object.keys(choices ?? {})[0] }] : [];
  });

const SEARCHED = {
  signer: searchedIn('signer'),
  act: searchedIn('act'),
  document: searchedIn('document'),
  entry: searchedIn('entry'),
};

/** Each scope has its own, since the server knows an entry's day, and could else tell an ID's date by it. */
export const dateTags = (date: string): string[] =>
  (['entry', 'document', 'signer'] satisfies Scope[]).map((scope) => tagOf(scope, date));

export const lastFourTag = (closedUp: string): string => tagOf('last4', closedUp.slice(-4));

/** What finds an ID number besides its own words. People leave out the letter that starts one. */
export function idNumberTerms(idNumber = ''): string[] {
  const closedUp = piecesOf(fold(idNumber)).join('');
  return [
    ...wordsIn([idNumber.replace(/^\D+/, '')]),
    ...(/^x*.{4}$/.test(closedUp) ? [lastFourTag(closedUp)] : []),
  ];
}

const datesOf = (record: EntryRecord): string[] => [record.localDate, ...otherDatesOf(record)];

function addSeparateWords(terms: Set<string>, text: string): void {
  for (const word of text.match(/\S+/g) ?? []) addWords(terms, word);
}

function addTermsOfPart(terms: Set<string>, scope: Scope, owner: object): void {
  for (const value of SEARCHED[scope]) {
    const held = heldBy(owner, value);
    if (typeof held !== 'string' || held === value.commonest) continue;
    if (value.type === 'date') terms.add(tagOf(scope, held));
    else if (value.searched === 'words') addSeparateWords(terms, value.choices?.[held] ?? held);
    else addWords(terms, value.type === 'phone' ? formatPhone(held) : held);
  }
  for (const own of Object.values((owner as Partial<Person>).customValues ?? {})) addWords(terms, own);
}

function addTerms(terms: Set<string>, record: EntryRecord): void {
  for (const name of actNamesOf(record)) addSeparateWords(terms, name);
  for (const date of datesOf(record)) terms.add(tagOf('entry', date));
  addTermsOfPart(terms, 'entry', record);
  for (const document of record.documents) {
    addTermsOfPart(terms, 'document', document);
    for (const act of document.acts) addTermsOfPart(terms, 'act', act);
  }
  for (const person of peopleOf(record)) {
    addTermsOfPart(terms, 'signer', person);
    for (const term of idNumberTerms(person.idNumber)) terms.add(term);
  }
}

/** The words and tags of all that an entry says, and of all that it said before a correction. */
export function termsOf(entry: {
  record: EntryRecord;
  corrections: { record: CorrectionContent }[];
}): string[] {
  const revisions = revisionsOf(entry);
  const record = revisions.at(-1)?.after ?? entry.record;
  const { voided } = currentStanding(entry);
  const terms = new Set(facetTagsOf({ record, voided, corrected: revisions.length > 0 }));
  addTerms(terms, entry.record);
  for (const { record: correction, after } of revisions) {
    addSeparateWords(terms, correction.text);
    if (correction.fields) addTerms(terms, after);
  }
  return [...terms];
}

export const findableOf = (entry: AnyEntry): Findable =>
  isUnread(entry)
    ? {
        seq: entry.seq,
        dates: [entry.localDate],
        terms: termsText([tagOf('commission', UNKNOWN_COMMISSION)]),
      }
    : {
        seq: entry.seq,
        dates: datesOf(entry.record),
        terms: termsText(termsOf(entry)),
      };
