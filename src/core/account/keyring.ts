import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ExplainedError } from '../errors';
import type { AccountPorts } from './ports';
import { saveAccount, type SignedInAccount } from './saved-account';
import { isWrappingOf, type WrappingKey } from '../formats/encryption/wrapped-key';
import { createApi, type Api } from '../sync/api/api';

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
  opens(wrapping: WrappingKey, wrapped: string | null): Promise<boolean>;
  /** Takes effect once it is in secure storage. */
  update(change: (saved: SignedInAccount) => Partial<SignedInAccount>): Promise<void>;
  /** Refuses later updates, so that a late reply cannot put keys back on a wiped phone. */
  close(): Promise<void>;
}

function statusOf({ ended, passwordRolledBack, keys, recoveryKeyUnsent }: SignedInAccount): SessionStatus {
  const confirmed = recoveryKeyUnsent ? 'unsent' : 'in-effect';
  return { ended, passwordRolledBack, recoveryKey: keys.byRecoveryKey ? confirmed : 'none' };
}

export function createKeyring(ports: AccountPorts, account: SignedInAccount): Keyring {
  let saved = account;
  let closed = false;
  const writing = new Mutex();
  const status = createStore(() => statusOf(saved));

  const update: Keyring['update'] = (change) =>
    writing.runExclusive(async () => {
      if (closed) throw new ExplainedError('You are signed out.');
      const next = { ...saved, ...change(saved) };
      if (JSON.stringify(next) === JSON.stringify(saved)) return;
      await saveAccount(ports.secrets, next);
      saved = next;
      status.setState(statusOf(saved));
    });

  // If this is not saved, the next request finds it out again.
  const onEnded = (refused: string) =>
    void update(({ token }) => (token === refused ? { ended: true } : {})).catch(() => undefined);

  return {
    ports,
    status,
    api: createApi(ports.transport, { token: () => saved.token, onEnded }),
    saved: () => saved,
    opens: (wrapping, wrapped) => isWrappingOf(ports.cryptography, wrapping, wrapped, saved.accountKey),
    update,
    close: () =>
      writing.runExclusive(() => {
        closed = true;
      }),
  };
}
