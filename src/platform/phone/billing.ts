import type { Billing } from '../../core/ports/billing';

const refusal = async () => ({ status: 'refused', reason: 'No app store is connected.' }) as const;

/** Offers no plans, so the Paywall offers support instead. A store's adapter takes its place in the entry point. */
export const noStore: Billing = {
  getPlans: async () => [],
  purchase: refusal,
  restore: refusal,
  getStatus: async () => ({ status: 'expired' }),
};
