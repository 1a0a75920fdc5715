import { RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';

import { Refusal } from '../refusal';
import { quickHash } from './hashes';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** So many tries in so many seconds. */
interface RateLimit {
  points: number;
  duration: number;
}

/** A caller is a network address. */
export const RATE_LIMITS = {
  // A whole office can be one caller.
  signUpsByCaller: { points: 100, duration: HOUR },
  signInsByCaller: { points: 100, duration: 15 * MINUTE },
  // The tight limit is on the pair, so that one stranger cannot lock a notary out.
  guessesByCallerAtEmail: { points: 10, duration: 15 * MINUTE },
  guessesAtEmail: { points: 100, duration: HOUR },
  // Once that is spent, whoever had no part in spending it still gets a few.
  spareGuessesByCallerAtEmail: { points: 3, duration: DAY },
  spareGuessesAtEmail: { points: 1_000, duration: HOUR },
  guessesBySession: { points: 10, duration: 15 * MINUTE },
  resetsByCaller: { points: 30, duration: HOUR },
  // Shorter than a code lasts, so that whoever spends this has put working codes in the notary's mailbox.
  resetMailsToEmail: { points: 5, duration: 20 * MINUTE },
  addressMailsByAccount: { points: 5, duration: 20 * MINUTE },
  shortCodesByCallerAtEmail: { points: 10, duration: 15 * MINUTE },
  shortCodesAtEmail: { points: 30, duration: HOUR },
} satisfies Record<string, RateLimit>;

export type RateLimits = typeof RATE_LIMITS;

export type LimiterFactory = (
  options: RateLimit & { keyPrefix: string },
) => Pick<RateLimiterAbstract, 'consume' | 'delete'>;

function tooManyTries({ msBeforeNext }: RateLimiterRes): Refusal {
  const retryAfterSeconds = Math.ceil(msBeforeNext / 1000);
  const minutes = Math.ceil(retryAfterSeconds / MINUTE);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new Refusal('rate_limited', `Too many tries. Wait ${wait} and try again.`, { retryAfterSeconds });
}

export function createThrottle(limiterFor: LimiterFactory, limits: RateLimits, name: keyof RateLimits) {
  const limiter = limiterFor({ ...limits[name], keyPrefix: name });
  return {
    async count(subject: string): Promise<void> {
      await limiter.consume(quickHash(subject)).catch((outcome) => {
        throw outcome instanceof RateLimiterRes ? tooManyTries(outcome) : outcome;
      });
    },
    clear: (subject: string) => limiter.delete(quickHash(subject)),
  };
}
