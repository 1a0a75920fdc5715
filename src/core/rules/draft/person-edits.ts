import { isBlankPerson, peopleIn } from './parts';
import { ExplainedError } from '../../errors';
import { LIMITS } from '../../limits';
import { keysOf } from '../../lists';
import type { DraftPerson, Edit, PersonTextKey, Role } from '../../model/draft';
import type { Person } from '../../model/entry';
import { toTypedDate } from '../typing/date';
import { sameness } from '../typing/text';

/** What an ID says, with ISO dates. */
export type IdDetails = Partial<Pick<Person, Exclude<PersonTextKey, 'phone' | 'email'> | 'idType'>> & {
  neverExpires?: boolean;
};

export const MOST_PEOPLE: Record<Role, number> = { signer: LIMITS.signers, witness: 2 };

export const newPerson = (id: string, role: Role): DraftPerson => ({
  id,
  role,
  source: 'manual',
  idMethod: 'id',
  typed: {},
  customValues: {},
});

/** Replaces everything that an ID can say, so that two IDs never mix. */
export function withId(person: DraftPerson, id: IdDetails): DraftPerson {
  const { firstName, middleName, lastName, street, city, region, postal, idNumber, idIssuer } = id;
  const texts = { firstName, middleName, lastName, street, city, region, postal, idNumber, idIssuer };
  const dates = { dob: id.dob, idIssued: id.idIssued, idExpires: id.idExpires };
  for (const key of keysOf(dates)) dates[key] &&= toTypedDate(dates[key]);
  const typed = { ...person.typed, ...texts, ...dates };
  return {
    ...person,
    idMethod: 'id',
    idType: id.idType,
    undated: id.neverExpires ? ['idExpires'] : undefined,
    typed,
  };
}

export const withScan = (person: DraftPerson, id: IdDetails, today: string): DraftPerson => ({
  ...withId(person, id),
  source: 'scan',
  copiedFrom: undefined,
  acceptedExpiry: id.idExpires && id.idExpires < today ? id.idExpires : undefined,
});

export const addPerson =
  (person: DraftPerson): Edit =>
  (draft) => {
    if (peopleIn(draft, person.role).length >= MOST_PEOPLE[person.role]) {
      throw new ExplainedError(
        `An entry holds up to ${LIMITS.signers} signers and ${MOST_PEOPLE.witness} witnesses.`,
      );
    }
    return { ...draft, people: [...draft.people, person] };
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

function isHolder(person: DraftPerson, scanned: DraftPerson): boolean {
  const same = (key: PersonTextKey) => sameness(person.typed[key]) === sameness(scanned.typed[key]);
  const fits = (key: PersonTextKey) => !person.typed[key] || same(key);
  if (!same('firstName') || !same('lastName') || !fits('idNumber') || !fits('dob')) return false;
  // Where no ID number is kept, the dates alone tell a father's card from his son's.
  return person.source === 'manual' || (same('middleName') && same('idIssued') && same('idExpires'));
}

/** Completes someone who was entered ahead or scanned before, or else an empty form, rather than adding another. */
export const addScanned =
  (blank: DraftPerson, id: IdDetails, today: string): Edit =>
  (draft) => {
    const scanned = withScan(blank, id, today);
    const people = peopleIn(draft, blank.role);
    const holder = people.find((person) => isHolder(person, scanned)) ?? people.find(isBlankPerson);
    return (holder ? changePerson(holder.id, () => withScan(holder, id, today)) : addPerson(scanned))(draft);
  };
