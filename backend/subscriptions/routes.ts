import { purchaseClaim } from '../../src/core/formats/wire/subscription';
import type { Routes } from '../http/routes';
import { parse } from '../refusal';
import type { Services } from '../services';
import { createSubscriptions } from './subscriptions';

export function addSubscriptionRoutes({ forOwner }: Routes, services: Services): void {
  const subscriptions = createSubscriptions(services);

  forOwner('get', '/subscription', (_request, { notaryId }) => subscriptions.statusOf(notaryId));
  forOwner('post', '/subscription/purchase', ({ body }, { notaryId }) =>
    subscriptions.claim(notaryId, parse(purchaseClaim, body).proof),
  );
}
