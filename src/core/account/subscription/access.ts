import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';

import { instant } from '../../formats/values';
import { subscription } from '../../formats/wire/subscription';
import type { DeviceValue } from '../../model/journal';

const WARNING_DAYS = 7;
/** A phone's clock that runs a little slow must not make a 30-day trial read as 31. */
const CLOCK_SLACK_MS = 600_000;

const knownSubscription = subscription.extend({
  /** By this phone's clock. */
  checkedAt: instant,
});

export type KnownSubscription = z.infer<typeof knownSubscription>;

/** The server's last answer, kept for offline use. */
export const KNOWN_SUBSCRIPTION: DeviceValue<KnownSubscription> = {
  name: 'subscription',
  schema: knownSubscription,
};

/** The proof of a purchase that the store took and the server has yet to count. */
export const PENDING_PURCHASE: DeviceValue<string> = { name: 'pending-purchase', schema: z.string() };

export interface Access extends Pick<KnownSubscription, 'status' | 'plan' | 'renews'> {
  /** Of the trial, or of the paid period once there has been one. */
  endsAt: string;
  daysLeft: number;
  endingSoon: boolean;
  everPaid: boolean;
}

export function accessOf(known: KnownSubscription, now: Date): Access {
  const endsAt = (known.status !== 'trial' && known.paidThrough) || known.trialEndsAt;
  const left = Date.parse(endsAt) - now.getTime();
  // A trial can run out offline, unless the server has contradicted this clock. A paid period may have renewed.
  const trialRanOut = known.status === 'trial' && left <= 0 && known.checkedAt < endsAt;
  const status = trialRanOut ? 'expired' : known.status;
  const daysLeft =
    status === 'expired' ? 0 : Math.max(1, Math.ceil((left - CLOCK_SLACK_MS) / millisecondsInDay));
  const continues = status === 'active' && known.renews;
  return {
    status,
    plan: known.plan,
    renews: known.renews,
    endsAt,
    daysLeft,
    endingSoon: status !== 'expired' && !continues && daysLeft <= WARNING_DAYS,
    everPaid: known.paidThrough !== null,
  };
}

export const needsPurchase = (access?: Access): boolean => access?.status !== 'active' || access.endingSoon;

/** A phone that has not heard from the server yet may record. */
export const mayRecord = (known: KnownSubscription | undefined, now: Date): boolean =>
  !known || accessOf(known, now).status !== 'expired';
