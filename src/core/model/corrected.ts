import type { CorrectionContent, EntryContent, FieldChange } from './entry';
import type { Scope } from './fields/shape';
import { valuesIn, type Value } from './fields/values';
import { actsOf } from './parts';

/** A value as a correction writes it. */
export const toChangeText = (held?: string | number | boolean): string | undefined =>
  typeof held === 'boolean' ? (held ? 'yes' : 'no') : held?.toString();

export function fromChangeText({ type }: Value, text?: string): string | number | boolean | undefined {
  if (text === undefined) return undefined;
  if (type === 'yesNo') return text === 'yes';
  if (type === 'mark') return text === 'yes' || undefined;
  return type === 'count' || type === 'money' ? Number(text) : text;
}

function changed<Owner extends object>(scope: Scope, original: Owner, changes: FieldChange[]): Owner {
  return changes.reduce((owner, { key, value: text }) => {
    const value = valuesIn(scope).find((each) => each.key === key);
    if (value) return value.type === 'image' ? owner : { ...owner, [key]: fromChangeText(value, text) };
    const { [key]: _, ...others } = (owner as Partial<EntryContent>).customValues ?? {};
    return { ...owner, customValues: text === undefined ? others : { ...others, [key]: text } };
  }, original);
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
