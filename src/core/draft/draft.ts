import type { ImageRef, Person } from '../entry/record';
import type { ActType, DocumentKind, IdMethod, IdType } from '../entry/vocabulary';

// A draft holds text as it was typed, so that a half-typed date survives a killed app. Submit parses it.

export type PersonTextKey =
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
  | 'idExpires';

/** What a person gives while they hold the phone. */
export type Signing = Required<Pick<Person, 'signature' | 'signedAt'>> &
  Pick<Person, 'signedByMark' | 'thumbprint' | 'noThumbprintReason'>;

export interface DraftPerson {
  id: string;
  role: 'signer' | 'witness';
  source: Person['source'];
  idMethod: IdMethod;
  idType?: IdType;
  idPhoto?: ImageRef;
  typed: Partial<Record<PersonTextKey, string>>;
  customValues: Record<string, string>;
  signing?: Signing;
}

export interface DraftDocument {
  id: string;
  typed: { title: string; docDate?: string; pages?: string; actFee?: string };
  /** Absent: the entry's. */
  actType?: ActType;
  /** Absent: suggested from the title. */
  kind?: DocumentKind;
  /** Signers added later get every document, so the exceptions are what is kept. */
  excludedSignerIds: string[];
}

export type EntryTextKey =
  'label' | 'actTypeOther' | 'place' | 'fee' | 'travelFee' | 'otherFee' | 'mileage' | 'stamps' | 'notes';

export interface Draft {
  id: string;
  appointmentAt?: string;
  actType: ActType;
  typed: Partial<Record<EntryTextKey, string>>;
  customValues: Record<string, string>;
  people: DraftPerson[];
  documents: DraftDocument[];
}
