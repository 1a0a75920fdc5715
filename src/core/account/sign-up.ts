import { randomKey, type AccountKey } from '../encryption/keys';
import { wrapKey } from '../encryption/wrapped-key';
import { newCredentialsOf } from './credentials';
import { registerOrLogIn, type Login } from './login';
import type { AccountPorts } from './ports';
import { heldKeyFor, saveAccount } from './saved-account';

export async function signUp(ports: AccountPorts, typedEmail: string, password: string): Promise<Login> {
  const { cryptography, secrets } = ports;
  const credentials = await newCredentialsOf(cryptography, typedEmail, password);
  const { email, wrapping } = credentials;

  const accountKey = (await heldKeyFor(secrets, email)) ?? randomKey<AccountKey>(cryptography);
  await saveAccount(secrets, { stage: 'key-only', email, accountKey });

  const keys = { byPassword: await wrapKey(ports, wrapping, accountKey), byRecoveryKey: null };
  return registerOrLogIn(ports, credentials, accountKey, keys);
}
