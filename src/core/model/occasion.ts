import { formatMoment, localDateOf } from './display';
import type { EntryRecord, Occasion, Person } from './entry';
import { standInFor } from './parts';
import type { Clock } from '../ports/clock';

type Stamped = Pick<EntryRecord, 'submittedAt' | 'utcOffsetMinutes' | 'timeZone' | 'location' | 'performed'>;

export const zoneAt = (clock: Clock, at: Date): Pick<Occasion, 'utcOffsetMinutes' | 'timeZone'> => ({
  utcOffsetMinutes: clock.utcOffsetMinutes(at),
  timeZone: clock.timeZone(),
});

export const dayOf = ({ at, utcOffsetMinutes }: Occasion): string => localDateOf(at, utcOffsetMinutes);

/** "Jan 7, 2027, 3:05 PM PST". With `at`, another moment in the same zone. */
export const formatOccasion = (
  { utcOffsetMinutes, timeZone, ...occasion }: Occasion,
  at = occasion.at,
): string => formatMoment(at, utcOffsetMinutes, timeZone);

/** When and where Submit was tapped. */
export const recordedOn = ({ submittedAt, utcOffsetMinutes, timeZone, location }: Stamped): Occasion => ({
  at: submittedAt,
  utcOffsetMinutes,
  timeZone,
  location,
});

export const signedOn = ({ signedAt, signedWhere }: Partial<Person>): Occasion | undefined =>
  signedAt && signedWhere ? { at: signedAt, ...signedWhere } : undefined;

/**
 * When and where the act took place: the entry's, or that of one person's lines. Format 1 knew only Submit,
 * and a late entry has the time that the notary gave.
 */
export function occasionOf(
  record: Stamped & Pick<EntryRecord, 'lateReason' | 'witnesses'>,
  person?: Person,
): Occasion {
  const own =
    person && !record.lateReason
      ? (signedOn(person) ?? signedOn(standInFor(person, record) ?? {}))
      : undefined;
  return own ?? record.performed ?? recordedOn(record);
}

export const placeOf = (record: Pick<EntryRecord, 'place'>, person: Person): string | undefined =>
  person.signedPlace ?? record.place;

export const hadExpiredId = ({ idExpired, idExpires }: Person, day: string): boolean =>
  idExpires ? idExpires < day : !!idExpired;
