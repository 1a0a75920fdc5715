import type { DraftPerson } from '../../model/draft';
import { isBuiltIn, type BuiltInKey, type Template, type TemplateField } from '../../model/template';

const ID_FIELDS: string[] = [
  'idType',
  'idNumber',
  'idIssuer',
  'idIssued',
  'idExpires',
  'idPhoto',
] satisfies BuiltInKey[];

export const isIdField = ({ key }: TemplateField): boolean => ID_FIELDS.includes(key);

/** The field, if it is on. */
export const fieldOf = (template: Template, key: string): TemplateField | undefined =>
  template.find((field) => field.key === key && field.enabled);

export const fieldsIn = (template: Template, scope: TemplateField['scope']): TemplateField[] =>
  template.filter((field) => field.enabled && field.scope === scope);

/** What is asked of this person, in the notary's order. */
export const fieldsFor = (
  template: Template,
  { role, idMethod }: Pick<DraftPerson, 'role' | 'idMethod'>,
): TemplateField[] =>
  fieldsIn(template, 'signer').filter((field) => {
    if (isIdField(field)) return idMethod === 'id';
    return role === 'signer' || (isBuiltIn(field.key) && field.key !== 'thumbprint');
  });
