import { onlyRow, type Database } from './database';
import type { StoredSubscription, SubscriptionStore } from '../subscriptions/store';

export const postgresSubscriptions = ({ query }: Database): SubscriptionStore => ({
  of: (notaryId) =>
    query<StoredSubscription>(
      `SELECT trial_ends_at AS "trialEndsAt", plan, paid_through AS "paidThrough", renews
       FROM subscriptions WHERE notary_id = $1`,
      [notaryId],
    ).then(onlyRow),

  async extend(notaryId, plan, paidThrough, renews = false) {
    await query(
      `UPDATE subscriptions SET plan = $2, paid_through = $3, renews = $4
       WHERE notary_id = $1 AND (paid_through IS NULL OR paid_through <= $3)`,
      [notaryId, plan, paidThrough, renews],
    );
  },

  async claim(purchaseId, notaryId) {
    // The update changes nothing. It is there so that an earlier claim is returned too.
    const claims = await query<{ owner: string }>(
      `INSERT INTO purchases (id, notary_id) VALUES ($1, $2)
       ON CONFLICT (id) DO UPDATE SET notary_id = purchases.notary_id RETURNING notary_id AS owner`,
      [purchaseId, notaryId],
    );
    return onlyRow(claims).owner;
  },
});
