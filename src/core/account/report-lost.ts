import { claimLogin } from './claim-login';
import { blameField, credentialsOf } from './credentials';
import { keysIn } from './key-chain';
import type { Keyring } from './keyring';
import { replacementFor } from './new-password';
import { saveClaim } from './resume-session';
import { syncKeys } from './sync-keys';
import { keyIdOf, randomKey, type AccountKey } from '../formats/encryption/keys';

/**
 * The server has the new key, wrapped, before anything is encrypted under it. So a phone that never hears
 * the reply is like any other: it locks, and gets the key with the password.
 */
export async function reportLost(keyring: Keyring, password: string, newPassword?: string): Promise<void> {
  const { ports, api } = keyring;
  const { email } = keyring.saved();
  const outgoing = await credentialsOf(ports.cryptography, email, password);
  const credentials =
    newPassword === undefined
      ? outgoing
      : await replacementFor(ports.cryptography, email, password, newPassword);

  await syncKeys(keyring);
  const saved = keyring.saved();
  const { token, notaryId, keys } = saved;
  const login = { token, notaryId, keys, keyId: keyIdOf(saved.accountKey), api, credentials, outgoing };
  const chain = { accountKey: randomKey<AccountKey>(ports.cryptography), earlierKeys: keysIn(saved) };
  await saveClaim(
    keyring,
    await claimLogin(ports, login, chain, { ...keys, byRecoveryKey: null }).catch(blameField),
  );
}
