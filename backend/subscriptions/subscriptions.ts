import type { PlanName, Subscription } from '../../src/core/wire/subscription';
import { Refusal } from '../refusal';
import type { Services } from '../services';

export interface VerifiedPurchase {
  /** The same through every renewal. */
  purchaseId: string;
  plan: PlanName;
  paidThrough: Date;
}

type Verdict = VerifiedPurchase | undefined;

/** Gives nothing for a proof that the store does not vouch for, and throws when the store cannot be asked. */
export type PurchaseVerifier = (proof: string) => Verdict | Promise<Verdict>;

export function createSubscriptions({ store: { subscriptions }, verifyPurchase, now }: Services) {
  async function statusOf(notaryId: string): Promise<Subscription> {
    const { trialEndsAt, plan, paidThrough } = await subscriptions.of(notaryId);
    const unpaid = trialEndsAt > now() ? 'trial' : 'expired';
    return {
      status: paidThrough && paidThrough > now() ? 'active' : unpaid,
      trialEndsAt: trialEndsAt.toISOString(),
      plan,
      paidThrough: paidThrough?.toISOString() ?? null,
    };
  }

  return {
    statusOf,

    async claim(notaryId: string, proof: string): Promise<Subscription> {
      if (!verifyPurchase) {
        throw new Refusal(
          'no_store',
          'Subscriptions can’t be bought in the app yet. Contact support to subscribe.',
        );
      }
      const purchase = await verifyPurchase(proof);
      if (!purchase) throw new Refusal('purchase_refused', 'The store could not confirm this purchase.');
      if ((await subscriptions.claim(purchase.purchaseId, notaryId)) !== notaryId) {
        throw new Refusal('purchase_refused', 'This purchase belongs to another Sealbook account.');
      }
      await subscriptions.extend(notaryId, purchase.plan, purchase.paidThrough);
      return statusOf(notaryId);
    },
  };
}
