import type { Person } from '../../model/entry';

type OptionalField =
  | 'firstName'
  | 'middleName'
  | 'street'
  | 'city'
  | 'region'
  | 'postal'
  | 'dob'
  | 'idIssuer'
  | 'idIssued'
  | 'idExpires';

/** Text is as the card writes it, and dates are ISO. What the barcode does not carry is absent. */
export type LicenseFields = Pick<Person, OptionalField> &
  Required<Pick<Person, 'lastName' | 'idType' | 'idNumber'>>;

export interface License {
  fields: LicenseFields;
  /** Such as JR or III. */
  suffix?: string;
  /** The second line of the address. */
  unit?: string;
  neverExpires: boolean;
  /** The card marks a part of the name as truncated. */
  nameCutShort?: true;
}

export type LicenseReading = ({ ok: true } & License) | { ok: false; reason: string };

const refusal = (reason: string): LicenseReading => ({ ok: false, reason });

export const NOT_A_LICENSE = refusal('This barcode is not from a driver’s license or state ID.');
export const CUT_OFF = refusal('Only part of the barcode could be read.');
export const GARBLED = refusal('The details in this barcode are damaged.');
