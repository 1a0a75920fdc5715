import { claimLogin } from './claim-login';
import { heldKeyFor } from './held-key';
import type { Login } from './login';
import type { AccountPorts } from './ports';
import { saveAccount, type SignedInAccount } from './saved-account';
import { journalKeysOf, randomKey, type AccountKey, type DatabaseKey } from '../formats/encryption/keys';
import { unwrapKey } from '../formats/encryption/wrapped-key';
import { isRefusal } from '../sync/api/api';
import { fetchProfile } from '../sync/items/remote-items';

/** A damaged profile counts as none, or the app would wait for it forever. */
async function hasProfile({ cryptography }: AccountPorts, { api, notaryId }: Login, accountKey: AccountKey) {
  const keys = await journalKeysOf(cryptography, accountKey);
  return !!(await fetchProfile({ api, notaryId, cryptography, keys }));
}

/** Makes this phone one of the account's own. */
export async function signInWithKey(
  ports: AccountPorts,
  login: Login,
  accountKey: AccountKey,
): Promise<SignedInAccount> {
  const keys = await claimLogin(ports, login, accountKey);
  const account: SignedInAccount = {
    stage: 'signed-in',
    email: login.credentials.email,
    notaryId: login.notaryId,
    token: login.token,
    accountKey,
    databaseKey: randomKey<DatabaseKey>(ports.cryptography),
    keys,
    expectsProfile: await hasProfile(ports, login, accountKey),
    recoveryKeyUnsent: false,
    ended: false,
    passwordRolledBack: false,
  };
  await saveAccount(ports.secrets, account);
  return account;
}

/** Undefined when neither the password nor this phone has the account key, as happens after a reset. */
export async function signIn(ports: AccountPorts, login: Login): Promise<SignedInAccount | undefined> {
  const unwrapped = await unwrapKey(ports.cryptography, login.credentials.wrapping, login.keys.byPassword);
  if (unwrapped) return signInWithKey(ports, login, unwrapped);

  const held = await heldKeyFor(ports.secrets, login.credentials.email);
  if (!held) return undefined;
  return signInWithKey(ports, login, held).catch((error: unknown) => {
    // A sign-up that was refused leaves a key that belongs to no account.
    if (isRefusal(error, 'wrong_credentials')) return undefined;
    throw error;
  });
}
