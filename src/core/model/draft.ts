import type { ImageRef, Person } from './entry';
import type { ValueKey } from './fields/keys';
import type { ActType, DocumentKind, IdMethod, IdType } from './vocabulary';

// A draft holds text as it was typed, so that a half-typed date survives a killed app. Submit parses it.

export type PersonTextKey = Extract<
  ValueKey<'signer'>,
  | 'firstName'
  | 'middleName'
  | 'lastName'
  | 'street'
  | 'city'
  | 'region'
  | 'postal'
  | 'dob'
  | 'phone'
  | 'email'
  | 'idNumber'
  | 'idIssuer'
  | 'idIssued'
  | 'idExpires'
>;

export type IdDateKey = 'idIssued' | 'idExpires';
export type Role = 'signer' | 'witness';

export type Signing = Required<Pick<Person, 'signature' | 'signedAt'>> &
  Pick<Person, 'signedWhere' | 'signedByMark' | 'signedOnPaper' | 'signedAs' | 'language'>;

/** Kept apart from the signature, so that signing again never costs the print. */
export type Print = Pick<Person, 'thumbprint' | 'noThumbprintReason'>;

export interface DraftPerson extends Print {
  id: string;
  role: Role;
  source: Person['source'];
  idMethod: IdMethod;
  idType?: IdType;
  idPhoto?: ImageRef;
  typed: Partial<Record<PersonTextKey, string>>;
  customValues: Record<string, string>;
  /** Dates that the ID does not carry, which no template can then require. */
  undated?: IdDateKey[];
  /** The past expiration date that the notary confirmed at the scan. */
  acceptedExpiry?: string;
  /** The date of the entry that their details were copied from, until a scan replaces them. */
  copiedFrom?: string;
  signing?: Signing;
  /** The names and documents that their signature stands for. */
  seen?: string[];
}

export type DocumentTextKey = 'title' | 'docDate' | 'pages' | 'actFee';

export interface DraftDocument {
  id: string;
  typed: Partial<Record<DocumentTextKey, string>>;
  /** Absent: the entry's. */
  actType?: ActType;
  /** Absent: suggested from the title. */
  kind?: DocumentKind;
  /** It bears no date, which answers a template that requires one. */
  undated?: boolean;
  /** Signers added later get every document, so the exceptions are what is kept. */
  excludedSignerIds: string[];
}

export type EntryTextKey =
  'label' | 'actTypeOther' | 'place' | 'fee' | 'travelFee' | 'otherFee' | 'mileage' | 'stamps' | 'notes';

/** The kind of item that a draft is. */
export const DRAFT = 'draft';

export interface Draft {
  id: string;
  /** The draft that it was set apart from, when two phones' changes could not be combined. */
  versionOf?: string;
  appointmentAt?: string;
  actType: ActType;
  /** Until the notary picks the act type, it follows the documents' titles. */
  actTypePicked?: true;
  typed: Partial<Record<EntryTextKey, string>>;
  customValues: Record<string, string>;
  people: DraftPerson[];
  documents: DraftDocument[];
}

/** Throws an `ExplainedError` to refuse. */
export type Edit = (draft: Draft) => Draft;

export const newDraft = (id: string): Draft => ({
  id,
  actType: 'acknowledgment',
  typed: {},
  customValues: {},
  people: [],
  documents: [],
});

/** Release 1.0 kept a person's print inside their signing. */
export function upgradeDraft(draft: Draft): Draft {
  const people = draft.people.map((person) => {
    if (!person.signing) return person;
    const { thumbprint, noThumbprintReason, ...signing } = person.signing as Signing & Print;
    return thumbprint || noThumbprintReason ? { ...person, signing, thumbprint, noThumbprintReason } : person;
  });
  return people.every((person, at) => person === draft.people[at]) ? draft : { ...draft, people };
}
