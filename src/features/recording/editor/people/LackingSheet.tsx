import { useEffect } from 'react';

import type { Draft, DraftPerson } from '@/core/model/draft';
import type { Template } from '@/core/model/template';
import { fieldsFor, personSituation } from '@/core/rules/draft/fields';
import { ListGroup } from '@/design';

import { useEditing } from '../editing';
import { EditorSheet } from '../EditorSheet';
import { PersonInput } from './PersonInput';

/** The template's fields that a machine-readable zone does not hold, and nobody has typed. The ID's come first. */
export function fieldsLacking(draft: Draft, person: DraftPerson, template: Template) {
  const { idType, typed } = person;
  const fields = fieldsFor(template, 'signer', personSituation(draft, person));
  return Object.entries({ idType, idIssued: typed.idIssued, address: typed.city }).flatMap(([key, value]) =>
    fields.filter((field) => field.key === key && !value),
  );
}

export interface Lacking {
  id: string;
  fields: ReturnType<typeof fieldsLacking>;
}

export function LackingSheet({ onClose, ...lacking }: Lacking & { onClose(): void }) {
  return (
    <EditorSheet title="Add what the scan lacks" onClose={onClose}>
      <LackingRows {...lacking} />
    </EditorSheet>
  );
}

function LackingRows({ id, fields }: Lacking) {
  const { inputOwners } = useEditing();
  useEffect(() => [...inputOwners].find(([, owner]) => owner === id)?.[0].focus(), [inputOwners, id]);
  return fields.map(({ key, inputs }) => (
    <ListGroup key={key}>
      {inputs.map((input) => (
        <PersonInput key={input.key} id={id} input={input} />
      ))}
    </ListGroup>
  ));
}
