import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { Account, SignOut } from './store';

export const emailTaken = () => new Refusal('email_taken', 'That address already has a Sealbook account.');

type AccountChange = Partial<Account> & { signOut?: SignOut };

/** Returns nothing to leave the account as it is. */
export type Decide = (account: Account) => Promise<AccountChange | undefined> | AccountChange | undefined;

/** Reads and decides again if another change came between. Resolves to undefined when nothing changed. */
export async function changeAccount(
  { store, now }: Pick<Services, 'store' | 'now'>,
  read: () => Promise<Account | undefined>,
  decide: Decide,
): Promise<{ before: Account; after: Account } | undefined> {
  for (;;) {
    const before = await read();
    const decided = before && (await decide(before));
    if (!before || !decided) return undefined;

    const { signOut, ...change } = decided;
    const after = { ...before, changedAt: Math.max(now().getTime(), before.changedAt + 1), ...change };
    const outcome = await store.accounts.replace(before, after, signOut);
    if (outcome === 'email_taken') throw emailTaken();
    if (outcome === 'replaced') return { before, after };
  }
}
