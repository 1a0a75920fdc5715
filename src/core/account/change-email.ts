import { toHex } from '../bytes';
import { credentialsOf, readCode, readEmail } from './credentials';
import { FieldError } from './field-error';
import type { Keyring } from './keyring';
import { fetchAccount } from './sync-keys';
import { wrapKey } from '../formats/encryption/wrapped-key';
import { isRefusal } from '../sync/api/api';

export async function mailAddressCode({ api }: Keyring, typedEmail: string): Promise<void> {
  await api
    .send('POST', '/account/email/code', { body: { email: readEmail(typedEmail) } })
    .catch((error: unknown) => {
      throw isRefusal(error, 'email_taken') ? new FieldError('email', error.message) : error;
    });
}

export async function confirmEmail({ api }: Keyring, typedCode: string): Promise<void> {
  await api.send('POST', '/account/email/confirm', { body: { code: readCode(typedCode) } });
}

/** The address salts the password, so the same password makes a new login and a new wrapping. */
export async function changeEmail(
  { ports, api, saved }: Keyring,
  typedEmail: string,
  typedCode: string,
  password: string,
): Promise<void> {
  const code = readCode(typedCode);
  const next = await credentialsOf(ports.cryptography, typedEmail, password);
  const { email, keys } = await fetchAccount(api);
  const current = await credentialsOf(ports.cryptography, email, password);
  await api.send('PUT', '/account/email', {
    body: {
      email: next.email,
      code,
      currentLoginSecret: toHex(current.loginSecret),
      loginSecret: toHex(next.loginSecret),
      byPassword: await wrapKey(ports, next.wrapping, saved().accountKey, [
        saved().keys.byPassword,
        keys.byPassword,
      ]),
    },
  });
}
