import { credentialsOf, newCredentialsOf } from './credentials';
import { FieldError } from './field-error';
import type { Keyring } from './keyring';
import { sendPassword } from './send-password';
import { wrapKey } from '../formats/encryption/wrapped-key';
import { wrappedKeys } from '../formats/wire/accounts';
import { isRefusal } from '../sync/api/api';

export async function changePassword(keyring: Keyring, password: string, newPassword: string): Promise<void> {
  const { ports, api } = keyring;
  const { email, accountKey, keys: ours } = keyring.saved();
  if (password && password === newPassword)
    throw new FieldError('newPassword', 'Choose a password that differs from your current one.');
  const current = await credentialsOf(ports.cryptography, email, password);
  const next = await newCredentialsOf(ports.cryptography, email, newPassword);

  const theirs = await api.json(wrappedKeys, 'GET', '/account/keys');
  const byPassword = await wrapKey(ports, next.wrapping, accountKey, [ours.byPassword, theirs.byPassword]);
  await sendPassword(api, current, next, byPassword).catch((error: unknown) => {
    throw isRefusal(error, 'wrong_credentials') ? new FieldError('password', error.message) : error;
  });
  await keyring.update(({ keys }) => ({ keys: { ...keys, byPassword }, passwordRolledBack: false }));
}
