import type { PlanName } from '../../src/core/formats/wire/subscription';

export interface StoredSubscription {
  trialEndsAt: Date;
  plan: PlanName | null;
  paidThrough: Date | null;
  renews: boolean;
}

export interface SubscriptionStore {
  of(notaryId: string): Promise<StoredSubscription>;
  /** Does nothing when the subscription already runs longer. */
  extend(notaryId: string, plan: PlanName, paidThrough: Date, renews?: boolean): Promise<void>;
  /** A purchase belongs for good to the first notary who claims it. Resolves to that notary's id. */
  claim(purchaseId: string, notaryId: string): Promise<string>;
}
