import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApi, type Api } from '../api/api';
import { ExplainedError } from '../errors';
import type { AccountPorts } from './ports';
import { saveAccount, type SignedInAccount } from './saved-account';

export interface SessionStatus {
  /** The server wants the password again. Recording goes on meanwhile. */
  ended: boolean;
  /** The server was restored from a backup that predates the current password. */
  passwordRolledBack: boolean;
  /** `unsent` is confirmed by the notary and waiting for a connection. */
  recoveryKey: 'none' | 'unsent' | 'in-effect';
}

/** A signed-in phone's keys and token, as each operation on them sees them. */
export interface Keyring {
  ports: AccountPorts;
  api: Api;
  status: StoreApi<SessionStatus>;
  saved(): SignedInAccount;
  /** Takes effect once it is in secure storage. */
  update(change: (saved: SignedInAccount) => Partial<SignedInAccount>): Promise<void>;
  /** Refuses later updates, so that a late reply cannot put keys back on a wiped phone. */
  close(): Promise<void>;
}

function recoveryKeyStatus({ keys, recoveryKeyUnsent }: SignedInAccount): SessionStatus['recoveryKey'] {
  if (!keys.byRecoveryKey) return 'none';
  return recoveryKeyUnsent ? 'unsent' : 'in-effect';
}

export function createKeyring(ports: AccountPorts, account: SignedInAccount): Keyring {
  let saved = account;
  let closed = false;
  const writing = new Mutex();
  const status = createStore<SessionStatus>(() => ({
    ended: false,
    passwordRolledBack: false,
    recoveryKey: recoveryKeyStatus(saved),
  }));

  return {
    ports,
    status,
    api: createApi(ports.transport, {
      token: () => saved.token,
      onEnded(token) {
        if (token === saved.token) status.setState({ ended: true });
      },
    }),
    saved: () => saved,
    update: (change) =>
      writing.runExclusive(async () => {
        if (closed) throw new ExplainedError('You are signed out.');
        const next = { ...saved, ...change(saved) };
        if (JSON.stringify(next) === JSON.stringify(saved)) return;
        await saveAccount(ports.secrets, next);
        saved = next;
        status.setState({ recoveryKey: recoveryKeyStatus(saved) });
      }),
    close: () =>
      writing.runExclusive(() => {
        closed = true;
      }),
  };
}
