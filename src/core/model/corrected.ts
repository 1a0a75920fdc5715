import { isoDate } from '../formats/values';
import { distinct, sum } from '../lists';
import type { CorrectionContent, EntryContent, EntryRecord, FieldChange, Person } from './entry';
import type { Scope } from './fields/shape';
import { describe, valuesIn, type Value } from './fields/values';
import { outdatedCheck } from './id-check';
import { actsOf, performedActsOf } from './parts';
import { isBuiltIn } from './template';
import { ACT_TYPES } from './vocabulary';

/** A value that a correction can name. */
export type Correctable = Omit<Value, 'key' | 'field'> & { key: string; field: string };

/** What the app saw for itself is not the notary's to change. */
const WITNESSED = ['idCheck', 'notOnId', 'signedAs', 'language'];

const THE_ACT: Correctable = {
  key: 'actType',
  field: 'actType',
  label: 'Act',
  type: 'choice',
  choices: ACT_TYPES,
};

const typedIn = (scope: Scope) =>
  valuesIn(scope).filter(({ key, type }) => type !== 'image' && !WITNESSED.includes(key));

export const CORRECTABLE: Record<Scope, Correctable[]> = {
  signer: typedIn('signer'),
  document: [...typedIn('document'), THE_ACT],
  act: typedIn('act'),
  entry: typedIn('entry'),
};

/** A value as a correction writes it. */
export const toChangeText = (held?: string | number | boolean): string | undefined =>
  typeof held === 'boolean' ? (held ? 'yes' : 'no') : held?.toString();

export function fromChangeText(
  { type }: Pick<Value, 'type'>,
  text?: string,
): string | number | boolean | undefined {
  if (text === undefined) return undefined;
  if (type === 'yesNo') return text === 'yes';
  if (type === 'mark') return text === 'yes' || undefined;
  return type === 'count' || type === 'money' ? Number(text) : text;
}

function fits({ type, choices }: Correctable, text: string): boolean {
  if (choices) return Object.hasOwn(choices, text);
  if (type === 'date') return isoDate.safeParse(text).success;
  return (type !== 'count' && type !== 'money') || /^\d+$/.test(text);
}

/** What no longer holds once that value is given. */
function contradicted({ notOnId }: Partial<Person>, { key, value }: FieldChange): Partial<Person> {
  if (key === 'idType' && value !== 'other') return { idTypeOther: undefined };
  return notOnId && value ? { notOnId: notOnId.filter((date) => date !== key) } : {};
}

function changed<Owner extends object>(scope: Scope, original: Owner, changes: FieldChange[]): Owner {
  return changes.reduce((owner, change) => {
    const { key, value: text } = change;
    const value = CORRECTABLE[scope].find((each) => each.key === key);
    if (value && text !== undefined && !fits(value, text)) return owner;
    if (value)
      return {
        ...owner,
        ...contradicted(owner, change),
        ...outdatedCheck(owner, key),
        [key]: fromChangeText(value, text),
      };
    const { [key]: _, ...others } = (owner as Partial<EntryContent>).customValues ?? {};
    return { ...owner, customValues: text === undefined ? others : { ...others, [key]: text } };
  }, original);
}

/** A correction can fill in a field that was off. */
function templateWith({ template = [] }: Partial<EntryContent>, changes: FieldChange[]) {
  const named = Object.values(CORRECTABLE)
    .flat()
    .filter((value) => changes.some(({ key }) => key === value.key));
  const added = distinct(named.map(({ field }) => field))
    .filter(isBuiltIn)
    .filter((field) => !template.some(({ key }) => key === field));
  return [...template, ...added.map((key) => ({ key, label: describe(key).label }))];
}

/** The entry with the right value in each corrected field. Corrections come in ledger order. */
export function correctedEntry<Entry extends EntryContent>(
  entry: Entry,
  corrections: CorrectionContent[],
): Entry {
  const changes = corrections.flatMap(({ fields = [] }) => fields);
  if (changes.length === 0) return entry;

  const of = (id?: string, onLine?: number) =>
    changes.filter(({ ownerId, line }) => ownerId === id && line === onLine);
  const lines = actsOf(entry);
  return {
    ...changed('entry', entry, of()),
    template: templateWith(entry, changes),
    signers: entry.signers.map((person) => changed('signer', person, of(person.id))),
    witnesses: entry.witnesses.map((person) => changed('signer', person, of(person.id))),
    documents: entry.documents.map((document) => {
      const left = lines.filter((line) => line.document === document);
      const acts = document.acts.map((act) => {
        const [own] = left.splice(
          left.findIndex(({ signerId }) => signerId === act.signerId),
          1,
        );
        return own ? changed('act', act, of(undefined, own.line)) : act;
      });
      return { ...changed('document', document, of(document.id)), acts };
    }),
  };
}

/** With its amounts too. */
export function withCorrection(record: EntryRecord, correction: CorrectionContent): EntryRecord {
  const corrected = correctedEntry(record, [correction]);
  const amounts = { ...record.amounts, ...correction.amounts };
  // Its own total cannot know of a line that another phone corrected meanwhile.
  if (correction.fields?.some(({ key }) => key === 'feeCents')) {
    const fees = performedActsOf(corrected).map(({ feeCents }) => feeCents);
    if (fees.every((fee) => fee !== undefined)) amounts.feeCents = sum(fees);
  }
  return { ...corrected, amounts };
}

interface Corrected {
  record: EntryRecord;
  corrections: { record: CorrectionContent }[];
}

/** What the entry says now. */
export const currentRecord = ({ record, corrections }: Corrected): EntryRecord =>
  corrections.reduce((before, correction) => withCorrection(before, correction.record), record);

export interface Revision {
  before: EntryRecord;
  after: EntryRecord;
}

/** Each correction, with what the entry said before it and after. */
export function revisionsOf<Entry extends Corrected>({
  record,
  corrections,
}: Entry): (Entry['corrections'][number] & Revision)[] {
  let after = record;
  return corrections.map((correction) => {
    const before = after;
    after = withCorrection(before, correction.record);
    return { ...correction, before, after };
  });
}
