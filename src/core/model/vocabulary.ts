import type { EntryContent, EntryDocument, Person } from './entry';

export type ActType = EntryDocument['actType'];
export type DocumentKind = EntryDocument['kind'];
export type Mode = Required<EntryContent>['mode'];
export type Role = 'signer' | Required<Person>['role'];
export type IdMethod = Person['idMethod'];
export type IdType = Required<Person>['idType'];
export type IdCheck = Required<Person>['idCheck'];
export type Language = Required<Person>['language'];
export type Finger = Required<Person>['thumbprint']['finger'];

export const ACT_TYPES: Record<ActType, string> = {
  acknowledgment: 'Acknowledgment',
  jurat: 'Jurat',
  oath: 'Oath',
  affirmation: 'Affirmation',
  copy_cert: 'Copy certification',
  signature_witnessing: 'Signature witnessing',
  proof: 'Proof of execution',
  protest: 'Protest',
  deposition: 'Deposition',
  fact_cert: 'Verification of a fact',
  event_cert: 'Certification of an event',
  tangible_copy: 'Copy of an electronic record',
  marriage: 'Marriage',
  vin_check: 'VIN verification',
  safe_deposit: 'Safe-deposit inventory',
  other: 'Other',
};

export const MODES: Record<Mode, string> = {
  in_person: 'In person',
  electronic: 'Electronic',
  remote: 'Remote',
};

export const ROLES: Record<Role, string> = {
  signer: 'Signer',
  witness: 'Credible witness',
  mark_witness: 'Witness to a mark',
  document_witness: 'Witness to a document',
  subscribing_witness: 'Subscribing witness',
  interpreter: 'Interpreter',
  proxy: 'Signs for a signer',
  requester: 'Requester',
};

export const CAPACITIES = ['Attorney-in-fact', 'Trustee', 'Officer', 'Guardian', 'Executor'];

export const ID_TYPES: Record<IdType, string> = {
  drivers_license: 'Driver’s license',
  state_id: 'State ID',
  passport: 'Passport',
  passport_card: 'Passport card',
  military: 'Military ID',
  resident: 'Permanent resident card',
  tribal: 'Tribal ID',
  consular: 'Consular ID',
  inmate: 'Inmate ID',
  foreign: 'Foreign ID',
  other: 'Other ID',
};

export const ID_METHODS: Record<IdMethod, string> = {
  id: 'ID',
  personal_knowledge: 'Personal knowledge',
  credible_witnesses: 'Credible witnesses',
  subscribing_witness: 'Subscribing witness',
  none: 'Not identified',
};

/** Follows the ID's name. An ID that was typed needs no remark. */
export const ID_SOURCES: Record<Person['source'], string> = {
  scan: ', scanned',
  mrz: ', machine-readable zone scanned',
  copied: ', copied from an earlier entry',
  manual: '',
};

export const ID_CHECKS: Record<IdCheck, string> = {
  signed: 'Signed by California’s DMV',
  mismatch: 'Not confirmed: its signature did not match',
  missing: 'Not confirmed: it had no signature',
};

export const LANGUAGES: Record<Language, string> = { en: 'English', es: 'Spanish' };

export const DOCUMENT_KINDS: Record<DocumentKind, string> = {
  real_property: 'Real property',
  power_of_attorney: 'Power of attorney',
  other: 'Other',
};

export const FINGERS: Record<Finger, string> = {
  right_thumb: 'Right thumb',
  left_thumb: 'Left thumb',
  right_index: 'Right index finger',
  left_index: 'Left index finger',
  other: 'Another finger',
};
