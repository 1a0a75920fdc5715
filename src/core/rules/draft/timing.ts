import { millisecondsInDay } from 'date-fns/constants';

import { peopleIn } from './parts';
import { changePerson } from './person-edits';
import { ExplainedError } from '../../errors';
import type { Draft, Edit } from '../../model/draft';
import type { EntryLocation, Occasion } from '../../model/entry';
import { dayOf, signedOn, zoneAt } from '../../model/occasion';
import type { Clock } from '../../ports/clock';

/** A remote or electronic act that no signature on this phone gives a time. */
export const isUntimed = ({ mode = 'in_person', late, people }: Draft): boolean =>
  mode !== 'in_person' && !late && !people.some(({ signing }) => signing);

/** When and where the act took place. Undefined until someone signs: it then takes place at Submit. */
export function performedOf(draft: Draft): Occasion | undefined {
  const given = draft.late ?? (isUntimed(draft) && draft.session);
  if (given) return { ...given, location: { status: 'unavailable' } };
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

/** Gives the time of a late entry or of a remote session, or takes it away. */
export const tookPlace =
  (as: 'late' | 'session', time: Date | undefined, clock: Clock): Edit =>
  (draft) => {
    const ago = time ? clock.now().getTime() - time.getTime() : 0;
    if (ago < 0) throw new ExplainedError('That time has not come yet. Choose when the act took place.');
    if (as === 'session' && ago > millisecondsInDay) {
      throw new ExplainedError('That is more than a day ago. Turn on Late entry, and say why.');
    }
    return { ...draft, [as]: time && { at: time.toISOString(), ...zoneAt(clock, time) } };
  };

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
