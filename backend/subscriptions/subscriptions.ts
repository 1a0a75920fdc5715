import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';

import type { PlanName, Subscription } from '../../src/core/formats/wire/subscription';
import { Refusal } from '../refusal';
import type { Services } from '../services';

interface VerifiedPurchase {
  /** The same through every renewal. */
  purchaseId: string;
  plan: PlanName;
  paidThrough: Date;
}

type Verdict = VerifiedPurchase | undefined;

/** Gives nothing for a proof that the store does not vouch for, and throws when the store cannot be asked. */
export type PurchaseVerifier = (proof: string) => Verdict | Promise<Verdict>;

const PLAN_MONTHS: Record<PlanName, number> = { monthly: 1, yearly: 12 };

export function createSubscriptions(services: Pick<Services, 'store' | 'verifyPurchase' | 'now'>) {
  const { verifyPurchase, now } = services;
  const { subscriptions } = services.store;

  async function statusOf(notaryId: string): Promise<Subscription> {
    const { trialEndsAt, plan, paidThrough, renews } = await subscriptions.of(notaryId);
    const unpaid = trialEndsAt > now() ? 'trial' : 'expired';
    return {
      status: paidThrough && paidThrough > now() ? 'active' : unpaid,
      serverTime: now().toISOString(),
      trialEndsAt: trialEndsAt.toISOString(),
      plan,
      paidThrough: paidThrough?.toISOString() ?? null,
      renews,
    };
  }

  return {
    statusOf,

    /** Starts where the trial or the paid time ends, so that the notary loses no day of either. */
    async grant(notaryId: string, plan: PlanName, periods: number): Promise<Subscription> {
      const { trialEndsAt, paidThrough } = await subscriptions.of(notaryId);
      const start = max([now(), trialEndsAt, paidThrough ?? 0]);
      await subscriptions.extend(notaryId, plan, addMonths(start, periods * PLAN_MONTHS[plan]));
      return statusOf(notaryId);
    },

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
      await subscriptions.extend(notaryId, purchase.plan, purchase.paidThrough, true);
      return statusOf(notaryId);
    },
  };
}
