import { peopleIn } from './parts';
import { changePerson } from './person-edits';
import type { Draft, Edit } from '../../model/draft';
import type { EntryLocation, Occasion } from '../../model/entry';
import { dayOf, signedOn } from '../../model/occasion';

/** When and where the act took place. Undefined until someone signs: it then takes place at Submit. */
export function performedOf(draft: Draft): Occasion | undefined {
  if (draft.late) return { ...draft.late, location: { status: 'unavailable' } };
  const firstOf = (people: Draft['people']) =>
    people
      .flatMap(({ signing = {} }) => signedOn(signing) ?? [])
      .sort((one, other) => one.at.localeCompare(other.at))[0];
  return firstOf(peopleIn(draft, 'signer')) ?? firstOf(draft.people);
}

export function dayOfAct(draft: Draft, today: string): string {
  const performed = performedOf(draft);
  return performed ? dayOf(performed) : today;
}

/** As long as a fix counts as fresh. */
const STILL_THERE_MS = 120_000;

/** Gives a fix to the signatures that lack one and were made just before it. An older one stays without. */
export const locateSignings =
  (location: EntryLocation, now: Date): Edit =>
  (draft) =>
    draft.people.reduce((result, { id, signing }) => {
      const where = signing?.signedWhere;
      const isRecent = signing && Math.abs(now.getTime() - Date.parse(signing.signedAt)) <= STILL_THERE_MS;
      if (!isRecent || where?.location.status !== 'unavailable' || location.status !== 'ok') return result;
      return changePerson(id, () => ({ signing: { ...signing, signedWhere: { ...where, location } } }))(
        result,
      );
    }, draft);
