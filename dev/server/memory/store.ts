import { RateLimiterMemory } from 'rate-limiter-flexible';

import { memoryAccounts } from './accounts';
import { memoryJournal } from './journal';
import { perNotary } from './per-notary';
import type { PublicKey } from '../../../backend/signing/store';
import type { Store } from '../../../backend/store';
import type { StoredSubscription } from '../../../backend/subscriptions/store';
import type { StoredSettings } from '../../../src/core/formats/wire/settings';

export function memoryStore(): Store {
  const settingsOf = perNotary<StoredSettings>(() => ({}));
  const subscriptionOf = perNotary<StoredSubscription>(() => ({
    trialEndsAt: new Date(0),
    plan: null,
    paidThrough: null,
  }));
  const buyers = new Map<string, string>();
  const signingKeys = new Map<string, PublicKey>();

  return {
    ...memoryAccounts((notaryId, trialEndsAt) => Object.assign(subscriptionOf(notaryId), { trialEndsAt })),
    ...memoryJournal(),

    settings: {
      all: async (notaryId) => ({ ...settingsOf(notaryId) }),
      async advance(notaryId, name, setting) {
        const settings = settingsOf(notaryId);
        if ((settings[name]?.revision ?? 0) !== setting.revision - 1) return false;
        settings[name] = setting;
        return true;
      },
    },

    subscriptions: {
      of: async (notaryId) => ({ ...subscriptionOf(notaryId) }),
      async extend(notaryId, plan, paidThrough) {
        const subscription = subscriptionOf(notaryId);
        if (subscription.paidThrough && subscription.paidThrough > paidThrough) return;
        Object.assign(subscription, { plan, paidThrough });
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
