import { fold, piecesOf, tagOf, termsText, wordsIn } from '../formats/search/words';
import { distinct } from '../lists';
import { revisionsOf } from './corrected';
import { otherDatesOf } from './days';
import { formatPhone } from './display';
import type { CorrectionContent, EntryRecord, Person } from './entry';
import type { Scope } from './fields/shape';
import { describe, heldBy, valuesIn } from './fields/values';
import { facetTagsOf, UNKNOWN_COMMISSION } from './filters';
import { actNamesOf, currentStanding, peopleOf } from './parts';
import { isUnread, type AnyEntry } from './unread';

/** All that a search looks at. */
export interface Findable {
  seq?: number;
  dates: string[];
  /** As `termsText` gives them. */
  terms: string;
}

const searchedIn = (scope: Scope) =>
  valuesIn(scope).flatMap((value) => {
    const { searched } = describe(value.field);
    // Nearly every entry has the first choice, so "Li" would find each driver's license.
    return searched ? [{ ...value, searched, commonest: Object.keys(value.choices ?? {})[0] }] : [];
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

const separateWords = (text: string): string[] => text.split(/\s+/);

function termsIn(record: EntryRecord): string[] {
  const texts = actNamesOf(record).flatMap(separateWords);
  const others = [record.localDate, ...otherDatesOf(record)].map((date) => tagOf('entry', date));
  function add(scope: Scope, owner: object) {
    for (const value of SEARCHED[scope]) {
      const held = heldBy(owner, value);
      if (typeof held !== 'string' || held === value.commonest) continue;
      if (value.type === 'date') others.push(tagOf(scope, held));
      else if (value.searched === 'anySpacing') texts.push(value.type === 'phone' ? formatPhone(held) : held);
      else texts.push(...separateWords(value.choices?.[held] ?? held));
    }
    for (const own of Object.values((owner as Partial<Person>).customValues ?? {})) texts.push(own);
  }

  add('entry', record);
  for (const document of record.documents) {
    add('document', document);
    for (const act of document.acts) add('act', act);
  }
  for (const person of peopleOf(record)) {
    add('signer', person);
    others.push(...idNumberTerms(person.idNumber));
  }
  return wordsIn(texts).concat(others);
}

/** The words and tags of all that an entry says, and of all that it said before a correction. */
export function termsOf(entry: {
  record: EntryRecord;
  corrections: { record: CorrectionContent }[];
}): string[] {
  const revisions = revisionsOf(entry);
  const record = revisions.at(-1)?.after ?? entry.record;
  return distinct(
    termsIn(entry.record).concat(
      revisions.flatMap(({ record: { text, fields }, after }) =>
        wordsIn(separateWords(text)).concat(fields ? termsIn(after) : []),
      ),
      facetTagsOf({ record, voided: currentStanding(entry).voided, corrected: revisions.length > 0 }),
    ),
  );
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
        dates: [entry.record.localDate, ...otherDatesOf(entry.record)],
        terms: termsText(termsOf(entry)),
      };
