import { blameField, credentialsOf } from './credentials';
import { FieldError } from './field-error';
import type { Keyring } from './keyring';
import { replacementFor } from './new-password';
import { sendPassword } from './send-password';
import { wrapKey } from '../formats/encryption/wrapped-key';
import { wrappedKeys } from '../formats/wire/accounts';
import { isRefusal } from '../sync/api/api';

export async function changePassword(keyring: Keyring, password: string, newPassword: string): Promise<void> {
  const { ports, api, opens } = keyring;
  const { email, accountKey, keys: ours } = keyring.saved();
  const current = await credentialsOf(ports.cryptography, email, password);
  const next = await replacementFor(ports.cryptography, email, password, newPassword);

  const theirs = await api.json(wrappedKeys, 'GET', '/account/keys');
  let byPassword = await wrapKey(ports, next.wrapping, accountKey, [ours.byPassword, theirs.byPassword]);
  try {
    await sendPassword(api, current, next, { byPassword });
  } catch (error) {
    const isSetAlready =
      isRefusal(error, 'wrong_credentials') && (await opens(next.wrapping, theirs.byPassword));
    if (!isSetAlready) blameField(error);

    const wasReplyLost = await opens(current.wrapping, ours.byPassword);
    if (!wasReplyLost)
      throw new FieldError('newPassword', 'This is your password already. Are the two swapped?');
    byPassword = theirs.byPassword;
  }
  await keyring.update(({ keys }) => ({ keys: { ...keys, byPassword }, passwordRolledBack: false }));
}
