import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ExplainedError } from '../errors';
import type { AccountPorts } from './ports';
import { saveAccount, type SignedInAccount } from './saved-account';
import { journalKeysOf, type JournalKeys } from '../formats/encryption/keys';
import { isWrappingOf, type WrappingKey } from '../formats/encryption/wrapped-key';
import { createApi, type Api } from '../sync/api/api';

export interface SessionStatus {
  email: string;
  /** Unknown until the server has said. */
  emailConfirmed?: boolean;
  /** The server wants the password again. Recording goes on meanwhile. */
  ended: boolean;
  /** A phone was reported lost, and only the password can show that it is not this one. */
  locked: boolean;
  /** The server has gone back to an earlier password, and this phone could not put the later one back. */
  passwordRolledBack: boolean;
  /**
   * `retired` by Report lost. `unsent` is confirmed by the notary and waiting for a connection.
   * `overtaken`: meanwhile another phone made one, which stands.
   */
  recoveryKey: 'none' | 'retired' | 'unsent' | 'overtaken' | 'in-effect';
  deleteAt?: string;
  deleted: boolean;
}

/** A signed-in phone's keys and token, as each operation on them sees them. */
export interface Keyring {
  ports: AccountPorts;
  api: Api;
  status: StoreApi<SessionStatus>;
  journalKeys: JournalKeys;
  saved(): SignedInAccount;
  opens(wrapping: WrappingKey, wrapped: string | null): Promise<boolean>;
  /** Takes effect once it is in secure storage. */
  update(change: (saved: SignedInAccount) => Partial<SignedInAccount>): Promise<void>;
  /** Refuses later updates, so that a late reply cannot put keys back on a wiped phone. */
  close(): Promise<void>;
}

function recoveryKeyOf(saved: SignedInAccount): SessionStatus['recoveryKey'] {
  if (!saved.keys.byRecoveryKey) return saved.earlierKeys.length > 0 ? 'retired' : 'none';
  if (saved.recoveryKeyOvertaken) return 'overtaken';
  return saved.recoveryKeyUnsent ? 'unsent' : 'in-effect';
}

const statusOf = (saved: SignedInAccount): SessionStatus => ({
  email: saved.email,
  emailConfirmed: saved.details?.emailConfirmed,
  ended: saved.ended,
  locked: saved.reported === 'locked',
  passwordRolledBack: saved.passwordRolledBack,
  recoveryKey: recoveryKeyOf(saved),
  deleteAt: saved.details?.deleteAt ?? undefined,
  deleted: !!saved.deleted,
});

export async function openKeyring(ports: AccountPorts, account: SignedInAccount): Promise<Keyring> {
  const keysFrom = ({ accountKey, earlierKeys }: SignedInAccount) =>
    journalKeysOf(ports.cryptography, accountKey, earlierKeys);
  const journalKeys = await keysFrom(account);
  let saved = account;
  let closed = false;
  const writing = new Mutex();
  const status = createStore(() => statusOf(saved));

  const update: Keyring['update'] = (change) =>
    writing.runExclusive(async () => {
      if (closed) throw new ExplainedError('You are signed out.');
      const next = { ...saved, ...change(saved) };
      if (JSON.stringify(next) === JSON.stringify(saved)) return;
      const keys = next.earlierKeys === saved.earlierKeys ? journalKeys : await keysFrom(next);
      await saveAccount(ports.secrets, next);
      Object.assign(journalKeys, keys);
      saved = next;
      status.setState(statusOf(saved));
    });

  // If this is not saved, the next request finds it out again.
  const onEnded = (refused: string) =>
    void update(({ token }) => (token === refused ? { ended: true } : {})).catch(() => undefined);

  return {
    ports,
    status,
    journalKeys,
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
