import { millisecondsInDay } from 'date-fns/constants';

import { readSavedAccount } from '@/core/account/saved-account';

import { report } from './activity';
import { billing } from './devices/billing';
import { secrets } from './devices/secrets';
import { launch } from './launch';
import { switches } from './switches';

/** Moves the end of the signed-in notary's trial on the server, and clears any plan. */
export async function endTrialIn(days: number): Promise<void> {
  const account = await readSavedAccount(secrets);
  if (account?.stage !== 'signed-in') return report('Trial', 'sign in first');

  await billing.expire();
  const reply = await fetch(`${launch.apiUrl}/dev/trial`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      email: account.email,
      trialEndsAt: new Date(Date.now() + days * millisecondsInDay),
    }),
  });
  if (!reply.ok) throw new Error(`The server did not change the trial: ${reply.status}.`);
  // The app asks the server again whenever it comes to the front.
  switches.setState({ phase: 'inactive' });
  switches.setState({ phase: 'active' });
}
