import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay } from 'date-fns/constants';

import { DELETION_DAYS } from '../../src/core/formats/wire/accounts';
import { SETTING } from '../../src/core/formats/wire/settings';
import { LIMITS } from '../../src/core/limits';
import { unlessRefused } from '../items/routes';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { deletedMail, deletionCancelledMail, deletionMail } from './mails';
import type { PasswordCheck } from './password-check';
import { requirePassword } from './require-password';
import type { Sessions } from './sessions';
import type { Session } from './store';

export const deletionDateFrom = (now: Date): string =>
  addMilliseconds(now, DELETION_DAYS * millisecondsInDay).toISOString();

export function createDeletion(
  { store, mailer, now }: Services,
  sessions: Sessions,
  passwords: PasswordCheck,
) {
  async function holdsOnlySettings(notaryId: string): Promise<boolean> {
    const { head } = await store.ledger.lookUp(notaryId, []);
    const { items, more } = unlessRefused(await store.items.read(notaryId, { after: 0 }, LIMITS.recordBytes));
    return head.position === 0 && !more && items.every(({ kind }) => kind === SETTING);
  }

  return {
    async request(session: Session, loginSecret: string): Promise<void> {
      const deleteAt = deletionDateFrom(now());
      const changed = await sessions.changeAccountOf(session, async (account) => {
        await requirePassword(passwords, session, account, loginSecret);
        return account.deleteAt ? undefined : { deleteAt };
      });
      if (changed) mailer.send(deletionMail(changed.after.email, deleteAt));
    },

    async cancel(session: Session): Promise<void> {
      const changed = await sessions.changeAccountOf(session, ({ deleteAt }) =>
        deleteAt ? { deleteAt: null } : undefined,
      );
      if (changed) mailer.send(deletionCancelledMail(changed.after.email));
    },

    /** Closes at once an account whose Setup was never finished, which frees its address. */
    async abandon(session: Session): Promise<void> {
      const account = await sessions.accountOf(session);
      const { byRecoveryKey, earlier } = account.keys;
      const isEmpty = !byRecoveryKey && !earlier && (await holdsOnlySettings(account.id));
      if (session.client !== 'phone' || !isEmpty || !(await store.accounts.close(account, now()))) {
        throw new Refusal('immutable', 'This account holds a journal, so it can’t start again.');
      }
    },
  };
}

export async function deleteDueAccounts({ store: { accounts }, mailer, now }: Services): Promise<void> {
  for (const account of await accounts.awaitingDeletion(now())) {
    if (await accounts.close(account, now())) mailer.send(deletedMail(account.email));
  }
  await accounts.eraseClosed();
}
