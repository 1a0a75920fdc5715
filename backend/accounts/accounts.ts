import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay } from 'date-fns/constants';
import { v5 as uuidFromName } from 'uuid';

import type {
  Grant,
  LoginRequest,
  PasswordChange,
  SignupRequest,
} from '../../src/core/formats/wire/accounts';
import { TRIAL_DAYS } from '../../src/core/formats/wire/subscription';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { quickHash } from './hashes';
import { passwordChangedMail, recoveryKeyChangedMail } from './mails';
import type { PasswordCheck } from './password-check';
import type { Sessions } from './sessions';
import type { Session } from './store';
import { createThrottle } from './throttle';

/** Records name their notary by an id derived under this, so it can never change. */
const NOTARY_NAMESPACE = '6f1d3c0a-52b7-4e89-9a44-c7e0b85d21f3';

export function createAccounts(services: Services, sessions: Sessions, passwords: PasswordCheck) {
  const { store, hasher, mailer, rateLimits, now } = services;
  const signUps = createThrottle(store.limiter, rateLimits, 'signUpsByCaller');
  const signIns = createThrottle(store.limiter, rateLimits, 'signInsByCaller');

  return {
    async signUp(request: SignupRequest, caller: string): Promise<Grant> {
      const { email, loginSecret, ownerProof, keys, deviceName } = request;
      await signUps.count(caller);
      const proofHash = quickHash(ownerProof);
      const id = uuidFromName(proofHash, NOTARY_NAMESPACE);
      const fresh = { id, email, proofHash, keys, loginHash: await hasher.hash(loginSecret) };

      // A sign-up repeated after a lost reply finds its own account, and signs in to it.
      const added = await store.accounts.add(fresh, addMilliseconds(now(), TRIAL_DAYS * millisecondsInDay));
      const account = added ? fresh : await passwords.accountFor(email, [loginSecret], caller);
      if (account?.proofHash !== proofHash) {
        throw new Refusal('email_taken', 'This email already has an account. Sign in instead.');
      }
      return sessions.open(account, { client: 'phone', deviceName, proven: true });
    },

    async signIn({ email, loginSecret, client, deviceName }: LoginRequest, caller: string): Promise<Grant> {
      await signIns.count(caller);
      const account = await passwords.accountFor(email, [loginSecret], caller);
      if (!account) throw new Refusal('wrong_credentials', 'Wrong email or password.');
      return sessions.open(account, { client, deviceName, proven: false });
    },

    async changePassword(session: Session, change: PasswordChange, caller: string): Promise<void> {
      const { currentLoginSecret, loginSecret, byPassword } = change;
      const wrongPassword = new Refusal('wrong_credentials', 'That isn’t your current password.');
      const { email } = await sessions.accountOf(session);

      // After a lost reply, the new secret is the current one already.
      const account = await passwords.accountFor(email, [currentLoginSecret, loginSecret], caller);
      if (!account) throw wrongPassword;

      const unchanged = await hasher.matches(loginSecret, account.loginHash);
      const loginHash = unchanged ? account.loginHash : await hasher.hash(loginSecret);
      if (
        !(await store.accounts.changeLogin(account, { loginHash, byPassword, keepSessionId: session.id }))
      ) {
        throw wrongPassword;
      }
      if (!unchanged) mailer(passwordChangedMail(email));
    },

    async changeRecoveryKey(session: Session, byRecoveryKey: string): Promise<void> {
      const { id, email, keys } = await sessions.accountOf(session);
      await store.accounts.changeRecoveryKey(id, byRecoveryKey);
      if (keys.byRecoveryKey && keys.byRecoveryKey !== byRecoveryKey) mailer(recoveryKeyChangedMail(email));
    },
  };
}
