import { ExplainedError } from '../errors';
import { credentialsOf } from './credentials';
import { unwrapChain, type KeyChain, type Wrapper } from './key-chain';
import { logIn, type Login } from './login';
import type { SignInPorts } from './ports';
import { readRecoveryKey, recoveryWrappingKeyOf } from '../formats/encryption/recovery-key';
import type { WrappingKey } from '../formats/encryption/wrapped-key';
import { wrappedKeys } from '../formats/wire/accounts';
import { isRefusal } from '../sync/api/api';

export const OUTDATED_RECOVERY_KEY =
  'This key is typed correctly, but it doesn’t open this journal. Look for a newer one.';

/** The three ways back to the account key after a reset. */
export interface Recovery {
  email: string;
  withRecoveryKey(typed: string): Promise<void>;
  /** `email` is the address that the password went with, which support may since have changed. */
  withPreviousPassword(email: string, password: string): Promise<void>;
  /** Works once a phone that still holds the key has been given the same new password. */
  fromOtherPhone(): Promise<void>;
  /** Offered when Setup never got as far as a recovery key. The server refuses if it holds any entry. */
  startAgain?(): Promise<void>;
}

export function recoveryOf(
  ports: SignInPorts,
  first: Login,
  onKeys: (login: Login, chain: KeyChain) => Promise<void>,
  onStartAgain: (login: Login) => Promise<void>,
): Recovery {
  let login = first;

  // Whichever phone puts the new password into effect ends this session.
  async function refreshLogin() {
    try {
      login = { ...login, keys: await login.api.json(wrappedKeys, 'GET', '/account/keys') };
    } catch (error) {
      if (!isRefusal(error, 'session_ended')) throw error;
      login = await logIn(ports, login.credentials).catch((refusal: unknown) => {
        if (!isRefusal(refusal, 'wrong_credentials')) throw refusal;
        throw new ExplainedError(
          'Your password has changed on another device. Go back and sign in with that one.',
        );
      });
    }
  }

  async function unwrap(which: Wrapper, wrapping: WrappingKey, otherwise: string) {
    await refreshLogin();
    const chain = await unwrapChain(ports.cryptography, wrapping, login.keys, which);
    if (!chain) throw new ExplainedError(otherwise);
    await onKeys(login, chain);
  }

  return {
    email: login.credentials.email,
    withRecoveryKey: async (typed) =>
      unwrap('byRecoveryKey', recoveryWrappingKeyOf(readRecoveryKey(typed)), OUTDATED_RECOVERY_KEY),
    withPreviousPassword: async (email, password) =>
      unwrap(
        'byPassword',
        (await credentialsOf(ports.cryptography, email, password)).wrapping,
        'That password doesn’t open this journal. Try the last one that did.',
      ),
    fromOtherPhone: () =>
      unwrap(
        'byPassword',
        login.credentials.wrapping,
        'Not unlocked yet. Choose the same new password on the other phone first.',
      ),
    startAgain: first.keys.byRecoveryKey || first.keys.earlier ? undefined : () => onStartAgain(login),
  };
}
