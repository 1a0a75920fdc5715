import type { EmailChange } from '../../src/core/formats/wire/accounts';
import type { Services } from '../services';
import { emailTaken } from './change-account';
import type { Codes } from './codes';
import { addressChangedMail, addressCodeMail } from './mails';
import type { PasswordCheck } from './password-check';
import { requirePassword } from './require-password';
import type { Sessions } from './sessions';
import type { Session } from './store';
import { createThrottle } from './throttle';

export function createAddresses(
  services: Services,
  sessions: Sessions,
  passwords: PasswordCheck,
  codes: Codes,
) {
  const { store, hasher, mailer, rateLimits } = services;
  const mails = createThrottle(store.limiter, rateLimits, 'addressMailsByAccount');

  const checkCode = ({ notaryId, id }: Session, email: string, code: string) =>
    codes.check(notaryId, { purpose: 'address', email }, code, id);

  return {
    async mailCode({ notaryId }: Session, email: string): Promise<void> {
      await mails.count(notaryId);
      const holder = await store.accounts.byEmail(email);
      if (holder && holder.id !== notaryId) throw emailTaken();
      mailer.send(addressCodeMail(email, await codes.issue(notaryId, { purpose: 'address', email })));
    },

    async confirm(session: Session, code: string): Promise<void> {
      await sessions.changeAccountOf(session, async ({ email, emailConfirmed }) => {
        await checkCode(session, email, code);
        return emailConfirmed ? undefined : { emailConfirmed: true };
      });
    },

    async change(session: Session, change: EmailChange): Promise<void> {
      const { email, code, currentLoginSecret, loginSecret, byPassword } = change;
      const changed = await sessions.changeAccountOf(session, async (account) => {
        const isRepeated = account.email === email;
        await requirePassword(passwords, session, account, isRepeated ? loginSecret : currentLoginSecret);
        if (isRepeated) return undefined;

        await checkCode(session, email, code);
        return {
          email,
          emailConfirmed: true,
          loginHash: await hasher.hash(loginSecret),
          keys: { ...account.keys, byPassword },
          signOut: { except: session.id },
        };
      });
      if (changed) mailer.send(addressChangedMail(changed.before.email));
    },
  };
}
