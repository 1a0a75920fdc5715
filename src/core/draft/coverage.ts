import type { Draft, DraftPerson } from './draft';
import { actNameOf, documentsOf, findPerson, nameOf, titleOf, vouchedFor } from './parts';
import { sameness } from './text';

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

function coveredBy(draft: Draft, person: DraftPerson): string[] {
  return [
    ...namedBy(draft, person).map((someone) => `${someone.id} ${nameOf(someone)}`),
    ...listShownTo(draft, person).map((line) => JSON.stringify(line)),
  ].map(sameness);
}

/** Those whose signature would stand for something that they did not see. Taking a line away adds nothing. */
export function signaturesOutdated(before: Draft, after: Draft): DraftPerson[] {
  return before.people.filter((person) => {
    const changed = findPerson(after, person.id);
    if (!person.signing || !changed?.signing) return false;
    const seen = new Set(coveredBy(before, person));
    return coveredBy(after, changed).some((line) => !seen.has(line));
  });
}

export function withoutOutdatedSignatures(before: Draft, after: Draft): Draft {
  const outdated = signaturesOutdated(before, after).map(({ id }) => id);
  if (outdated.length === 0) return after;
  const people = after.people.map((person) =>
    outdated.includes(person.id) ? { ...person, signing: undefined } : person,
  );
  return { ...after, people };
}
