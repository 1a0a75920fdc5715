import { secondsInDay } from 'date-fns/constants';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { Refusal } from './refusal';
import type { Services } from './services';

const GIGABYTE = 1_000_000_000;

/** An entry with a signature, a thumbprint and a photo takes about 0.4 MB. */
export const QUOTA = {
  trialBytes: 5 * GIGABYTE,
  /** For good, from the first subscription on. */
  subscriberBytes: 200 * GIGABYTE,
  /** What a journal may grow by each day, however full the account is. */
  dailyJournalBytes: 0.1 * GIGABYTE,
};

export type Quota = typeof QUOTA;

export async function refuseOverQuota({ store, quota }: Services, notaryId: string): Promise<void> {
  const stored = await store.storedBytes(notaryId);
  if (stored < quota.trialBytes) return;
  const limit = (await store.subscriptions.of(notaryId)).plan ? quota.subscriberBytes : quota.trialBytes;
  if (stored < limit) return;
  throw new Refusal(
    'over_quota',
    `Your account has used its ${limit / GIGABYTE} GB in the cloud. New work is safe on this phone. Contact support to sync it.`,
  );
}

/** The day's allowance keeps the quota out of a real entry's way, and spares nearly every sync a query. */
export function journalQuota(services: Services) {
  const today = new RateLimiterMemory({ points: services.quota.dailyJournalBytes, duration: secondsInDay });
  return async (notaryId: string, bytes: number): Promise<void> => {
    await today.consume(notaryId, bytes).catch(() => refuseOverQuota(services, notaryId));
  };
}
