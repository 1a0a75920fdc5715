import {
  isBuiltIn,
  templateField,
  type BuiltInKey,
  type FieldDifference,
  type Template,
  type TemplateField,
} from '../../model/template';
import { templateFor } from '../states/preset';

// A state's template is stored as its order, and how each field differs from the preset. The leading state's also
// lies over the template that is shared with release 1.0, so that what such a phone saves there still counts.

const IN_RELEASE_1: string[] = [
  ...(['signerName', 'address', 'dob', 'phone', 'email', 'thumbprint'] as const),
  ...(['idType', 'idNumber', 'idIssuer', 'idIssued', 'idExpires', 'idPhoto'] as const),
  ...(['documentTitle', 'documentDate', 'pages', 'place', 'fees', 'mileage', 'stamps', 'notes'] as const),
] satisfies BuiltInKey[];

/** Release 1.0 would take a newer built-in field for an own one, and an own field on a document for its pages. */
export const sharedPartOf = (whole: Template): Template =>
  whole
    .filter(({ key, scope }) => (isBuiltIn(key) ? IN_RELEASE_1.includes(key) : scope !== 'document'))
    .map(({ overruled: _, ...field }) => field);

const byKey = <Field extends FieldDifference>(fields: Field[]) =>
  new Map(fields.map((field) => [field.key, field]));

export function differencesOf(whole: Template, state: string, shared: Template = []): FieldDifference[] {
  const base = byKey([...templateFor(state), ...shared]);
  return whole.map((field) => {
    const usual: Record<string, unknown> = { partial: false, ...base.get(field.key) };
    const differing = Object.entries({ partial: false, ...field }).filter(
      ([name, value]) => value !== usual[name],
    );
    return { key: field.key, ...Object.fromEntries(differing) };
  });
}

/** Adds each key that is missing after the one that it follows among the `fields`. */
function interleaved(keys: string[], fields: FieldDifference[]): string[] {
  const all = [...keys];
  let next = 0;
  for (const { key } of fields) {
    if (!all.includes(key)) all.splice(next, 0, key);
    next = all.indexOf(key) + 1;
  }
  return all;
}

export function wholeTemplate(
  state: string,
  differences: FieldDifference[] = [],
  shared: Template = [],
): Template {
  const preset = templateFor(state);
  const [base, changed] = [byKey([...preset, ...shared]), byKey(differences)];
  return [shared, differences, preset].reduce(interleaved, []).flatMap((key): TemplateField | [] => {
    const { partial, ...field } = { ...base.get(key), ...changed.get(key) };
    // Only its key is left of an own field that release 1.0 has removed.
    return templateField.safeParse({ ...field, ...(partial && { partial }) }).data ?? [];
  });
}
