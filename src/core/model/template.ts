import * as z from 'zod';

import type { recordedField } from '../formats/records/format-2';
import { fieldText } from '../formats/values';
import { LIMITS } from '../limits';
import { keysOf } from '../lists';

/** In default order, each as it starts before a state's preset. */
export const BUILT_IN_FIELDS = {
  signerName: { label: 'Name', scope: 'signer', starts: 'required' },
  address: { label: 'Address', scope: 'signer', starts: 'on' },
  dob: { label: 'Date of birth', scope: 'signer', starts: 'off' },
  idType: { label: 'ID type', scope: 'signer', starts: 'required' },
  idNumber: { label: 'ID number', scope: 'signer', starts: 'on' },
  idIssuer: { label: 'ID issuer', scope: 'signer', starts: 'on' },
  idIssued: { label: 'ID issue date', scope: 'signer', starts: 'on' },
  idExpires: { label: 'ID expiration date', scope: 'signer', starts: 'on' },
  idPhoto: { label: 'ID photo', scope: 'signer', starts: 'off' },
  phone: { label: 'Phone', scope: 'signer', starts: 'on' },
  email: { label: 'Email', scope: 'signer', starts: 'off' },
  thumbprint: { label: 'Thumbprint', scope: 'signer', starts: 'on' },
  documentTitle: { label: 'Document title', scope: 'document', starts: 'required' },
  documentDate: { label: 'Document date', scope: 'document', starts: 'on' },
  pages: { label: 'Pages', scope: 'document', starts: 'off' },
  place: { label: 'Place', scope: 'entry', starts: 'on' },
  fees: { label: 'Fees', scope: 'entry', starts: 'on' },
  mileage: { label: 'Mileage', scope: 'entry', starts: 'on' },
  stamps: { label: 'Stamps', scope: 'entry', starts: 'on' },
  notes: { label: 'Notes', scope: 'entry', starts: 'on' },
} as const;

export type BuiltInKey = keyof typeof BUILT_IN_FIELDS;

export const templateField = z.object({
  /** A built-in key, or a random id for a field of the notary's own. */
  key: fieldText,
  label: fieldText,
  scope: z.enum(['signer', 'document', 'entry']),
  enabled: z.boolean(),
  required: z.boolean(),
  /** Keep only the last four characters of an ID number, or the city and state of an address. */
  partial: z.literal(true).optional(),
});

/** A field's order is its place in the list. */
export const template = z.array(templateField).max(keysOf(BUILT_IN_FIELDS).length + LIMITS.customFields);

export type TemplateField = z.infer<typeof templateField>;
export type Template = TemplateField[];

export const DEFAULT_TEMPLATE: Template = keysOf(BUILT_IN_FIELDS).map((key) => {
  const { label, scope, starts } = BUILT_IN_FIELDS[key];
  return { key, label, scope, enabled: starts !== 'off', required: starts === 'required' };
});

export const isBuiltIn = (key: string): key is BuiltInKey => Object.hasOwn(BUILT_IN_FIELDS, key);

export type RecordedField = z.infer<typeof recordedField>;

export const snapshotOf = (fields: Template): RecordedField[] =>
  fields
    .filter(({ enabled }) => enabled)
    .map(({ key, label, required, partial }) => ({
      key,
      label,
      ...(required && { required }),
      ...(partial && { partial }),
    }));
