import type { Services } from '../services';
import type { Account, Session } from './store';
import { createThrottle, type RateLimits } from './throttle';

/** A network address, or a device that is signed in. */
type Guesser = string | Session;

/** Every route that would tell a right password from a wrong one asks here, so they share one allowance. */
export function createPasswordCheck({ store, hasher, rateLimits }: Services) {
  const throttle = (name: keyof RateLimits) => createThrottle(store.limiter, rateLimits, name);
  const byCaller = throttle('guessesByCallerAtEmail');
  const byAnyone = throttle('guessesAtEmail');
  const spareByCaller = throttle('spareGuessesByCallerAtEmail');
  const spareByAnyone = throttle('spareGuessesAtEmail');
  const bySession = throttle('guessesBySession');

  async function count(email: string, guesser: Guesser): Promise<void> {
    if (typeof guesser !== 'string') return bySession.count(guesser.id);

    await byCaller.count(`${guesser} ${email}`);
    const [shared, spare] = await Promise.allSettled([
      byAnyone.count(email),
      spareByCaller.count(`${guesser} ${email}`),
    ]);
    if (shared.status === 'fulfilled') return;
    if (spare.status === 'rejected') throw shared.reason;
    await spareByAnyone.count(email);
  }

  async function forgive(email: string, guesser: Guesser): Promise<void> {
    if (typeof guesser !== 'string') return void (await bySession.clear(guesser.id));

    await Promise.all([byCaller, spareByCaller].map((own) => own.clear(`${guesser} ${email}`)));
    await byAnyone.clear(email);
  }

  return {
    forgive,

    /** The account, if the secret is its login. Counts first, so that parallel guesses gain nothing. */
    async accountFor(email: string, secret: string, guesser: Guesser): Promise<Account | undefined> {
      await count(email, guesser);
      const account = await store.accounts.byEmail(email);
      if (!(await hasher.matches(secret, account?.loginHash))) return undefined;
      await forgive(email, guesser);
      return account;
    },
  };
}

export type PasswordCheck = ReturnType<typeof createPasswordCheck>;
