import { capacitiesShownTo, documentsShownTo, namedBy } from './coverage';
import { fieldsFor, personSituation } from './fields';
import { actNameOf, actTypeOf, documentsOf, isAllDeclined, kindOf, titleOf } from './parts';
import { ENTRY, isAt, type Problem, type Spot } from './problems';
import { capacitySlot } from './slots';
import type { Draft, DraftDocument, DraftPerson } from '../../model/draft';
import type { Template } from '../../model/template';
import { knownKind } from '../packages';
import { rulesOf, stateWantsThumbprint } from '../states';

/** The problems that could not be put right later without a new signature. */
export function problemsBeforeSigning(
  draft: Draft,
  person: DraftPerson | undefined,
  problems: Problem[],
): Problem[] {
  const spots: Spot[] = ['actTypeOther', 'signer', 'documents'].map((key) => ({ ownerId: ENTRY, key }));
  if (person) {
    spots.push(
      ...['person', 'forIds', 'documents'].map((key) => ({ ownerId: person.id, key })),
      ...namedBy(draft, person).map(({ id }) => ({ ownerId: id, key: 'lastName' })),
      ...documentsShownTo(draft, person).map(({ id }) => ({ ownerId: id, key: 'title' })),
      ...namedBy(draft, person).flatMap(({ id, capacities = [] }) =>
        capacities.flatMap((one) => [
          capacitySlot(id, one.id, 'capacity'),
          capacitySlot(id, one.id, 'principal'),
        ]),
      ),
    );
  }
  return problems.filter((problem) => spots.some((spot) => isAt(spot, problem)));
}

/** The documents as a signer sees them above the signature pad. */
export const listShownTo = (draft: Draft, person: DraftPerson) =>
  documentsShownTo(draft, person).map((document) => {
    const capacities = capacitiesShownTo(draft, person, document);
    return {
      title: titleOf(document),
      actName: actNameOf(draft, document),
      actType: actTypeOf(draft, document),
      capacities: capacities.filter((capacity) => capacity !== undefined),
      alsoForSelf: capacities.length > 1 && capacities.includes(undefined),
    };
  });

export function thumbprintAskedOf(draft: Draft, person: DraftPerson, template: Template, state: string) {
  const field = fieldsFor(template, 'signer', personSituation(draft, person)).find(
    ({ key }) => key === 'thumbprint',
  );
  if (!field) return 'off';
  const documents = documentsOf(draft, person).map((document) => ({
    title: titleOf(document),
    kind: kindOf(document),
  }));
  return field.required || stateWantsThumbprint(state, documents) ? 'required' : 'optional';
}

/** The documents that may need a thumbprint, for all that their titles tell. */
export const ofUnknownKind = (draft: Draft, state: string): DraftDocument[] =>
  rulesOf(state)?.needsThumbprint && draft.mode !== 'remote'
    ? draft.documents.filter(
        (one) => !one.kind && !one.oral && !isAllDeclined(draft, one) && !knownKind(titleOf(one)),
      )
    : [];
