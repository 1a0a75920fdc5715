import { shallow } from 'zustand/vanilla/shallow';

import { fieldOf } from './fields';
import type { AmountTextKey, Draft, DraftPerson } from '../../model/draft';
import { valuesIn } from '../../model/fields/values';
import { isBuiltIn, type BuiltInKey, type Template } from '../../model/template';
import { isFixed } from '../template/editing';

const AMOUNT_FIELDS: Record<AmountTextKey | 'actFee', BuiltInKey> = {
  jobFee: 'fees',
  fee: 'fees',
  otherFee: 'fees',
  travelFee: 'fees',
  actFee: 'fees',
  mileage: 'mileage',
  stamps: 'stamps',
};

/** The texts that a template can switch off, by their keys in a draft. */
const SWITCHED = new Map<string, { field: string; notInPart?: true }>([
  ...(['signer', 'document', 'entry'] as const)
    .flatMap(valuesIn)
    .filter(({ field }) => isBuiltIn(field) && !isFixed({ key: field }))
    .map((value) => [value.key, value] as const),
  ...Object.entries(AMOUNT_FIELDS).map(([key, field]) => [key, { field }] as const),
]);

export const lastFourOf = (idNumber: string): string => idNumber.replace(/[^a-z0-9]/gi, '').slice(-4);

/** As much of a text as the template records. */
export function allowedText(template: Template, key: string, text: string): string | undefined {
  const value = SWITCHED.get(key);
  if (!value) return text;
  const field = fieldOf(template, value.field);
  if (!field?.partial) return field && text;
  if (key === 'idNumber') return lastFourOf(text);
  return value.notInPart ? undefined : text;
}

/** Leaves out what is undefined, and returns the original where that makes no difference. */
function revised<Value extends object>(original: Value, changes: Partial<Value>): Value {
  const kept = Object.entries({ ...original, ...changes }).filter(([, value]) => value !== undefined);
  const result = Object.fromEntries(kept) as Value;
  return shallow(original, result) ? original : result;
}

function sifted<Key extends string, Texts extends Partial<Record<Key, string>>>(
  texts: Texts,
  allowed: (key: Key, text: string) => string | undefined,
): Texts {
  const entries = Object.entries(texts) as [Key, string | undefined][];
  const changes = entries.map(([key, text]) => [key, text && allowed(key, text)]);
  return revised(texts, Object.fromEntries(changes));
}

function eachRevised<Item>(items: Item[], revise: (item: Item) => Item): Item[] {
  const result = items.map(revise);
  return result.every((item, index) => item === items[index]) ? items : result;
}

/**
 * Takes out whatever the template does not record. Parts that lose nothing keep their identity, so
 * their fields do not draw again and an untouched draft is not saved again.
 */
export function applyTemplate(draft: Draft, template: Template): Draft {
  const ifOn = <Value>(key: string, value: Value) => fieldOf(template, key) && value;
  const allowed = (key: string, text: string) => allowedText(template, key, text);

  const revisePerson = (person: DraftPerson) =>
    revised(person, {
      typed: sifted(person.typed, allowed),
      customValues: sifted(person.customValues, ifOn),
      idType: ifOn('idType', person.idType),
      idPhoto: ifOn('idPhoto', person.idPhoto),
      acceptedExpiry: ifOn('idExpires', person.acceptedExpiry),
      thumbprint: ifOn('thumbprint', person.thumbprint),
      noThumbprintReason: ifOn('thumbprint', person.noThumbprintReason),
    });

  return revised(draft, {
    typed: sifted(draft.typed, allowed),
    customValues: sifted(draft.customValues, ifOn),
    people: eachRevised(draft.people, revisePerson),
    documents: eachRevised(draft.documents, (document) =>
      revised(document, {
        typed: sifted(document.typed, allowed),
        customValues: document.customValues && sifted(document.customValues, ifOn),
      }),
    ),
  });
}
