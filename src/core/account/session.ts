import { Mutex } from 'async-mutex';

import { changePassword } from './change-password';
import { adoptRecoveryKey, proposeRecoveryKey } from './change-recovery-key';
import { credentialsOf } from './credentials';
import { checkPassword, checkRecoveryKey } from './identify-notary';
import { createKeyring, type SessionStatus } from './keyring';
import type { Login } from './login';
import { openJournal } from './open-journal';
import type { AccountPorts } from './ports';
import { adoptLogin, resumeSession } from './resume-session';
import type { SignedInAccount } from './saved-account';
import { syncKeys } from './sync-keys';
import { journalKeysOf } from '../formats/encryption/keys';
import type { RecoveryKey } from '../formats/encryption/recovery-key';
import { sessionList, type SignedInDevice } from '../formats/wire/accounts';
import type { Journal, Watchable } from '../model/journal';
import type { Api } from '../sync/api/api';

/** A notary's open journal and account on this phone. It outlives the server's sessions. */
export interface Session {
  email: string;
  journal: Journal;
  api: Api;
  status: Watchable<SessionStatus>;
  /** Setup was done before this phone signed in, so a missing profile is on its way. */
  expectsProfile: boolean;
  /** These two reject when it is wrong, and work offline. */
  checkPassword(password: string): Promise<void>;
  checkRecoveryKey(typed: string): Promise<void>;
  resume(password: string): Promise<void>;
  adopt(login: Login): Promise<void>;
  changePassword(password: string, newPassword: string): Promise<void>;
  proposeRecoveryKey(): Promise<RecoveryKey>;
  /** Works offline, where `status` shows the key as unsent. */
  confirmRecoveryKey(key: RecoveryKey): Promise<void>;
  /** Never rejects: whatever is left is done by the next call. */
  syncKeys(): Promise<void>;
  devices(): Promise<SignedInDevice[]>;
  signOutDevice(id: string): Promise<void>;
  close(): Promise<void>;
}

export async function openSession(ports: AccountPorts, account: SignedInAccount): Promise<Session> {
  const { cryptography, clock, network, lifecycle } = ports;
  const { email, notaryId, expectsProfile } = account;
  const keyring = createKeyring(ports, account);
  const { api, status } = keyring;

  const keys = await journalKeysOf(cryptography, account.accountKey);
  const connection = await ports.sqlite.open(account.databaseKey);
  const parts = { connection, cryptography, clock, network, lifecycle, api, keys, notaryId };
  const journal = await openJournal({ ...parts, expectsJournal: expectsProfile }).catch(
    async (error: unknown) => {
      await connection.close();
      throw error;
    },
  );

  const syncingKeys = new Mutex();
  const trySyncKeys = () => syncingKeys.runExclusive(() => syncKeys(keyring)).catch(() => undefined);

  return {
    email,
    journal,
    api,
    status,
    expectsProfile,
    checkPassword: async (password) =>
      checkPassword(keyring, await credentialsOf(cryptography, email, password)),
    checkRecoveryKey: (typed) => checkRecoveryKey(keyring, typed),
    resume: async (password) => resumeSession(keyring, await credentialsOf(cryptography, email, password)),
    adopt: (login) => adoptLogin(keyring, login),
    changePassword: (password, newPassword) => changePassword(keyring, password, newPassword),
    proposeRecoveryKey: () => proposeRecoveryKey(keyring),
    async confirmRecoveryKey(key) {
      // Learning of the latest key first lets this one replace it, whatever the phones' clocks say.
      await trySyncKeys();
      await adoptRecoveryKey(keyring, key);
      await trySyncKeys();
    },
    syncKeys: trySyncKeys,
    devices: async () => (await api.json(sessionList, 'GET', '/sessions')).sessions,
    async signOutDevice(id) {
      await api.send('DELETE', `/sessions/${id}`);
    },
    async close() {
      await keyring.close();
      await journal.close();
    },
  };
}
