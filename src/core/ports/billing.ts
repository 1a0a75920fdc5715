export type PlanName = 'monthly' | 'yearly';

export interface Plan {
  name: PlanName;
  /** As the store words it, in the buyer's currency. */
  price: string;
}

/** `proof` is the store's evidence of a purchase, which only the server can judge. */
export type PurchaseOutcome =
  | { status: 'purchased'; proof: string }
  | { status: 'refused'; reason: string }
  | { status: 'canceled' | 'nothing_to_restore' };

export interface Billing {
  /** Empty while no store is connected. */
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanName): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  /** What the store believes, asked without a prompt. The server's status is the one that decides. */
  getStatus(): Promise<{ status: 'trial' | 'active' | 'expired'; proof?: string }>;
}
