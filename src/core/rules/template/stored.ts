import { id } from '../../formats/values';
import { groupBy } from '../../lists';
import type { Settings } from '../../model/settings';
import { isBuiltIn, type BuiltInKey, type Template, type TemplateField } from '../../model/template';
import { templateFor } from '../states/preset';

// A phone on release 1.0 shares the stored template. It would take a newer built-in field for one of the
// notary's own, and an own field on a document for its pages, so those are kept in an item beside it.

const IN_RELEASE_1: string[] = [
  'signerName',
  'address',
  'dob',
  'idType',
  'idNumber',
  'idIssuer',
  'idIssued',
  'idExpires',
  'idPhoto',
  'phone',
  'email',
  'thumbprint',
  'documentTitle',
  'documentDate',
  'pages',
  'place',
  'fees',
  'mileage',
  'stamps',
  'notes',
] satisfies BuiltInKey[];

const isAddition = ({ key, scope }: TemplateField) =>
  isBuiltIn(key) ? !IN_RELEASE_1.includes(key) : scope === 'document';

type StoredTemplate = Pick<Settings, 'template' | 'templateAdditions'>;

export const splitTemplate = (whole: Template): StoredTemplate => ({
  templateAdditions: whole.flatMap((field, at) =>
    isAddition(field) ? { ...field, after: whole[at - 1]?.key } : [],
  ),
  template: whole.filter((field) => !isAddition(field)),
});

/** A built-in field that was never stored joins it as the state's preset has it. */
export function wholeTemplate({ template, templateAdditions }: StoredTemplate, state: string): Template {
  // What a later release adds stays stored, and out of sight.
  const stored = templateAdditions.filter(({ key }) => isBuiltIn(key) || id.safeParse(key).success);
  const gained = splitTemplate(templateFor(state)).templateAdditions.filter(
    ({ key }) => !stored.some((field) => field.key === key),
  );
  const additions = [...stored, ...gained];
  const following = groupBy(additions, ({ after }) => after);

  const whole = new Map<string, TemplateField>();
  function place({ after: _, ...field }: (typeof additions)[number]) {
    if (whole.has(field.key)) return;
    whole.set(field.key, field);
    following.get(field.key)?.forEach(place);
  }
  [...(following.get(undefined) ?? []), ...template, ...additions].forEach(place);
  return [...whole.values()];
}
