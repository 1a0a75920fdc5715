import { Mutex } from 'async-mutex';

import { changeEmail, confirmEmail, mailAddressCode } from './change-email';
import { changePassword } from './change-password';
import { adoptRecoveryKey, proposeRecoveryKey } from './change-recovery-key';
import { blameField, credentialsOf } from './credentials';
import { wrongPassword } from './field-error';
import { checkChangedPassword, checkRecoveryKey, disputeReport } from './identify-notary';
import { openKeyring, type Keyring, type SessionStatus } from './keyring';
import type { Login } from './login';
import { openJournal } from './open-journal';
import type { AccountPorts } from './ports';
import { reportLost } from './report-lost';
import { adoptLogin, resumeSession } from './resume-session';
import type { SignedInAccount } from './saved-account';
import { syncKeys } from './sync-keys';
import { toHex } from '../bytes';
import type { RecoveryKey } from '../formats/encryption/recovery-key';
import { sessionList, type SignedInDevice } from '../formats/wire/accounts';
import type { Journal, Watchable } from '../model/journal';
import type { Api } from '../sync/api/api';

/** A notary's open journal and account on this phone. It outlives the server's sessions. */
export interface Session {
  readonly email: string;
  journal: Journal;
  api: Api;
  status: Watchable<SessionStatus>;
  /** Setup was done before this phone signed in, so a missing profile is on its way. */
  expectsProfile: boolean;
  /** These two reject when it is wrong, and work offline. */
  checkPassword(password: string): Promise<void>;
  checkRecoveryKey(typed: string): Promise<void>;
  /** `email` is the account's address, if that has changed elsewhere or must change now. */
  resume(password: string, email?: string): Promise<void>;
  adopt(login: Login, recoveryKey?: RecoveryKey): Promise<void>;
  changePassword(password: string, newPassword: string): Promise<void>;
  /** Gives the account a new key, retires the recovery key, and locks every other phone. */
  reportLost(password: string, newPassword?: string): Promise<void>;
  /** Opens a locked phone's own copy, with the password and recovery key from before the report. */
  disputeReport(password: string, recoveryKey: string): Promise<void>;
  /** To the account's address, or to the one it is to have. */
  mailAddressCode(email: string): Promise<void>;
  confirmEmail(code: string): Promise<void>;
  changeEmail(email: string, code: string, password: string): Promise<void>;
  requestDeletion(password: string): Promise<void>;
  cancelDeletion(): Promise<void>;
  proposeRecoveryKey(): Promise<RecoveryKey>;
  /** Works offline, where `status` shows the key as unsent. */
  confirmRecoveryKey(key: RecoveryKey): Promise<void>;
  /** The notary has heard that another phone's recovery key stands in place of this one's. */
  acceptOtherRecoveryKey(): Promise<void>;
  /** Resolves to whether all was done, and never rejects: whatever is left is done by the next call. */
  syncKeys(): Promise<boolean>;
  devices(): Promise<SignedInDevice[]>;
  signOutDevice(id: string): Promise<void>;
  close(): Promise<void>;
}

export async function openSession(ports: AccountPorts, account: SignedInAccount): Promise<Session> {
  const { cryptography, clock, network, lifecycle } = ports;
  const { notaryId, expectsProfile } = account;
  const keyring = await openKeyring(ports, account);
  const { api, status, journalKeys: keys } = keyring;

  const parts = { sqlite: ports.sqlite, cryptography, clock, network, lifecycle, api, keys, notaryId };
  const journal = await openJournal({
    ...parts,
    databaseKey: account.databaseKey,
    expectsJournal: expectsProfile,
  });

  // One at a time, so that no late reply undoes a change of keys.
  const turns = new Mutex();
  const inTurn =
    <Inputs extends unknown[]>(operation: (keyring: Keyring, ...inputs: Inputs) => Promise<unknown>) =>
    async (...inputs: Inputs) =>
      void (await turns.runExclusive(() => operation(keyring, ...inputs)));
  const trySyncKeys = () =>
    inTurn(syncKeys)().then(
      () => true,
      () => false,
    );

  /** For a request that can be repeated, and whose outcome the phone then reads back. */
  const thenSyncKeys: typeof inTurn = (operation) =>
    inTurn((_, ...inputs) => operation(keyring, ...inputs).then(() => syncKeys(keyring), blameField));

  const credentialsFor = (password: string) => credentialsOf(cryptography, keyring.saved().email, password);

  return {
    get email() {
      return keyring.saved().email;
    },
    journal,
    api,
    status,
    expectsProfile,
    async checkPassword(password) {
      const credentials = await credentialsFor(password);
      if (await keyring.opens(credentials.wrapping, keyring.saved().keys.byPassword)) return;
      if (!keyring.saved().ended) throw wrongPassword();
      await inTurn(checkChangedPassword)(credentials);
    },
    checkRecoveryKey: (typed) => checkRecoveryKey(keyring, typed),
    resume: inTurn(resumeSession),
    adopt: inTurn(adoptLogin),
    async changePassword(password, newPassword) {
      await inTurn(changePassword)(password, newPassword);
      await trySyncKeys();
    },
    reportLost: inTurn(reportLost),
    disputeReport: async (password, typed) => disputeReport(keyring, await credentialsFor(password), typed),
    mailAddressCode: (email) => mailAddressCode(keyring, email),
    confirmEmail: thenSyncKeys(confirmEmail),
    changeEmail: thenSyncKeys(changeEmail),
    requestDeletion: thenSyncKeys(async (_, password: string) => {
      const { loginSecret } = await credentialsFor(password);
      await api.send('PUT', '/account/deletion', { body: { loginSecret: toHex(loginSecret) } });
    }),
    cancelDeletion: thenSyncKeys(() => api.send('DELETE', '/account/deletion')),
    proposeRecoveryKey: () => proposeRecoveryKey(keyring),
    async confirmRecoveryKey(key) {
      // Learning of the latest key first lets this one replace it, whatever the phones' clocks say.
      await trySyncKeys();
      await inTurn(adoptRecoveryKey)(key);
      await trySyncKeys();
    },
    acceptOtherRecoveryKey: () => keyring.update(() => ({ recoveryKeyOvertaken: false })),
    syncKeys: trySyncKeys,
    devices: async () => (await api.json(sessionList, 'GET', '/sessions')).sessions,
    signOutDevice: thenSyncKeys((_, id: string) => api.send('DELETE', `/sessions/${id}`)),
    async close() {
      await keyring.close();
      await journal.close();
    },
  };
}
