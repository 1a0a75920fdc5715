import { isRefusal } from '../api/api';
import { wrapKey } from '../encryption/wrapped-key';
import { wrappedKeys } from '../wire/accounts';
import { credentialsOf, FieldError, newCredentialsOf } from './credentials';
import type { Keyring } from './keyring';
import { sendPassword } from './send-password';

export async function changePassword(keyring: Keyring, password: string, newPassword: string): Promise<void> {
  const { ports, api } = keyring;
  const { email, accountKey, keys: ours } = keyring.saved();
  if (password && password === newPassword)
    throw new FieldError('newPassword', 'Choose a password that differs from your current one.');
  const current = await credentialsOf(ports.cryptography, email, password);
  const next = await newCredentialsOf(ports.cryptography, email, newPassword);

  const theirs = await api.json(wrappedKeys, 'GET', '/account/keys');
  const byPassword = await wrapKey(ports, next.wrapping, accountKey, [ours.byPassword, theirs.byPassword]);
  const changeFrom = (from: typeof current) =>
    sendPassword(api, from, next, byPassword).then(
      () => true,
      (error: unknown) => {
        if (isRefusal(error, 'wrong_credentials')) return false;
        throw error;
      },
    );
  // After a lost reply, the server already has the new password.
  const changed = (await changeFrom(current)) || (await changeFrom(next));
  if (!changed) throw new FieldError('password', 'That isn’t your current password.');

  await keyring.update(({ keys }) => ({ keys: { ...keys, byPassword } }));
  keyring.status.setState({ passwordRolledBack: false });
}
