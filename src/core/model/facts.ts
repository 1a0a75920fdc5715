import { keysOf } from '../lists';
import { formatMiles, formatMoney } from './display';
import type { ActDetails, Amounts, EntryContent, EntryDocument, EntryLocation, Person } from './entry';
import type { Scope } from './fields/shape';
import { describe, fieldKeysIn, formatField, isField } from './fields/values';
import type { RecordedField } from './template';
import { ID_METHODS, ID_SOURCES } from './vocabulary';

export { formatAddress } from './fields/of-people';

/** A recorded value in words, the same on screen and on paper. */
export interface Fact {
  key: string;
  label: string;
  value: string;
}

export const labeled = ({ label, value }: Omit<Fact, 'key'>): string => `${label}: ${value}`;

/** The facts as they stand, each corrected one with what it first said. */
export function withOriginals(facts: Fact[], originals: Fact[]): Fact[] {
  const removed = originals.filter((original) => !facts.some(({ key }) => key === original.key));
  return [...facts, ...removed.map((fact) => ({ ...fact, value: 'None' }))].map((fact) => {
    const { value = 'none' } = originals.find(({ key }) => key === fact.key) ?? {};
    return value === fact.value ? fact : { ...fact, value: `${fact.value} (corrected from ${value})` };
  });
}

/** What some phrases said before they were corrected, and no longer say. */
export function formerly(phrases: string[], originals: string[]): string | undefined {
  const gone = originals.filter((phrase) => !phrases.includes(phrase));
  return gone.length > 0 ? `Corrected from: ${gone.join(' · ')}` : undefined;
}

export const AMOUNT_LABELS: Record<keyof Amounts, string> = {
  feeCents: 'Notarial fee',
  travelFeeCents: 'Travel fee',
  otherFeeCents: 'Other fees',
  mileageTenths: 'Mileage',
  stampCount: 'Stamps',
};

export function formatAmount(key: keyof Amounts, amount: number): string {
  if (key === 'mileageTenths') return `${formatMiles(amount)} mi`;
  return key === 'stampCount' ? String(amount) : formatMoney(amount);
}

export const amountFacts = (amounts: Amounts): Fact[] =>
  keysOf(AMOUNT_LABELS).flatMap((key) => {
    const amount = amounts[key];
    return amount === undefined ? [] : [{ key, label: AMOUNT_LABELS[key], value: formatAmount(key, amount) }];
  });

export function formatLocation(location: EntryLocation): string {
  if (location.status === 'unavailable') return 'Unavailable';
  const accuracy = location.accuracyM === undefined ? '' : ` (±${Math.round(location.accuracyM)} m)`;
  return `${location.lat.toFixed(5)}, ${location.lng.toFixed(5)}${accuracy}`;
}

type Recorded = Pick<EntryContent, 'template'>;

/** The template's fields in the order they had, then those that no template holds. */
function factsOf(scope: Scope, owner: object, { template }: Recorded): Fact[] {
  const { customValues } = owner as Partial<Person>;
  const others = fieldKeysIn(scope)
    .filter((key) => !describe(key).starts)
    .map((key): RecordedField => ({ key, label: describe(key).label }));
  return [...template, ...others].flatMap(({ key, label, partial }) => {
    if (isField(key) && (describe(key).scope !== scope || describe(key).ownPlace)) return [];
    const value = isField(key) ? formatField(key, owner) : customValues?.[key];
    return value ? { key, label: partial && key === 'idNumber' ? `${label} (last four)` : label, value } : [];
  });
}

function identification({ idMethod, source, idType, idNumber, idIssuer, signature }: Person): string {
  if (idMethod !== 'id') return ID_METHODS[idMethod];
  // In format 1, someone who was declined may never have shown one.
  const shown = source !== 'manual' || idType || idNumber || idIssuer || signature;
  return shown ? ID_METHODS.id + ID_SOURCES[source] : 'No ID recorded';
}

/** Everything written about a person, their name and images aside. */
export const personFacts = (person: Person, entry: Recorded): Fact[] => [
  { key: 'idMethod', label: 'Identified by', value: identification(person) },
  ...factsOf('signer', person, entry),
];

/** What a line says besides its signer, document and fee. */
export const actFacts = (act: ActDetails): Fact[] => factsOf('act', act, { template: [] });

/** What is written about a document besides its title, date and pages. */
export const documentFacts = (document: Partial<EntryDocument>, entry: Recorded): Fact[] =>
  factsOf('document', document, entry);

/** The place, the notes, how it took place and the notary's own fields. */
export const entryFacts = (entry: Partial<EntryContent> & Recorded): Fact[] => factsOf('entry', entry, entry);
