import type { JobTerms } from './business';
import type { ImageRef, Occasion, Person } from './entry';
import type { ValueKey } from './fields/keys';
import type { ActType, DocumentKind, IdMethod, IdType, Mode, Role } from './vocabulary';

// A draft holds text as it was typed, so that a half-typed date survives a killed app. Submit parses it.

export type PersonTextKey = ValueKey<'signer'>;
export type IdDateKey = 'idIssued' | 'idExpires';

export type Signing = Required<Pick<Person, 'signature' | 'signedAt'>> &
  Pick<Person, 'signedWhere' | 'signedByMark' | 'signedOnPaper' | 'signedAs' | 'language'>;

/** Kept apart from the signature, so that signing again never costs the print. */
export type Print = Pick<Person, 'thumbprint' | 'noThumbprintReason'>;

/** Someone else for whom a signer signs. */
export interface DraftCapacity {
  id: string;
  typed: Partial<Record<ValueKey<'act'>, string>>;
}

export interface DraftPerson extends Print, Pick<Person, 'source' | 'idCheck' | 'idExpired'> {
  id: string;
  role: Role;
  /** The signers whom they are there for. Absent: all that they could be. */
  forIds?: string[];
  idMethod: IdMethod;
  idType?: IdType;
  idPhoto?: ImageRef;
  typed: Partial<Record<PersonTextKey, string>>;
  customValues: Record<string, string>;
  /** Dates that the ID does not carry, which no template can then require. */
  undated?: IdDateKey[];
  /** What a scan left blank. Typing these leaves it a scan. */
  unread?: PersonTextKey[];
  /** The past expiration date that the notary confirmed at the scan. */
  acceptedExpiry?: string;
  /** The date of the entry that their ID was copied from, until another replaces it. */
  copiedFrom?: string;
  /** They were declined, but did identify themselves as in that entry. */
  identifiedAgain?: boolean;
  capacities?: DraftCapacity[];
  /** With a capacity, they sign for themselves only where this or a document says so. */
  alsoForSelf?: boolean;
  signing?: Signing;
  /** The names, documents and capacities that their signature stands for. */
  seen?: string[];
  /** The name that they had here when their print was taken. */
  printedAs?: string;
  /** A photo of the electronic signature that they made in a remote session. */
  remoteSignature?: ImageRef;
}

export type DocumentTextKey = ValueKey<'document'> | 'actFee' | 'declinedReason';

export interface DraftDocument {
  id: string;
  typed: Partial<Record<DocumentTextKey, string>>;
  customValues?: Record<string, string>;
  oral?: true;
  /** Absent: the entry's. */
  actType?: ActType;
  /** Its act then outlasts a change of title. */
  actTypePicked?: true;
  /** Absent: suggested from the title. */
  kind?: DocumentKind;
  /** It bears no date, which answers a template that requires one. */
  undated?: boolean;
  /** Signers and capacities added later get every document, so the exceptions are what is kept. */
  excludedSignerIds: string[];
  /** Those who sign this one for themselves, though they sign the rest only for another. */
  includedSignerIds?: string[];
  /** Present once the document is declined: for these signers and capacities or, when empty, for all. */
  declinedFor?: string[];
}

/** `jobFee` is what the job paid, travel aside. It splits into `fee`, the notarial part, and `otherFee`. */
export type AmountTextKey = 'jobFee' | 'fee' | 'otherFee' | 'travelFee' | 'mileage' | 'stamps';
export type EntryTextKey = ValueKey<'entry'> | AmountTextKey;

/** The kind of item that a draft is. */
export const DRAFT = 'draft';

export interface Draft {
  id: string;
  /** The draft that it was set apart from, when two phones' changes could not be combined. */
  versionOf?: string;
  /** Whose commission it is made under. Absent: the notary's first state. */
  state?: string;
  appointmentAt?: string;
  /** Who pays. Submit makes it an item beside the entry. */
  job?: JobTerms;
  /** Absent: in person. */
  mode?: Mode;
  /** When a remote or electronic act took place, where no signature on this phone says so. */
  session?: Omit<Occasion, 'location'>;
  /** When the act of a late entry took place. */
  late?: Omit<Occasion, 'location'>;
  actType: ActType;
  /** Until the notary picks the act type, each document takes the usual one for its title. */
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
