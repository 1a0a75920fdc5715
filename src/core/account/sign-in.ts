import { claimLogin, type Claim } from './claim-login';
import { unwrapChain, type KeyChain } from './key-chain';
import { leaveSession } from './leftover-session';
import type { Login } from './login';
import type { AccountPorts } from './ports';
import { saveAccount, type SignedInAccount } from './saved-account';
import { journalKeysOf, randomKey, type DatabaseKey } from '../formats/encryption/keys';
import { createApi } from '../sync/api/api';
import { fetchProfile } from '../sync/items/remote-items';

/** A damaged profile counts as none, or the app would wait for it forever. */
async function hasProfile({ cryptography, transport }: AccountPorts, notaryId: string, claim: Claim) {
  const api = createApi(transport, { token: () => claim.token });
  const keys = await journalKeysOf(cryptography, claim.accountKey, claim.earlierKeys);
  return !!(await fetchProfile({ api, notaryId, cryptography, keys }));
}

/** Makes this phone one of the account's own. */
export async function signInWithKeys(
  ports: AccountPorts,
  login: Login,
  chain: KeyChain,
): Promise<SignedInAccount> {
  await leaveSession(ports.secrets, login.token);
  const claim = await claimLogin(ports, login, chain);
  const account: SignedInAccount = {
    stage: 'signed-in',
    notaryId: login.notaryId,
    ...claim,
    databaseKey: randomKey<DatabaseKey>(ports.cryptography),
    expectsProfile: await hasProfile(ports, login.notaryId, claim),
    recoveryKeyUnsent: false,
    ended: false,
    passwordRolledBack: false,
  };
  await saveAccount(ports.secrets, account);
  return account;
}

/** Undefined when the password was set by mail, and so does not open the account key. */
export async function signIn(ports: AccountPorts, login: Login): Promise<SignedInAccount | undefined> {
  const chain = await unwrapChain(ports.cryptography, login.credentials.wrapping, login.keys, 'byPassword');
  return chain && signInWithKeys(ports, login, chain);
}
