import express, { type Router } from 'express';
import * as z from 'zod';

import type { Database } from '../../backend/postgres/database';
import { email } from '../../src/core/formats/wire/accounts';

const trialChange = z.object({ email, trialEndsAt: z.coerce.date() });

/** Clears any paid plan too, so that the trial alone decides. */
export async function setTrialEnd({ query }: Database, address: string, trialEndsAt: Date): Promise<void> {
  const changed = await query(
    `UPDATE subscriptions SET trial_ends_at = $2, plan = NULL, paid_through = NULL, renews = false
     FROM notaries WHERE id = notary_id AND email = $1 RETURNING id`,
    [email.parse(address), trialEndsAt],
  );
  if (changed.length === 0) throw new Error(`No account has the address ${address}.`);
}

/** `POST /dev/trial`, for the dev panel. */
export const trialRoute = (database: Database): Router =>
  express.Router().post('/dev/trial', express.json(), async (request, response) => {
    const change = trialChange.parse(request.body);
    await setTrialEnd(database, change.email, change.trialEndsAt);
    response.sendStatus(204);
  });
