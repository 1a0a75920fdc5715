import { distinct, keysOf } from '../../lists';
import { formatDate } from '../../model/display';
import { formatLocation } from '../../model/facts';
import { actsOf, fullName } from '../../model/parts';
import type { JournalEntry } from '../../model/source';
import { FINGERS } from '../../model/vocabulary';

/** What a copy leaves out unless the notary adds it: private details, and typed text that could be about others. */
const ADDITIONS = {
  idNumber: 'ID number',
  dob: 'Date of birth',
  thumbprint: 'Thumbprint',
  location: 'GPS location',
  contact: 'Phone and email',
  place: 'Place',
  witnesses: 'Credible witnesses',
  ownFields: 'Your own fields',
  notes: 'Notes',
  declinedReason: 'Reason for declining',
  corrections: 'Wording of corrections',
};

export type Addition = keyof typeof ADDITIONS;

/** The additions that these lines have something for, each with what it holds. */
export function additionsFor({ record, corrections }: JournalEntry, lines: number[], added: Addition[] = []) {
  const acts = actsOf(record).filter(({ line }) => lines.includes(line));
  const witnesses = added.includes('witnesses') ? record.witnesses : [];
  const people = [...distinct(acts.map(({ signer }) => signer)), ...witnesses];
  const values: Record<Addition, (string | undefined)[]> = {
    idNumber: people.map(({ idNumber }) => idNumber),
    dob: people.map(({ dob }) => dob && formatDate(dob)),
    thumbprint: people.map(({ thumbprint, noThumbprintReason }) =>
      thumbprint ? FINGERS[thumbprint.finger] : noThumbprintReason,
    ),
    location: record.location.status === 'ok' ? [formatLocation(record.location)] : [],
    contact: people.flatMap(({ phone, email }) => [phone, email]),
    place: [record.place],
    witnesses: record.witnesses.map(fullName),
    ownFields: [record, ...people].flatMap(({ customValues }) => Object.values(customValues)),
    notes: [record.notes],
    declinedReason: [record.declinedReason],
    corrections: corrections.map((correction) => correction.record.text),
  };
  return keysOf(ADDITIONS)
    .map((key) => ({ key, label: ADDITIONS[key], value: values[key].filter(Boolean).join(' · ') }))
    .filter(({ value }) => value);
}
