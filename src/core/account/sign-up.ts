import type { Credentials } from './credentials';
import { forgetHeldKey, heldKeyFor, holdKey } from './held-key';
import { register, type Login } from './login';
import type { AccountPorts } from './ports';
import { keyIdOf, randomKey, type AccountKey } from '../formats/encryption/keys';
import { wrapKey } from '../formats/encryption/wrapped-key';
import { isRefusal } from '../sync/api/api';

export async function signUp(ports: AccountPorts, credentials: Credentials): Promise<Login> {
  const { cryptography, secrets } = ports;
  const { email, wrapping } = credentials;

  // With the same key, the server takes a sign-up repeated after a lost reply as a sign-in.
  const accountKey = (await heldKeyFor(secrets, email)) ?? randomKey<AccountKey>(cryptography);
  await holdKey(secrets, email, accountKey);

  const keys = { byPassword: await wrapKey(ports, wrapping, accountKey), byRecoveryKey: null };
  return register(ports, credentials, accountKey, keys);
}

/** Gives up an account that holds nothing, for a new one at its address. */
export async function startAgain(ports: AccountPorts, { api, credentials, keyId }: Login): Promise<Login> {
  // After a lost reply, the session has gone with the account.
  await api
    .send('DELETE', '/account')
    .catch((error: unknown) => isRefusal(error, 'session_ended') || Promise.reject(error));

  const held = await heldKeyFor(ports.secrets, credentials.email);
  if (held && keyIdOf(held) === keyId) await forgetHeldKey(ports.secrets, credentials.email);
  return signUp(ports, credentials);
}
