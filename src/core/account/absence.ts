import { millisecondsInMinute } from 'date-fns/constants';

export const LOCK_AFTER_MINUTES = 2;

const LOCK_AFTER_MS = LOCK_AFTER_MINUTES * millisecondsInMinute;
/** The network corrects a phone's clock by less than this. */
const CLOCK_SLACK_MS = 2_000;

/** Milliseconds on two clocks: one that anyone can set, and one that nobody can but that may stop in sleep. */
export interface Moment {
  wall: number;
  steady: number;
}

export function callsForLock(left: Moment, returned: Moment): boolean {
  const byWall = returned.wall - left.wall;
  const bySteady = returned.steady - left.steady;
  const setBack = byWall < bySteady - CLOCK_SLACK_MS;
  return setBack || Math.max(byWall, bySteady) >= LOCK_AFTER_MS;
}
