import { newCredentialsOf } from './credentials';
import { heldKeyFor, holdKey } from './held-key';
import { register, type Login } from './login';
import type { AccountPorts } from './ports';
import { randomKey, type AccountKey } from '../formats/encryption/keys';
import { wrapKey } from '../formats/encryption/wrapped-key';

export async function signUp(ports: AccountPorts, typedEmail: string, password: string): Promise<Login> {
  const { cryptography, secrets } = ports;
  const credentials = await newCredentialsOf(cryptography, typedEmail, password);
  const { email, wrapping } = credentials;

  // With the same key, the server takes a sign-up repeated after a lost reply as a sign-in.
  const accountKey = (await heldKeyFor(secrets, email)) ?? randomKey<AccountKey>(cryptography);
  await holdKey(secrets, email, accountKey);

  const keys = { byPassword: await wrapKey(ports, wrapping, accountKey), byRecoveryKey: null };
  return register(ports, credentials, accountKey, keys);
}
