import { toHex } from '../bytes';
import { keyNamed, keysIn, unwrapChain, withEarlier, type KeyChain } from './key-chain';
import type { Login } from './login';
import type { SignInPorts } from './ports';
import { proveOwnership } from './prove-ownership';
import type { SignedInAccount } from './saved-account';
import { sendPassword } from './send-password';
import { fetchAccount } from './sync-keys';
import { decryptEarlierKeys, encryptEarlierKeys } from '../formats/encryption/earlier-keys';
import { ownerProofOf } from '../formats/encryption/keys';
import { isNewer, isWrappingOf, wrapKey } from '../formats/encryption/wrapped-key';
import { grant, type WrappedKeys } from '../formats/wire/accounts';
import { createApi } from '../sync/api/api';

export type Claim = Pick<
  SignedInAccount,
  'email' | 'token' | 'accountKey' | 'earlierKeys' | 'keys' | 'details'
>;

/**
 * Proves a session, and leaves the server with the newest of the `held` keys wrapped under the login's password
 * and every other beneath it. `known` are this phone's wrappings of that key, which the server's must not predate.
 */
export async function claimLogin(
  ports: SignInPorts,
  { api, token, keyId, credentials, outgoing = credentials }: Login,
  held: KeyChain,
  known?: WrappedKeys,
): Promise<Claim> {
  const { cryptography } = ports;
  const { wrapping } = credentials;
  const { accountKey } = held;
  const expected = keyNamed(held, keyId) ?? accountKey;
  await proveOwnership(api, expected);

  const { email, keys, displacedKeys, details } = await fetchAccount(api);
  const hasOurKey = expected === accountKey;
  const listed = hasOurKey ? await decryptEarlierKeys(cryptography, accountKey, keys.earlier) : [];
  const displaced = await Promise.all(
    displacedKeys.map((other) => unwrapChain(cryptography, wrapping, other, 'byPassword')),
  );
  const chain = withEarlier(held, [...listed, ...displaced.flatMap((other) => (other ? keysIn(other) : []))]);

  const isLevel =
    chain.earlierKeys.length === listed.length &&
    !isNewer(known?.byPassword ?? null, keys.byPassword) &&
    (await isWrappingOf(cryptography, wrapping, keys.byPassword, accountKey));
  if (isLevel) return { ...chain, email, token, keys, details };

  const wrapped = {
    byPassword: await wrapKey(ports, wrapping, accountKey, [keys.byPassword, known?.byPassword ?? null]),
    ...(chain.earlierKeys.length > 0 && {
      earlier: await encryptEarlierKeys(cryptography, accountKey, chain.earlierKeys),
    }),
  };
  if (hasOurKey) {
    await sendPassword(api, outgoing, credentials, wrapped);
    return claimOf(ports, chain, token);
  }

  const body = {
    currentLoginSecret: toHex(outgoing.loginSecret),
    loginSecret: toHex(credentials.loginSecret),
    ownerProof: toHex(ownerProofOf(accountKey)),
    keys: { ...wrapped, byRecoveryKey: (known ?? keys).byRecoveryKey },
  };
  return claimOf(ports, chain, (await api.json(grant, 'PUT', '/account/keys', { body })).token);
}

async function claimOf({ transport }: SignInPorts, chain: KeyChain, token: string): Promise<Claim> {
  const { email, keys, details } = await fetchAccount(createApi(transport, { token: () => token }));
  return { ...chain, email, token, keys, details };
}
