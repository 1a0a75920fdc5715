import type { Person } from '../entry/record';
import { keysOf } from '../entry/vocabulary';
import { ExplainedError } from '../errors';
import { LIMITS } from '../limits';
import { toTypedDate } from '../typing/date';
import type { DraftPerson, Edit, PersonTextKey } from './draft';
import { peopleIn } from './parts';
import { fitting } from './text';

type Role = DraftPerson['role'];

/** What an ID says, with ISO dates. */
export type IdDetails = Partial<Pick<Person, Exclude<PersonTextKey, 'phone' | 'email'> | 'idType'>>;

export const MOST_PEOPLE: Record<Role, number> = { signer: LIMITS.signers, witness: LIMITS.witnesses };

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
  return { ...person, idMethod: 'id', idType: id.idType, typed: { ...person.typed, ...texts, ...dates } };
}

/** Confirming a scan also accepts an ID that the scanner showed as expired. */
export const withScan = (person: DraftPerson, id: IdDetails, today: string): DraftPerson => ({
  ...withId(person, id),
  source: 'scan',
  acceptedExpiry: id.idExpires && id.idExpires < today ? id.idExpires : undefined,
});

export const addPerson =
  (person: DraftPerson): Edit =>
  (draft) => {
    if (peopleIn(draft, person.role).length >= MOST_PEOPLE[person.role]) {
      throw new ExplainedError(
        `An entry holds up to ${LIMITS.signers} signers and ${LIMITS.witnesses} witnesses.`,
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

export const typeForPerson = (id: string, key: PersonTextKey, text: string): Edit =>
  changePerson(id, ({ typed }) => ({ typed: { ...typed, [key]: fitting(text) } }));

export const removePerson =
  (id: string): Edit =>
  (draft) => ({ ...draft, people: draft.people.filter((person) => person.id !== id) });
