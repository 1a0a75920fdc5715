import type { IdMethod, IdType, Mode, Role } from '../vocabulary';

/** What a field belongs to. `signer` is any person, and `act` is one signer on one document. */
export type Scope = 'signer' | 'act' | 'document' | 'entry';

/** What decides whether a field is asked for. */
export interface Situation {
  mode?: Mode;
  late?: boolean;
  otherAct?: boolean;
  role?: Role;
  idMethod?: IdMethod;
  idType?: IdType;
  /** They signed at another sitting than the first signer. */
  apart?: boolean;
  conveys?: 'land' | 'goods';
  oral?: boolean;
}

/**
 * How a value is typed, read and shown. A `line` or a `note` is free text, which could mention anyone.
 * A `mark` is true or absent, and a `yesNo` can also be false.
 */
export type ValueType =
  | 'line'
  | 'note'
  | 'name'
  | 'code'
  | 'region'
  | 'postal'
  | 'phone'
  | 'email'
  | 'date'
  | 'count'
  | 'money'
  | 'choice'
  | 'yesNo'
  | 'mark'
  | 'image';

/** What a public copy leaves out unless the notary adds it: private details, and text that could be about others. */
export const ADDITIONS = {
  idNumber: 'ID number',
  dob: 'Date of birth',
  thumbprint: 'Thumbprint',
  location: 'GPS location',
  contact: 'Phone and email',
  place: 'Place',
  witnesses: 'Witnesses and other people',
  paperLine: 'Photo of the paper line',
  ownFields: 'Your own fields',
  notes: 'Notes',
  recording: 'Recording reference',
  lateReason: 'Why it is late',
  declinedReason: 'Reason for declining',
  corrections: 'Wording of corrections',
};
export type Addition = keyof typeof ADDITIONS;

/** One value in a record, and one input in the editor. */
export interface Part {
  label: string;
  hint?: string;
  /** What is said to be required, where the label would not read well. */
  missing?: string;
  /** Absent: the field's, or else `line`. */
  type?: ValueType;
  choices?: Record<string, string>;
  /** Answers that are one tap away. */
  usual?: readonly string[];
  when?(situation: Situation): boolean;
  /** May stay empty where its field is required. */
  optional?: true;
  /** Stays required in a declined entry, where little else is. */
  evenIfDeclined?: true;
  /** Dropped where its field is recorded only in part. */
  notInPart?: true;
  /** Rare: its input stays behind a button with this label. */
  behind?: string;
}

export interface Field extends Part {
  scope: Scope;
  /** For a field of the template: how it starts, before a state's preset. */
  starts?: 'required' | 'on' | 'off';
  /** For a field that no template changes. With neither this nor `starts`, no form asks for it. */
  asked?: 'required' | 'optional';
  /** `when` in words, for the template's editor. */
  only?: string;
  /** Elsewhere it is optional, whatever the template says. */
  requiredWhen?(situation: Situation): boolean;
  /** There it is required, if it is on at all. */
  neededWhen?(situation: Situation): boolean;
  /** Its values, by their keys in the record. Absent: it is one value, under its own key. */
  parts?: Record<string, Part>;
  /** Absent: its values in words, joined by commas. */
  show?(owner: never): string | undefined;
  /** Screens and pages give it a place of its own, so it is not listed among the facts. */
  ownPlace?: true;
  /** Each of its words finds the entry. With `anySpacing` they do so run together too. A date is found whole. */
  searched?: 'words' | 'anySpacing';
  /** Whether a public copy holds it: always, never, or with that addition. */
  copy: 'held' | 'never' | Addition;
}
