import { ExplainedError } from '../errors';
import { credentialsOf, type Credentials } from './credentials';
import { wrongPassword } from './field-error';
import { unwrapChain } from './key-chain';
import { logIn, logOut } from './login';
import type { SignInPorts } from './ports';
import { proveOwnership } from './prove-ownership';
import { journalKeysOf } from '../formats/encryption/keys';
import { unwrapKey } from '../formats/encryption/wrapped-key';
import type { JournalSource } from '../model/source';
import { createApi } from '../sync/api/api';
import { remoteSource } from '../sync/remote-source';

export interface ViewerSession {
  source: JournalSource;
  /** Rejects unless it is the password that opened this session. */
  checkPassword(password: string): Promise<void>;
  /** Never rejects. */
  signOut(): Promise<void>;
}

/** A read-only session whose token and keys exist only in memory. */
export async function openViewerSession(
  ports: SignInPorts,
  credentials: Credentials,
  onEnded: () => void,
): Promise<ViewerSession> {
  const { cryptography, transport } = ports;
  const login = await logIn(ports, credentials, 'viewer');

  const chain = await unwrapChain(cryptography, credentials.wrapping, login.keys, 'byPassword');
  if (!chain) {
    await logOut(login.api);
    throw new ExplainedError(
      'Your password was reset. Unlock your journal in the Sealbook app first, then sign in here.',
    );
  }
  await proveOwnership(login.api, chain.accountKey);

  const api = createApi(transport, { token: () => login.token, onEnded });
  const keys = await journalKeysOf(cryptography, chain.accountKey, chain.earlierKeys);
  return {
    source: remoteSource({ api, keys, cryptography, notaryId: login.notaryId }),
    async checkPassword(typed) {
      const { wrapping } = await credentialsOf(cryptography, credentials.email, typed);
      if (!(await unwrapKey(cryptography, wrapping, login.keys.byPassword))) throw wrongPassword();
    },
    signOut: () => logOut(login.api),
  };
}
