import { millisecondsInHour, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { nameOf } from './parts';
import { isUntimed } from './timing';
import type { Warning } from './warnings';
import { formatMomentOn } from '../../model/display';
import type { Draft } from '../../model/draft';
import type { Clock } from '../../ports/clock';

/** Clocks drift, and a reply takes time to arrive. */
const SLACK_MS = 10 * millisecondsInMinute;

/** What the phone's clock can be held against, with no signal. */
export interface OtherClocks {
  /** The server's time in its last reply, and this phone's as that arrived. */
  lastReply?: { serverTime?: string; checkedAt: string };
  lastEntry?: { seq: number; submittedAt: string };
}

function disagreementOf(clock: Clock, { lastReply, lastEntry }: OtherClocks): string | undefined {
  const isAhead = (at: string) => Date.parse(at) - clock.now().getTime() > SLACK_MS;
  if (lastReply?.serverTime) {
    const { serverTime, checkedAt } = lastReply;
    if (isAhead(serverTime))
      return `By Sealbook’s clock, it is already past ${formatMomentOn(clock, serverTime)}.`;
    // A clock that has been set back since may be right by now.
    if (Date.parse(checkedAt) - Date.parse(serverTime) > SLACK_MS && !isAhead(checkedAt)) {
      return `It was ${formatDistanceStrict(checkedAt, serverTime)} ahead of Sealbook’s clock when they were last compared.`;
    }
    if (Date.parse(serverTime) - Date.parse(checkedAt) > SLACK_MS) {
      return `It was ${formatDistanceStrict(checkedAt, serverTime)} behind Sealbook’s clock when they were last compared.`;
    }
  }
  if (!lastEntry || !isAhead(lastEntry.submittedAt)) return undefined;
  return `Entry ${lastEntry.seq} was recorded later than that, on ${formatMomentOn(clock, lastEntry.submittedAt)}.`;
}

/** Asked before a signature as well as before Submit, since each takes its time from the clock. */
export function warningsAboutClock(clock: Clock, others: OtherClocks): Warning[] {
  const disagreement = disagreementOf(clock, others);
  if (!disagreement) return [];
  const says = `This phone says it is ${formatMomentOn(clock, clock.now().toISOString())}.`;
  const advice = 'If it is wrong, set it in the phone’s settings first: an entry keeps its time for good.';
  return [
    { title: 'Is this phone’s clock right?', message: `${says} ${disagreement} ${advice}`, about: 'clock' },
  ];
}

/** A signature may have been taken while the clock was wrong. */
export const warningsAboutSigningTimes = (draft: Draft, clock: Clock): Warning[] =>
  draft.people.flatMap((person) => {
    if (!person.signing || draft.late) return [];
    const { signedAt } = person.signing;
    const age = clock.now().getTime() - Date.parse(signedAt);
    if (age >= -SLACK_MS && age <= millisecondsInWeek) return [];
    const message = `${nameOf(person)} signed on ${formatMomentOn(clock, signedAt)}, and the entry will say so. If the clock was wrong then, have them sign again, or give the real time under When and how.`;
    return { title: 'Is this when they signed?', message };
  });

/** An act with no time of its own is dated by Submit, which is safe only for a draft that was just begun. */
export function warningsAboutSessionTime(draft: Draft, clock: Clock, begunAt?: Date): Warning[] {
  const now = clock.now();
  const justBegun = begunAt && now.getTime() - begunAt.getTime() < millisecondsInHour;
  if (justBegun || draft.session || !isUntimed(draft)) return [];
  const message = `The entry will say ${formatMomentOn(clock, now.toISOString())}. If it was earlier, give the time under When and how.`;
  return [{ title: 'Did this take place just now?', message, about: 'session', yes: 'Yes, just now' }];
}
