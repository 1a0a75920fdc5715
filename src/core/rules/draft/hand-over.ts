import type { Template } from '../../model/template';
import { stateWantsThumbprint } from '../states';
import { namedBy } from './coverage';
import { fieldOf, fieldsFor } from './fields';
import { documentsOf, kindOf, titleOf } from './parts';
import { ENTRY, isAt, type Problem, type Spot } from './problems';
import type { Draft, DraftPerson } from '../../model/draft';

/** The problems that could not be put right later without a new signature. */
export function problemsBeforeSigning(
  draft: Draft,
  person: DraftPerson | undefined,
  problems: Problem[],
): Problem[] {
  const spots: Spot[] = ['actTypeOther', 'signer', 'documents'].map((key) => ({ ownerId: ENTRY, key }));
  if (person?.role === 'witness') spots.push({ ownerId: ENTRY, key: 'witness' });
  if (person) {
    spots.push(
      { ownerId: person.id, key: 'documents' },
      ...namedBy(draft, person).map(({ id }) => ({ ownerId: id, key: 'lastName' })),
      ...documentsOf(draft, person).map(({ id }) => ({ ownerId: id, key: 'title' })),
    );
  }
  return problems.filter((problem) => spots.some((spot) => isAt(spot, problem)));
}

const thumbprintField = (person: DraftPerson, template: Template) =>
  fieldOf(fieldsFor(template, person), 'thumbprint');

/** A print can follow a signature, which then stands. */
export const mayAddThumbprint = (person: DraftPerson, template: Template): boolean =>
  !!person.signing && !person.thumbprint && !!thumbprintField(person, template);

export function thumbprintAskedOf(draft: Draft, person: DraftPerson, template: Template, state: string) {
  const field = thumbprintField(person, template);
  if (!field) return 'off';
  const documents = documentsOf(draft, person).map((document) => ({
    title: titleOf(document),
    kind: kindOf(document),
  }));
  return field.required || stateWantsThumbprint(state, documents) ? 'required' : 'optional';
}
