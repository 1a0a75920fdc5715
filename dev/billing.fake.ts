import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { instant } from '../src/core/formats/values';
import { planName, TRIAL_DAYS, type PlanName } from '../src/core/formats/wire/subscription';
import type { Billing } from '../src/core/ports/billing';
import type { Clock } from '../src/core/ports/clock';

const PROOF_MARK = 'fake-store';
const MONTHS: Record<PlanName, number> = { monthly: 1, yearly: 12 };

export type StoreAnswer = 'accept' | 'refuse' | 'cancel';

interface Purchase {
  purchaseId: string;
  plan: PlanName;
  paidThrough: Date;
}

interface FakeBilling extends Billing {
  answerWith(answer: StoreAnswer): void;
  /** Ends the trial and any purchase, as far as the store is concerned. */
  expire(): Promise<void>;
}

/** The buyer's account with the store. It holds the proof of their latest purchase, or an empty text. */
export interface StoreAccount {
  read(): Promise<string>;
  write(proof: string): Promise<void>;
}

export function newStoreAccount(): StoreAccount {
  let held = '';
  return { read: async () => held, write: async (proof) => void (held = proof) };
}

const proofOf = ({ purchaseId, plan, paidThrough }: Purchase) =>
  [PROOF_MARK, purchaseId, plan, paidThrough.toISOString()].join(' ');

/** The server's half of the fake store. */
export function verifyFakePurchase(proof: string): Purchase | undefined {
  const [mark, purchaseId, ...rest] = proof.split(' ');
  const plan = planName.safeParse(rest[0]).data;
  const paidThrough = instant.safeParse(rest[1]).data;
  if (mark !== PROOF_MARK || !purchaseId || !plan || !paidThrough) return undefined;
  return { purchaseId, plan, paidThrough: new Date(paidThrough) };
}

/** Phones that are given the same account see each other's purchases. */
export function createFakeBilling(clock: Pick<Clock, 'now'>, account = newStoreAccount()): FakeBilling {
  let trialEndsAt = addDays(clock.now(), TRIAL_DAYS);
  let answer: StoreAnswer = 'accept';

  async function currentProof() {
    const purchase = verifyFakePurchase(await account.read());
    return purchase && purchase.paidThrough > clock.now() ? proofOf(purchase) : undefined;
  }

  function declined() {
    if (answer === 'refuse')
      return { status: 'refused', reason: 'The payment method was declined.' } as const;
    return answer === 'cancel' ? ({ status: 'canceled' } as const) : undefined;
  }

  async function buy(plan: PlanName) {
    const proof = proofOf({
      purchaseId: Math.random().toString(36).slice(2),
      plan,
      paidThrough: addMonths(clock.now(), MONTHS[plan]),
    });
    await account.write(proof);
    return proof;
  }

  return {
    getPlans: async () => [
      { name: 'monthly', price: '$9.99' },
      { name: 'yearly', price: '$99.99' },
    ],
    purchase: async (plan) => declined() ?? { status: 'purchased', proof: await buy(plan) },
    async restore() {
      const proof = await currentProof();
      return declined() ?? (proof ? { status: 'purchased', proof } : { status: 'nothing_to_restore' });
    },
    async getStatus() {
      const proof = await currentProof();
      return proof
        ? { status: 'active', proof }
        : { status: trialEndsAt > clock.now() ? 'trial' : 'expired' };
    },
    answerWith(next) {
      answer = next;
    },
    async expire() {
      trialEndsAt = clock.now();
      await account.write('');
    },
  };
}
