import { LIMITS } from '../../limits';
import { isBuiltIn, type Template, type TemplateField } from '../../model/template';
import type { Parsed } from '../typing/parsed';
import { parseLine, sameness } from '../typing/text';

export type FieldScope = TemplateField['scope'];

export interface FieldChange {
  enabled?: boolean;
  required?: boolean;
  partial?: boolean;
  label?: string;
}

/** An entry without these would say nothing. */
export const isFixed = ({ key }: Pick<TemplateField, 'key'>): boolean =>
  key === 'signerName' || key === 'documentTitle';

export const hasRoomForField = (template: Template): boolean =>
  template.filter(({ key }) => !isBuiltIn(key)).length < LIMITS.customFields;

function changedField(field: TemplateField, change: FieldChange): TemplateField {
  if (isFixed(field)) return field;
  const { partial, ...changed } = { ...field, ...change };
  return { ...changed, required: changed.enabled && changed.required, ...(partial && { partial }) };
}

export const withFieldChanged = (template: Template, key: string, change: FieldChange): Template =>
  template.map((field) => (field.key === key ? changedField(field, change) : field));

/** The name of one of the notary's own fields, which must differ from those of the `others`. */
export function parseFieldName(typed: string, others: Template): Parsed<string> {
  const { value: name, error } = parseLine(typed);
  if (!name) return { error: error ?? 'Give the field a name.' };
  const twin = others.find(({ label }) => sameness(label) === sameness(name));
  return twin ? { error: `There is already a field named ${twin.label}.` } : { value: name };
}
