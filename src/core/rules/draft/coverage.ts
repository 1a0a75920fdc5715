import {
  actNameOf,
  capacityInWords,
  documentsOf,
  findPerson,
  nameOf,
  partiesSigning,
  servedBy,
  titleOf,
} from './parts';
import { changePerson } from './person-edits';
import { distinct } from '../../lists';
import type { Draft, DraftDocument, DraftPerson, Edit, Signing } from '../../model/draft';
import { zoneAt } from '../../model/occasion';
import { standsIn } from '../../model/parts';
import type { Clock } from '../../ports/clock';
import { sameness } from '../typing/text';

/** The documents above the signature pad. Someone who signs for a signer sees that signer's. */
export function documentsShownTo(draft: Draft, person: DraftPerson): DraftDocument[] {
  if (!standsIn(person.role)) return documentsOf(draft, person);
  return distinct(servedBy(draft, person).flatMap((signer) => documentsOf(draft, signer)));
}

/** For whom that document is signed, in words. Undefined stands for the signer themselves. */
export const capacitiesShownTo = (draft: Draft, person: DraftPerson, document: DraftDocument) =>
  distinct(
    (standsIn(person.role) ? servedBy(draft, person) : [person])
      .flatMap((signer) => partiesSigning(document, signer))
      .map(({ capacity }) => capacity && capacityInWords(capacity)),
  );

/** A signature says who gave it, and for whom they were there. */
export const namedBy = (draft: Draft, person: DraftPerson): DraftPerson[] => [
  person,
  ...servedBy(draft, person),
];

const nameLine = (person: DraftPerson) => sameness(`${person.id} ${nameOf(person)}`);

// Stored drafts hold these lines, so their form cannot change.
export const coveredBy = (draft: Draft, person: DraftPerson): string[] => [
  ...namedBy(draft, person).map(nameLine),
  ...documentsShownTo(draft, person).flatMap((document) =>
    capacitiesShownTo(draft, person, document).map((capacity) =>
      sameness(
        JSON.stringify({
          id: document.id,
          title: titleOf(document),
          actName: actNameOf(draft, document),
          capacity,
        }),
      ),
    ),
  ),
];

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

/** For an edit that gives the same person's name in another form. Their entry then keeps both. */
export function keepingSignatures(draft: Draft, personId: string, rename: Edit): Draft {
  const renamed = rename(draft);
  const [before, after] = [findPerson(draft, personId), findPerson(renamed, personId)];
  if (!before || !after) return renamed;
  const people = renamed.people.map((person) => {
    const { seen, signing } = person;
    if (!signing || !seen?.includes(nameLine(before)) || seen.includes(nameLine(after))) return person;
    const signedAs = person === after ? (signing.signedAs ?? nameOf(before)) : signing.signedAs;
    return { ...person, seen: [...seen, nameLine(after)], signing: { ...signing, signedAs } };
  });
  return { ...renamed, people };
}

/** Those whose signature would stand for something that they did not see. Taking a line away adds nothing. */
export const signaturesOutdated = (draft: Draft): DraftPerson[] =>
  draft.people.filter((person) => {
    if (!person.signing) return false;
    // Nobody signs this phone from afar, and a paper line says for itself what it covers.
    if (draft.mode === 'remote') return true;
    if (person.signing.signedOnPaper) return !draft.late;
    const seen = new Set(person.seen);
    return coveredBy(draft, person).some((line) => !seen.has(line));
  });

export const withoutOutdatedSignatures: Edit = (draft) =>
  signaturesOutdated(draft).reduce(
    (result, { id }) => changePerson(id, () => ({ signing: undefined, seen: undefined }))(result),
    draft,
  );
