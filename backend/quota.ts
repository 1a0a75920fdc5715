import { secondsInDay } from 'date-fns/constants';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import type { Session } from './accounts/store';
import { bodyBytes, type BodyReader } from './http/bodies';
import type { Answer, Method, Routes } from './http/routes';
import { Refusal } from './refusal';
import type { Services } from './services';

const GIGABYTE = 1_000_000_000;

/** An entry with a signature, a thumbprint and a photo takes about 0.4 MB. */
export const QUOTA = {
  trialBytes: 5 * GIGABYTE,
  /** For good, from the first subscription on. */
  subscriberBytes: 200 * GIGABYTE,
  /** What the journal may be sent each day however full the account is, and the items as much again. */
  dailyBytes: 0.1 * GIGABYTE,
};

export type Quota = typeof QUOTA;

async function refuseOverQuota({ store, quota }: Services, notaryId: string): Promise<void> {
  const stored = await store.storedBytes(notaryId);
  if (stored < quota.trialBytes) return;
  const limit = (await store.subscriptions.of(notaryId)).plan ? quota.subscriberBytes : quota.trialBytes;
  if (stored < limit) return;
  throw new Refusal(
    'over_quota',
    `Your account has used its ${limit / GIGABYTE} GB in the cloud. New work is safe on this phone. Contact support to sync it.`,
  );
}

/**
 * Adds routes that store what they are sent. They share a day's allowance, which keeps the quota out of a real
 * entry's way and spares nearly every sync a query.
 */
export function uploadRoutes({ forOwner }: Routes, services: Services) {
  const today = new RateLimiterMemory({ points: services.quota.dailyBytes, duration: secondsInDay });
  return (method: Method, path: string, answer: Answer<Session>, readBody: BodyReader): void => {
    const withinQuota: Answer<Session> = async (request, session) => {
      const { notaryId } = session;
      await today
        .consume(notaryId, bodyBytes(request, readBody))
        .catch(() => refuseOverQuota(services, notaryId));
      return answer(request, session);
    };
    forOwner(method, path, withinQuota, { readBody });
  };
}
