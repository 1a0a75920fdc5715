import type { Login } from './login';
import type { SignInPorts } from './ports';
import { proveOwnership } from './prove-ownership';
import { sendPassword } from './send-password';
import type { AccountKey } from '../formats/encryption/keys';
import { isNewer, isWrappingOf, wrapKey } from '../formats/encryption/wrapped-key';
import type { WrappedKeys } from '../formats/wire/accounts';

/**
 * Proves a new session and leaves the account key wrapped under the password it signed in with.
 * `known` is the wrapping this phone had before, which the server's must not be older than.
 */
export async function claimLogin(
  ports: SignInPorts,
  { api, credentials, keys }: Login,
  accountKey: AccountKey,
  known: string | null = null,
): Promise<WrappedKeys> {
  await proveOwnership(api, accountKey);
  const opens = await isWrappingOf(ports.cryptography, credentials.wrapping, keys.byPassword, accountKey);
  if (opens && !isNewer(known, keys.byPassword)) return keys;

  const byPassword = await wrapKey(ports, credentials.wrapping, accountKey, [keys.byPassword, known]);
  await sendPassword(api, credentials, credentials, byPassword);
  return { ...keys, byPassword };
}
