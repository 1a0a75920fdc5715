import { keysOf } from '../lists';
import { formatDate, formatMiles, formatMoney } from './display';
import type { Amounts, EntryContent, EntryLocation, Person } from './entry';
import { isBuiltIn, type BuiltInKey, type RecordedField } from './template';
import { ID_METHODS, ID_TYPES } from './vocabulary';

/** A recorded value in words, the same on screen and on paper. */
export interface Fact {
  key: string;
  label: string;
  value: string;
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

export const formatAddress = (at: Pick<Person, 'street' | 'city' | 'region' | 'postal'>): string =>
  [at.street, at.city, [at.region, at.postal].filter(Boolean).join(' ')].filter(Boolean).join(', ');

export function formatLocation(location: EntryLocation): string {
  if (location.status === 'unavailable') return 'Unavailable';
  const accuracy = location.accuracyM === undefined ? '' : ` (±${Math.round(location.accuracyM)} m)`;
  return `${location.lat.toFixed(5)}, ${location.lng.toFixed(5)}${accuracy}`;
}

function inTemplateOrder(
  fields: RecordedField[],
  builtIn: Partial<Record<BuiltInKey, string>>,
  custom: Record<string, string>,
): Fact[] {
  return fields.flatMap(({ key, label, partial }) => {
    const value = isBuiltIn(key) ? builtIn[key] : custom[key];
    return value
      ? [{ key, label: partial && key === 'idNumber' ? `${label} (last four)` : label, value }]
      : [];
  });
}

function identification({ idMethod, source, idType, idNumber, idIssuer, signature }: Person): string {
  if (idMethod !== 'id') return ID_METHODS[idMethod];
  if (source === 'scan') return 'ID, scanned';
  // Someone who was declined may never have shown one.
  return idType || idNumber || idIssuer || signature ? ID_METHODS.id : 'No ID recorded';
}

/** Everything written about a person, their name and images aside. */
export function personFacts(person: Person, entry: Pick<EntryContent, 'template'>): Fact[] {
  const builtIn = {
    address: formatAddress(person),
    dob: person.dob && formatDate(person.dob),
    idType: person.idType && ID_TYPES[person.idType],
    idNumber: person.idNumber,
    idIssuer: person.idIssuer,
    idIssued: person.idIssued && formatDate(person.idIssued),
    idExpires: person.idExpires && formatDate(person.idExpires),
    phone: person.phone,
    email: person.email,
  };
  return [
    { key: 'idMethod', label: 'Identified by', value: identification(person) },
    ...inTemplateOrder(entry.template, builtIn, person.customValues),
  ];
}

/** The place, the notes and the notary's own fields. */
export const entryFacts = (entry: EntryContent): Fact[] =>
  inTemplateOrder(entry.template, { place: entry.place, notes: entry.notes }, entry.customValues);
