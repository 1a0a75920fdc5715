import { withId } from './identity';
import { correctedEntry, toChangeText } from '../../model/corrected';
import type { DraftPerson } from '../../model/draft';
import type { Person } from '../../model/entry';
import { fullName } from '../../model/parts';
import type { JournalEntry, JournalSource } from '../../model/source';
import type { RecordedField, Template } from '../../model/template';
import { plainWords, startsWordsOf } from '../typing/plain-words';

const FEWEST_LETTERS = 2;
const MOST_NAMES = 8;
/** Enough to tell namesakes apart, without a frequent client crowding out the others. */
const ENTRIES_PER_NAME = 3;
/** The journal's search also matches titles, so "De" has to look past many deeds to find Dean. */
const ENTRIES_PER_PAGE = 250;
const MOST_PAGES = 8;

export interface ReturningSigner {
  person: Person;
  lastSigned: string;
  /** Only the last four characters of their ID number were kept. */
  idNumberCut: boolean;
}

export const isEnoughOfAName = (typed: string): boolean => plainWords(typed).length >= FEWEST_LETTERS;

const fitsName = (typed: string, name: string) => startsWordsOf(plainWords(typed), plainWords(name));

async function latestEntryIds(source: JournalSource, typed: string): Promise<string[]> {
  const entriesByName = new Map<string, number>();
  const ids = new Set<string>();
  let after: string | undefined;
  for (let pages = 0; pages < MOST_PAGES && entriesByName.size < MOST_NAMES; pages++) {
    const page = await source.summaries({ text: typed }, { order: 'newest', limit: ENTRIES_PER_PAGE, after });
    // Someone who was turned away, or entered by mistake, was never identified.
    for (const { id, signerNames } of page.items.filter(({ declined, voided }) => !declined && !voided)) {
      for (const name of signerNames.filter((signer) => fitsName(typed, signer)).map(plainWords)) {
        const seen = entriesByName.get(name) ?? 0;
        if (seen === 0 ? entriesByName.size >= MOST_NAMES : seen >= ENTRIES_PER_NAME) continue;
        entriesByName.set(name, seen + 1);
        ids.add(id);
      }
    }
    if (!(after = page.next)) break;
  }
  return [...ids];
}

const cutsIdNumber = (fields: Template | RecordedField[]) =>
  fields.some(({ key, partial }) => key === 'idNumber' && partial);

function signersIn({ record, corrections }: JournalEntry): ReturningSigner[] {
  const { signers, template, localDate } = correctedEntry(
    record,
    corrections.map((correction) => correction.record),
  );
  return signers
    .filter(({ idMethod }) => idMethod !== 'none')
    .map((person) => ({ person, lastSigned: localDate, idNumberCut: cutsIdNumber(template) }));
}

/** Earlier signers whose name has a word that starts as each typed one, as they last appeared. */
export async function findReturningSigners(source: JournalSource, typed: string): Promise<ReturningSigner[]> {
  if (!isEnoughOfAName(typed)) return [];
  const entries = await Promise.all((await latestEntryIds(source, typed)).map((id) => source.entry(id)));
  const found = new Map<string, ReturningSigner>();
  for (const signer of entries.flatMap((entry) => (entry ? signersIn(entry) : []))) {
    const { idNumber, street } = signer.person;
    const name = fullName(signer.person);
    const identity = plainWords(`${name} ${idNumber ?? street ?? ''}`);
    if (fitsName(typed, name) && !found.has(identity)) found.set(identity, signer);
  }
  return [...found.values()];
}

/** Their details alone. The signature, print and photo, and any leave to use an expired ID, were for that day. */
export function asReturning(
  blank: DraftPerson,
  { person, lastSigned, idNumberCut }: ReturningSigner,
  template: Template,
): DraftPerson {
  // Four digits must not pass for a whole number.
  const idNumber = idNumberCut && !cutsIdNumber(template) ? undefined : person.idNumber;
  return {
    ...withId(
      {
        ...blank,
        typed: {
          phone: person.phone,
          email: person.email,
          protectedAddress: toChangeText(person.protectedAddress),
          ...blank.typed,
        },
      },
      { ...person, idNumber },
    ),
    idMethod: person.idMethod === 'personal_knowledge' ? person.idMethod : 'id',
    copiedFrom: lastSigned,
  };
}
