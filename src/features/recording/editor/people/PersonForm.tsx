import { memo } from 'react';

import type { Role } from '@/core/model/draft';
import type { TemplateField } from '@/core/model/template';
import { fieldsFor, isIdField } from '@/core/rules/draft/fields';

import { useEditing } from '../editing';
import { Fields, ProblemBanner } from '../Field';
import { Identification } from './Identification';
import { PersonField } from './PersonField';
import { SignatureField } from './SignatureField';
import { usePerson } from './usePerson';

export const PersonForm = memo(function PersonForm({ id, role }: { id: string; role: Role }) {
  const { template } = useEditing();
  const idMethod = usePerson(id, (person) => person.idMethod) ?? 'id';

  // The way they were identified is asked just above the fields that depend on it.
  const firstIdField = fieldsFor(template, { role, idMethod: 'id' }).findIndex(isIdField);
  const fields = fieldsFor(template, { role, idMethod });
  const split = firstIdField < 0 ? fields.length : firstIdField;
  const inputFor = (field: TemplateField) => <PersonField key={field.key} id={id} field={field} />;

  return (
    <Fields>
      {fields.slice(0, split).map(inputFor)}
      <Identification id={id} role={role} idMethod={idMethod} />
      {fields.slice(split).map(inputFor)}
      <ProblemBanner spot={{ ownerId: id, key: 'documents' }} />
      <SignatureField id={id} />
    </Fields>
  );
});
