import { randomInt } from 'node:crypto';

import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInMinute } from 'date-fns/constants';

import { RESET_CODE_DIGITS, type Grant, type ResetConfirmation } from '../../src/core/formats/wire/accounts';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { passwordChangedMail, resetCodeMail } from './mails';
import type { PasswordCheck } from './password-check';
import type { Sessions } from './sessions';
import { createThrottle } from './throttle';

const CODE_MINUTES = 30;
const CODE_TRIES = 5;

const wrongCode = () =>
  new Refusal(
    'wrong_code',
    'That code is wrong or has expired. Check the newest email, or ask for a new code.',
  );

/** A reset changes the login alone. The wrapped keys stay, so a mailbox can neither read nor destroy a journal. */
export function createResets(services: Services, sessions: Sessions, passwords: PasswordCheck) {
  const { store, hasher, mailer, rateLimits, now } = services;
  const resets = createThrottle(store.limiter, rateLimits, 'resetsByCaller');
  const mails = createThrottle(store.limiter, rateLimits, 'resetMailsToEmail');

  return {
    async request(email: string, caller: string): Promise<void> {
      await resets.count(caller);
      await mails.count(email);
      const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
      const [account, codeHash] = await Promise.all([store.accounts.byEmail(email), hasher.hash(code)]);
      if (!account) return;
      await store.resetCodes.put(
        account.id,
        codeHash,
        addMilliseconds(now(), CODE_MINUTES * millisecondsInMinute),
      );
      mailer(resetCodeMail(email, code, CODE_MINUTES));
    },

    async confirm(
      { email, code, loginSecret, deviceName }: ResetConfirmation,
      caller: string,
    ): Promise<Grant> {
      await resets.count(caller);
      const account = await store.accounts.byEmail(email);
      const sent = account && (await store.resetCodes.countTry(account.id));
      const matches = await hasher.matches(code, sent?.codeHash);
      if (!sent || !matches || sent.tries > CODE_TRIES || sent.expiresAt <= now()) throw wrongCode();

      const device = { client: 'phone', deviceName, proven: false } as const;
      const loginHash = await hasher.hash(loginSecret);
      if (await store.resetCodes.redeem(account.id, sent.codeHash, loginHash)) {
        mailer(passwordChangedMail(email));
        await passwords.forgive(email, caller);
        return sessions.open({ ...account, loginHash }, device);
      }

      // A used code changes nothing. Repeated after a lost reply, the request is a plain sign-in.
      if (!(await hasher.matches(loginSecret, account.loginHash))) throw wrongCode();
      return sessions.open(account, device);
    },
  };
}
