import * as z from 'zod';

import type { recordedField } from '../formats/records/format-2';
import { fieldText, id } from '../formats/values';
import { LIMITS } from '../limits';
import { keysOf } from '../lists';
import type { BuiltInKey, FieldKey } from './fields/keys';
import { FIELDS } from './fields/table';

export type { BuiltInKey };

export const isBuiltIn = (key: string): key is BuiltInKey =>
  Object.hasOwn(FIELDS, key) && 'starts' in FIELDS[key as FieldKey];

/** In default order, each as it starts before a state's preset. */
export const BUILT_IN_FIELDS = Object.fromEntries(
  Object.entries(FIELDS).filter(([key]) => isBuiltIn(key)),
) as Pick<typeof FIELDS, BuiltInKey>;

export const templateField = z.object({
  /** A built-in key, or a random id for a field of the notary's own. */
  key: fieldText,
  label: fieldText,
  scope: z.enum(['signer', 'document', 'entry']),
  enabled: z.boolean(),
  required: z.boolean(),
  /** Keep only the last four characters of an ID number, or the city and state of an address. */
  partial: z.literal(true).optional(),
  /** The notary was told that the state bars it, and chose to record it. */
  overruled: z.literal(true).optional(),
});

const RELEASE_1_FIELDS = 20;

/** As shared with a phone on release 1.0, and as long as that accepts. A field's order is its place in the list. */
export const template = z.array(templateField).max(RELEASE_1_FIELDS + LIMITS.customFields);

const fieldDifference = templateField.extend({ partial: z.boolean() }).partial().required({ key: true });

/** By state. A field that a later release adds stays stored, and out of sight. */
export const templates = z.record(
  z.string(),
  z
    .array(fieldDifference)
    .transform((fields) => fields.filter(({ key }) => isBuiltIn(key) || id.safeParse(key).success)),
);

export type TemplateField = z.infer<typeof templateField>;
export type FieldDifference = z.infer<typeof fieldDifference>;
export type Template = TemplateField[];

export const DEFAULT_TEMPLATE: Template = keysOf(BUILT_IN_FIELDS).map((key) => {
  const { label, scope, starts } = BUILT_IN_FIELDS[key];
  return { key, label, scope, enabled: starts !== 'off', required: starts === 'required' };
});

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
