import type { Services } from '../services';
import type { Account } from './store';
import { createThrottle } from './throttle';

/** Every route that would tell a right password from a wrong one asks here, so they share one allowance. */
export function createPasswordCheck({ store, hasher, rateLimits }: Services) {
  const byCaller = createThrottle(store.limiter, rateLimits, 'guessesByCallerAtEmail');
  const byAnyone = createThrottle(store.limiter, rateLimits, 'guessesAtEmail');

  async function forgive(email: string, caller: string): Promise<void> {
    await Promise.all([byCaller.clear(`${caller} ${email}`), byAnyone.clear(email)]);
  }

  return {
    forgive,

    /** The account, if one of the secrets is its login. Counts first, so that parallel guesses gain nothing. */
    async accountFor(email: string, secrets: string[], caller: string): Promise<Account | undefined> {
      await byCaller.count(`${caller} ${email}`);
      await byAnyone.count(email);
      const account = await store.accounts.byEmail(email);
      for (const secret of secrets) {
        if (await hasher.matches(secret, account?.loginHash)) {
          await forgive(email, caller);
          return account;
        }
      }
      return undefined;
    },
  };
}

export type PasswordCheck = ReturnType<typeof createPasswordCheck>;
