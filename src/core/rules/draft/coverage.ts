import { actNameOf, documentsOf, nameOf, titleOf, vouchedFor } from './parts';
import { changePerson } from './person-edits';
import type { Draft, DraftPerson, Edit, Signing } from '../../model/draft';
import { zoneAt } from '../../model/occasion';
import type { Clock } from '../../ports/clock';
import { sameness } from '../typing/text';

/** The documents as a signer sees them above the signature pad. */
export const listShownTo = (draft: Draft, person: DraftPerson) =>
  documentsOf(draft, person).map((document) => ({
    id: document.id,
    title: titleOf(document),
    actName: actNameOf(draft, document),
  }));

/** A signature says who gave it, and a witness's also whom they identify. */
export const namedBy = (draft: Draft, person: DraftPerson): DraftPerson[] =>
  person.role === 'witness' ? [person, ...vouchedFor(draft)] : [person];

export function coveredBy(draft: Draft, person: DraftPerson): string[] {
  return [
    ...namedBy(draft, person).map((someone) => `${someone.id} ${nameOf(someone)}`),
    ...listShownTo(draft, person).map((line) => JSON.stringify(line)),
  ].map(sameness);
}

/** The editor adds the location once it has one. */
export function signedNow(clock: Clock): Pick<Signing, 'signedAt' | 'signedWhere'> {
  const now = clock.now();
  return {
    signedAt: now.toISOString(),
    signedWhere: { ...zoneAt(clock, now), location: { status: 'unavailable' } },
  };
}

export const addSigning =
  (personId: string, signing: Signing): Edit =>
  (draft) =>
    changePerson(personId, (person) => ({ signing, seen: coveredBy(draft, person) }))(draft);

/** Those whose signature would stand for something that they did not see. Taking a line away adds nothing. */
export const signaturesOutdated = (draft: Draft): DraftPerson[] =>
  draft.people.filter((person) => {
    const seen = new Set(person.seen);
    return person.signing && coveredBy(draft, person).some((line) => !seen.has(line));
  });

export const withoutOutdatedSignatures: Edit = (draft) =>
  signaturesOutdated(draft).reduce(
    (result, { id }) => changePerson(id, () => ({ signing: undefined, seen: undefined }))(result),
    draft,
  );
