import * as z from 'zod';

import type { recordedField } from '../formats/records/format-2';
import { fieldText } from '../formats/values';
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
});

const RELEASE_1_FIELDS = 20;

/** As stored, and as long as a phone on release 1.0 accepts. A field's order is its place in the list. */
export const template = z.array(templateField).max(RELEASE_1_FIELDS + LIMITS.customFields);

/** The fields that are stored beside the template, each with the key of the one that it follows. */
export const templateAdditions = z.array(templateField.extend({ after: fieldText.optional() }));

export type TemplateField = z.infer<typeof templateField>;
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
