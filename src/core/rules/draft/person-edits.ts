import { changeDocuments } from './document-edits';
import {
  documentsBroughtBy,
  findPerson,
  identifies,
  othersIn,
  partiesSigning,
  partiesOf,
  peopleIn,
} from './parts';
import { ExplainedError } from '../../errors';
import { LIMITS } from '../../limits';
import { distinct } from '../../lists';
import type { Draft, DraftPerson, Edit } from '../../model/draft';
import type { Role } from '../../model/vocabulary';

const MOST_CREDIBLE_WITNESSES = 2;

export const newPerson = (id: string, role: Role): DraftPerson => ({
  id,
  role,
  source: 'manual',
  idMethod: role === 'signer' || identifies(role) ? 'id' : 'none',
  typed: {},
  customValues: {},
});

export function hasRoomFor(draft: Draft, role: Role): boolean {
  if (role === 'signer') return peopleIn(draft, role).length < LIMITS.signers;
  if (role === 'witness' && peopleIn(draft, role).length >= MOST_CREDIBLE_WITNESSES) return false;
  return othersIn(draft).length < LIMITS.witnesses;
}

export const addPerson =
  (person: DraftPerson): Edit =>
  (draft) => {
    if (!hasRoomFor(draft, person.role)) {
      throw new ExplainedError(
        `An entry holds up to ${LIMITS.signers} signers and ${LIMITS.witnesses} other people, with no more than ${MOST_CREDIBLE_WITNESSES} credible witnesses.`,
      );
    }
    // An interpreter for one signer is not there for the next to be added, and among several it must be said.
    const signerIds = peopleIn(draft, 'signer').map(({ id }) => id);
    const chosen = person.role !== 'signer' && !identifies(person.role);
    const added = chosen ? { ...person, forIds: signerIds.length === 1 ? signerIds : [] } : person;
    return { ...draft, people: [...draft.people, added] };
  };

export const changePerson =
  (id: string, changes: (person: DraftPerson) => Partial<DraftPerson>): Edit =>
  (draft) => ({
    ...draft,
    people: draft.people.map((person) => (person.id === id ? { ...person, ...changes(person) } : person)),
  });

export const removePerson =
  (id: string): Edit =>
  (draft) => ({ ...draft, people: draft.people.filter((person) => person.id !== id) });

/** Changes for whom a signer signs. A document that was not theirs, or was refused them, stays so. */
export const changeCapacities =
  (id: string, changes: (person: DraftPerson) => Pick<DraftPerson, 'capacities' | 'alsoForSelf'>): Edit =>
  (draft) => {
    const before = findPerson(draft, id);
    if (!before) return draft;
    const theirs = documentsBroughtBy(draft, before);
    const partyIds = partiesOf({ ...before, ...changes(before) }).map((party) => party.id);
    const carryOver = changeDocuments((document) => {
      const { excludedSignerIds, declinedFor = [] } = document;
      if (!theirs.includes(document))
        return { excludedSignerIds: distinct([...excludedSignerIds, ...partyIds]) };
      const refused = declinedFor.length > 0 && partiesSigning(document, before).length === 0;
      return refused ? { declinedFor: distinct([...declinedFor, ...partyIds]) } : {};
    });
    return carryOver(changePerson(id, changes)(draft));
  };

export const addCapacity = (personId: string, id: string): Edit =>
  changeCapacities(personId, ({ capacities = [] }) => ({ capacities: [...capacities, { id, typed: {} }] }));

export const removeCapacity = (personId: string, id: string): Edit =>
  changeCapacities(personId, ({ capacities = [] }) => ({
    capacities: capacities.filter((one) => one.id !== id),
  }));
