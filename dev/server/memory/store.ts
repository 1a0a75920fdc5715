import { RateLimiterMemory } from 'rate-limiter-flexible';

import { memoryAccounts } from './accounts';
import { memoryItems } from './items';
import { memoryJournal } from './journal';
import { perNotary } from './per-notary';
import type { PublicKey } from '../../../backend/signing/store';
import type { Store } from '../../../backend/store';
import type { StoredSubscription } from '../../../backend/subscriptions/store';

export function memoryStore(): Store {
  const attachmentsOf = perNotary(() => new Map<string, Buffer>());
  const subscriptionOf = perNotary<StoredSubscription>(() => ({
    trialEndsAt: new Date(0),
    plan: null,
    paidThrough: null,
    renews: false,
  }));
  const journal = memoryJournal(attachmentsOf);
  const items = memoryItems(attachmentsOf);
  const buyers = new Map<string, string>();
  const signingKeys = new Map<string, PublicKey>();

  return {
    ...memoryAccounts((notaryId, trialEndsAt) => Object.assign(subscriptionOf(notaryId), { trialEndsAt })),
    ...journal,
    items,
    storedBytes: async (notaryId) => (await journal.storedBytes(notaryId)) + items.storedBytes(notaryId),

    subscriptions: {
      of: async (notaryId) => ({ ...subscriptionOf(notaryId) }),
      async extend(notaryId, plan, paidThrough, renews = false) {
        const subscription = subscriptionOf(notaryId);
        if (subscription.paidThrough && subscription.paidThrough > paidThrough) return;
        Object.assign(subscription, { plan, paidThrough, renews });
      },
      async claim(purchaseId, notaryId) {
        const buyer = buyers.get(purchaseId) ?? notaryId;
        buyers.set(purchaseId, buyer);
        return buyer;
      },
    },

    signingKeys: {
      add: async (key) => void signingKeys.set(key.keyId, key),
      all: async () => [...signingKeys.values()].reverse(),
      remove: async (keyId) => signingKeys.delete(keyId),
    },

    limiter: (options) => new RateLimiterMemory(options),
    unlessBusyElsewhere: (work) => work(),
    ping: async () => {},
  };
}
