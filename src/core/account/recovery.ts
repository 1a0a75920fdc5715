import { ExplainedError } from '../errors';
import { credentialsOf } from './credentials';
import type { Login } from './login';
import type { AccountKey } from '../formats/encryption/keys';
import { readRecoveryKey, recoveryWrappingKeyOf } from '../formats/encryption/recovery-key';
import { unwrapKey, type WrappingKey } from '../formats/encryption/wrapped-key';
import { wrappedKeys, type WrappedKeys } from '../formats/wire/accounts';
import type { Cryptography } from '../ports/cryptography';

export const OUTDATED_RECOVERY_KEY =
  'This key is typed correctly, but it doesn’t open this journal. Look for a newer one.';

/** The three ways back to the account key after a reset. */
export interface Recovery {
  email: string;
  withRecoveryKey(typed: string): Promise<void>;
  /** `email` is the address that the password went with, which support may since have changed. */
  withPreviousPassword(email: string, password: string): Promise<void>;
  /** Works once a phone that still holds the key has been given the new password. */
  fromOtherPhone(): Promise<void>;
}

export function recoveryOf(
  cryptography: Cryptography,
  login: Login,
  onKey: (login: Login, accountKey: AccountKey) => Promise<void>,
): Recovery {
  async function unwrap(which: keyof WrappedKeys, wrapping: WrappingKey, otherwise: string) {
    const keys = await login.api.json(wrappedKeys, 'GET', '/account/keys');
    const accountKey = await unwrapKey(cryptography, wrapping, keys[which]);
    if (!accountKey) throw new ExplainedError(otherwise);
    await onKey({ ...login, keys }, accountKey);
  }

  return {
    email: login.credentials.email,
    withRecoveryKey: async (typed) =>
      unwrap('byRecoveryKey', recoveryWrappingKeyOf(readRecoveryKey(typed)), OUTDATED_RECOVERY_KEY),
    withPreviousPassword: async (email, password) =>
      unwrap(
        'byPassword',
        (await credentialsOf(cryptography, email, password)).wrapping,
        'That password doesn’t open this journal. Try the last one that did.',
      ),
    fromOtherPhone: () =>
      unwrap(
        'byPassword',
        login.credentials.wrapping,
        'Not unlocked yet. Enter your new password on the other phone first.',
      ),
  };
}
