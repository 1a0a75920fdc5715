import { distinct } from '../lists';
import type {
  ActDetails,
  Amounts,
  CorrectionContent,
  EntryContent,
  EntryDocument,
  ImageRef,
  Person,
} from './entry';
import { ACT_TYPES, type ActType, type Role } from './vocabulary';

/** One signer on one document, in one capacity. Line 2 of entry 41 is written 41.2. */
export interface Act extends ActDetails {
  line: number;
  signer: Person;
  document: EntryDocument;
}

/** Every line, the declined ones too: through the signers in order, and for each through the documents. */
export function actsOf({ signers, documents }: Pick<EntryContent, 'signers' | 'documents'>): Act[] {
  const acts: Act[] = [];
  for (const signer of signers) {
    for (const document of documents) {
      for (const act of document.acts) {
        // With the spread first, V8 would give each object a hidden class of its own.
        if (act.signerId === signer.id) acts.push({ signer, document, line: acts.length + 1, ...act });
      }
    }
  }
  return acts;
}

export const performedActsOf = (entry: EntryContent): Act[] =>
  entry.declinedReason ? [] : actsOf(entry).filter(({ declinedReason }) => !declinedReason);

export const signerIdsOf = ({ acts }: EntryDocument): string[] =>
  distinct(acts.map(({ signerId }) => signerId));

export const peopleOf = ({ signers, witnesses }: EntryContent): Person[] => [...signers, ...witnesses];

export const roleOf = (person: Person, { signers }: Pick<EntryContent, 'signers'>): Role =>
  signers.some(({ id }) => id === person.id) ? 'signer' : (person.role ?? 'witness');

/** An interpreter or a requester is named in the journal, but does not sign it. */
export const signsJournal = (role: Role): boolean => role !== 'interpreter' && role !== 'requester';

/** Their signature stands for that of a signer who cannot write, or is not there. */
export const standsIn = (role?: Role): boolean => role === 'proxy' || role === 'subscribing_witness';

export const standInFor = (
  signer: Person,
  { witnesses }: Pick<EntryContent, 'witnesses'>,
): Person | undefined => witnesses.find(({ role, forIds }) => standsIn(role) && forIds?.includes(signer.id));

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
