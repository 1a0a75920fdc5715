import { distinct, keysOf } from '../../lists';
import { formatLocation } from '../../model/facts';
import { ADDITIONS, type Addition, type Scope } from '../../model/fields/shape';
import { describe, fieldKeysIn, formatField } from '../../model/fields/values';
import { actsOf, fullName } from '../../model/parts';
import type { JournalEntry } from '../../model/source';

export type { Addition };

/** The additions that these lines have something for, each with what it holds. */
export function additionsFor({ record, corrections }: JournalEntry, lines: number[], added: Addition[] = []) {
  const acts = actsOf(record).filter(({ line }) => lines.includes(line));
  const witnesses = added.includes('witnesses') ? record.witnesses : [];
  const people = [...distinct(acts.map(({ signer }) => signer)), ...witnesses];
  const owners: Record<Scope, object[]> = {
    entry: [record],
    signer: people,
    document: distinct(acts.map(({ document }) => document)),
    act: acts,
  };
  const inFields = (addition: Addition) =>
    keysOf(owners).flatMap((scope) => {
      const keys = fieldKeysIn(scope).filter((key) => describe(key).copy === addition);
      return owners[scope].flatMap((owner) => keys.map((key) => formatField(key, owner)));
    });
  const besides: Partial<Record<Addition, string[]>> = {
    location: record.location.status === 'ok' ? [formatLocation(record.location)] : [],
    witnesses: record.witnesses.map(fullName),
    ownFields: [record, ...people, ...distinct(acts.map(({ document }) => document))].flatMap(
      ({ customValues = {} }) => Object.values(customValues),
    ),
    corrections: corrections.map((correction) => correction.record.text),
  };
  return keysOf(ADDITIONS)
    .map((key) => ({
      key,
      label: ADDITIONS[key],
      value: (besides[key] ?? inFields(key)).filter(Boolean).join(' · '),
    }))
    .filter(({ value }) => value);
}
