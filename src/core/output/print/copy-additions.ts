import { copyScope } from './copied-record';
import { gpsInWords } from './entry-rows';
import { distinct, keysOf } from '../../lists';
import { currentRecord } from '../../model/corrected';
import { ADDITIONS, type Addition, type Scope } from '../../model/fields/shape';
import { describe, fieldKeysIn, formatField } from '../../model/fields/values';
import { occasionOf } from '../../model/occasion';
import { fullName } from '../../model/parts';
import type { JournalEntry } from '../../model/source';

export type { Addition };

/** The additions that these lines have something for, each with what it holds. */
export function additionsFor(entry: JournalEntry, lines: number[], additions: Addition[] = []) {
  const record = currentRecord(entry);
  const { acts, signers, others, people, mayAdd } = copyScope(record, { lines, additions });
  const documents = distinct(acts.map(({ document }) => document));
  const owners: Record<Scope, object[]> = { entry: [record], signer: people, document: documents, act: acts };
  const inFields = (addition: Addition) =>
    keysOf(owners).flatMap((scope) => {
      const keys = fieldKeysIn(scope).filter((key) => describe(key).copy === addition);
      return owners[scope].flatMap((owner) => keys.map((key) => formatField(key, owner)));
    });
  const located = signers.some((signer) => occasionOf(record, signer).location.status === 'ok');
  const onPaper = people.some(({ signedOnPaper }) => signedOnPaper);
  const besides: Partial<Record<Addition, string[]>> = {
    location: located ? [gpsInWords(record, signers)] : [],
    witnesses: others.map(fullName),
    paperLine: onPaper ? ['It holds the signature, but may show private details or other lines'] : [],
    ownFields: [record, ...people, ...documents].flatMap(({ customValues = {} }) =>
      Object.values(customValues),
    ),
    corrections: entry.corrections.map((correction) => correction.record.text),
  };
  return keysOf(ADDITIONS)
    .filter(mayAdd)
    .map((key) => ({
      key,
      label: ADDITIONS[key],
      value: distinct(besides[key] ?? inFields(key))
        .filter(Boolean)
        .join(' · '),
    }))
    .filter(({ value }) => value);
}
