import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay } from 'date-fns/constants';
import { v5 as uuidFromName } from 'uuid';

import type { Grant, LoginRequest, SignupRequest } from '../../src/core/formats/wire/accounts';
import { TRIAL_DAYS } from '../../src/core/formats/wire/subscription';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { quickHash } from './hashes';
import type { PasswordCheck } from './password-check';
import type { Resets } from './resets';
import type { Sessions } from './sessions';
import type { Account } from './store';
import { createThrottle } from './throttle';

/** Records name their notary by an id derived under this, so it can never change. */
const NOTARY_NAMESPACE = '6f1d3c0a-52b7-4e89-9a44-c7e0b85d21f3';

/** False when its id or address is taken. */
export const addWithTrial = ({ store, now }: Services, account: Account): Promise<boolean> =>
  store.accounts.add(account, addMilliseconds(now(), TRIAL_DAYS * millisecondsInDay));

export function createAccounts(
  services: Services,
  sessions: Sessions,
  passwords: PasswordCheck,
  resets: Resets,
) {
  const { store, hasher, rateLimits, now } = services;
  const signUps = createThrottle(store.limiter, rateLimits, 'signUpsByCaller');
  const signIns = createThrottle(store.limiter, rateLimits, 'signInsByCaller');

  return {
    async signUp(request: SignupRequest, caller: string): Promise<Grant> {
      const { email, loginSecret, ownerProof, keys, deviceName } = request;
      await signUps.count(caller);
      const proofHash = quickHash(ownerProof);
      const fresh: Account = {
        id: uuidFromName(proofHash, NOTARY_NAMESPACE),
        email,
        emailConfirmed: false,
        loginHash: await hasher.hash(loginSecret),
        resetLoginHash: null,
        proofHash,
        keys,
        displacedKeys: [],
        keysReplacedAt: [],
        deleteAt: null,
        changedAt: now().getTime(),
      };

      // A sign-up repeated after a lost reply finds its own account, and signs in to it.
      const added = await addWithTrial(services, fresh);
      const account = added ? fresh : await passwords.accountFor(email, loginSecret, caller);
      if (account?.proofHash === proofHash)
        return sessions.open(account, { client: 'phone', deviceName, proven: true });

      const holder = (await store.accounts.byEmail(email)) ?? (await store.accounts.byId(fresh.id));
      throw holder
        ? new Refusal('email_taken', 'This email already has an account. Sign in instead.')
        : new Refusal('busy', 'Your deleted account is still being erased. Try again in an hour.');
    },

    async signIn(request: LoginRequest, caller: string): Promise<Grant> {
      const { email, loginSecret, client, deviceName } = request;
      await signIns.count(caller);
      const account = await passwords.accountFor(email, loginSecret, caller);
      const granted = await (account
        ? sessions.open(account, { client, deviceName, proven: false })
        : resets.carryOn(request));
      if (!granted) throw new Refusal('wrong_credentials', 'Wrong email or password.');
      return granted;
    },
  };
}
