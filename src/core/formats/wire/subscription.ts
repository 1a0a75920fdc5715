import * as z from 'zod';

import { instant } from '../values';
import { WITHOUT_NUL } from './common';

export const TRIAL_DAYS = 30;

export const planName = z.enum(['monthly', 'yearly']);

/** `GET /subscription`. */
export const subscription = z.object({
  status: z.enum(['trial', 'active', 'expired']),
  trialEndsAt: instant,
  plan: planName.nullable(),
  paidThrough: instant.nullable(),
  /** A store will charge again, so the end of the paid period needs no warning and no new purchase. */
  renews: z.boolean().optional(),
  /** Lets a phone tell that its clock is wrong. */
  serverTime: instant.optional(),
});

/** `POST /subscription/purchase` → `subscription`. The server's verifier judges the store's proof. */
export const purchaseClaim = z.object({ proof: z.string().min(1).max(100_000).regex(WITHOUT_NUL) });

export type PlanName = z.infer<typeof planName>;
export type Subscription = z.infer<typeof subscription>;
