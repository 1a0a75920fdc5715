import { distinct } from '../lists';
import type { Amounts, CorrectionContent, EntryContent, EntryDocument, ImageRef, Person } from './entry';
import { ACT_TYPES, type ActType } from './vocabulary';

/** One signer on one document. Line 2 of entry 41 is written 41.2. */
export interface Act {
  line: number;
  signer: Person;
  document: EntryDocument;
}

export function actsOf({ signers, documents }: EntryContent): Act[] {
  return signers
    .flatMap((signer) =>
      documents
        .filter(({ signerIds }) => signerIds.includes(signer.id))
        .map((document) => ({ signer, document })),
    )
    .map((act, index) => ({ ...act, line: index + 1 }));
}

export const peopleOf = ({ signers, witnesses }: EntryContent): Person[] => [...signers, ...witnesses];

export const imagesOf = (entry: EntryContent): ImageRef[] =>
  peopleOf(entry)
    .flatMap(({ signature, thumbprint, idPhoto }) => [signature, thumbprint?.image, idPhoto])
    .filter((image) => image !== undefined);

export const fullName = (name: Partial<Pick<Person, 'firstName' | 'middleName' | 'lastName'>>): string =>
  [name.firstName, name.middleName, name.lastName].filter(Boolean).join(' ');

export const actName = (type: ActType, entry: { actTypeOther?: string }): string =>
  (type === 'other' && entry.actTypeOther) || ACT_TYPES[type];

/** Each kind of act in the entry, once. A declined entry may have no document to name it. */
export function actNamesOf(entry: EntryContent): string[] {
  const typed = entry.documents.length > 0 ? entry.documents : [entry];
  return distinct(typed.map(({ actType }) => actName(actType, entry)));
}

export interface Standing {
  amounts: Amounts;
  voided: boolean;
}

/** Applies corrections, given in ledger order, field by field. */
export function standingOf(entry: Pick<EntryContent, 'amounts'>, corrections: CorrectionContent[]): Standing {
  return corrections.reduce<Standing>(
    (standing, correction) => ({
      amounts: { ...standing.amounts, ...correction.amounts },
      voided: correction.void ?? standing.voided,
    }),
    { amounts: entry.amounts, voided: false },
  );
}

/** An entry as it stands after all of its corrections. */
export const currentStanding = (entry: {
  record: EntryContent;
  corrections: { record: CorrectionContent }[];
}): Standing =>
  standingOf(
    entry.record,
    entry.corrections.map(({ record }) => record),
  );
