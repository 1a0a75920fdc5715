import type { Grant, LoginRequest, ResetConfirmation } from '../../src/core/formats/wire/accounts';
import type { Services } from '../services';
import { sayingInstead, wrongCode, type Codes } from './codes';
import { resetCodeMail } from './mails';
import type { PasswordCheck } from './password-check';
import type { Sessions } from './sessions';
import { createThrottle } from './throttle';

/**
 * A mailed code earns a session that has yet to be proven. Until it is, the password and every other
 * session stand, so a mailbox can neither read a journal nor shut its notary out.
 */
export function createResets(services: Services, sessions: Sessions, passwords: PasswordCheck, codes: Codes) {
  const { store, hasher, mailer, rateLimits } = services;
  const resets = createThrottle(store.limiter, rateLimits, 'resetsByCaller');
  const mails = createThrottle(store.limiter, rateLimits, 'resetMailsToEmail');

  /** Signs in with a password that was set by mail and is not yet in effect. */
  async function carryOn({ email, loginSecret, ...device }: LoginRequest): Promise<Grant | undefined> {
    const account = await store.accounts.byEmail(email);
    if (!account?.resetLoginHash || !(await hasher.matches(loginSecret, account.resetLoginHash)))
      return undefined;
    return sessions.open(account, { ...device, proven: false, resetLoginHash: account.resetLoginHash });
  }

  return {
    carryOn,

    async request(email: string, caller: string): Promise<void> {
      await resets.count(caller);
      await mails
        .count(email)
        .catch(
          sayingInstead('Several codes were just asked for. Look in your mailbox: any of them will do.'),
        );
      const account = await store.accounts.byEmail(email);
      if (account)
        mailer.send(resetCodeMail(email, await codes.issue(account.id, { purpose: 'reset', email })));
    },

    async confirm({ code, ...login }: ResetConfirmation, caller: string): Promise<Grant> {
      const { email, loginSecret, deviceName } = login;
      await resets.count(caller);
      const account = await store.accounts.byEmail(email);
      const sent = await codes.check(account?.id, { purpose: 'reset', email }, code, caller);
      if (!account) throw wrongCode();

      const device = { client: 'phone', deviceName, proven: false } as const;
      const resetLoginHash = await hasher.hash(loginSecret);
      if (await store.codes.redeem(sent, resetLoginHash)) {
        await passwords.forgive(email, caller);
        return sessions.open(account, { ...device, resetLoginHash });
      }

      // A used code changes nothing. Repeated after a lost reply, the request is a plain sign-in.
      const granted = await ((await hasher.matches(loginSecret, account.loginHash))
        ? sessions.open(account, device)
        : carryOn({ ...login, client: 'phone' }));
      if (!granted) throw wrongCode();
      return granted;
    },
  };
}

export type Resets = ReturnType<typeof createResets>;
