import { copyScope, witnessKey, type Added } from './scope';
import { distinct, groupBy, keysOf } from '../../../lists';
import { currentRecord } from '../../../model/corrected';
import { amountFacts } from '../../../model/facts';
import { ADDITIONS, type Addition, type Field, type Scope } from '../../../model/fields/shape';
import { describe, fieldKeysIn, formatField, heldBy } from '../../../model/fields/values';
import { phrases } from '../../../model/lines';
import { occasionOf } from '../../../model/occasion';
import { fullName } from '../../../model/parts';
import type { JournalEntry } from '../../../model/source';
import { gpsInWords } from '../entry-rows';

/** Some lines of one entry. */
export interface CopyPart {
  entry: JournalEntry;
  lines: number[];
}

interface Offer {
  key: Added;
  label: string;
  /** What it holds. */
  value: string;
}

/** All that the journal holds about these lines, and a copy does not by default. */
function privateDetailsOf({ entry, lines }: CopyPart, additions: Added[]) {
  const record = currentRecord(entry);
  const scope = copyScope(record, lines, additions);
  const { acts, signers, others, unclear, people, guarded } = scope;
  const documents = distinct(acts.map(({ document }) => document));
  const owners: Record<Scope, object[]> = { entry: [record], signer: people, document: documents, act: acts };
  const fieldsUnder = (copy: Field['copy']) =>
    keysOf(owners).flatMap((of) => {
      const keys = fieldKeysIn(of).filter((key) => describe(key).copy === copy);
      return owners[of].flatMap((owner) => keys.map((key) => ({ key, owner })));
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
  const valuesOf = (addition: Addition) =>
    besides[addition] ?? fieldsUnder(addition).map(({ key, owner }) => formatField(key, owner));

  return {
    ...scope,
    kinds: keysOf(ADDITIONS)
      .map((key): Offer => ({ key, label: ADDITIONS[key], value: joined(valuesOf(key)) }))
      .filter(({ value }) => value),
    witnesses: unclear.map((person): Offer => ({
      key: witnessKey(person),
      label: `Witness ${fullName(person)}`,
      value: `Entry ${entry.seq} doesn’t say which signer they were there for`,
    })),
    never: phrases(
      guarded.length > 0 && 'Any protected address',
      ...fieldsUnder('never').map(({ key, owner }) => !!heldBy(owner, { key }) && describe(key).label),
      amountFacts({ ...record.amounts, feeCents: undefined }).length > 0 && 'Your business figures',
    ),
  };
}

const joined = (values: (string | undefined)[]) => distinct(values).filter(Boolean).join(' · ');

/** What the notary can add to these lines, and, by name, what they have added and what stays out. */
export function additionsFor(parts: CopyPart[], additions: Added[] = []) {
  const details = parts.map((part) => privateDetailsOf(part, additions));
  const offers = details.flatMap(({ kinds, witnesses, mayAdd }) =>
    [...kinds, ...witnesses].filter(({ key }) => mayAdd(key)),
  );
  const offered = [...groupBy(offers, ({ key }) => key).values()].flatMap((alike) =>
    alike.slice(0, 1).map((offer) => ({ ...offer, value: joined(alike.map(({ value }) => value)) })),
  );
  const leftOut = details.flatMap(({ kinds, witnesses, has }) =>
    phrases(
      ...kinds.map(({ key, label }) => !has(key) && label),
      witnesses.some(({ key }) => !has(key)) && ADDITIONS.witnesses,
    ),
  );
  return {
    offered,
    added: offered.filter(({ key }) => additions.includes(key)).map(({ label }) => label),
    leftOut: distinct([...leftOut, ...details.flatMap(({ never }) => never)]),
  };
}
