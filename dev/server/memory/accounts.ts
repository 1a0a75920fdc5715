import type { Account, ResetCode, Session, SessionKey } from '../../../backend/accounts/store';
import type { Store } from '../../../backend/store';

type AccountStores = Pick<Store, 'accounts' | 'sessions' | 'resetCodes'>;

export function memoryAccounts(startTrial: (notaryId: string, endsAt: Date) => void): AccountStores {
  const accounts = new Map<string, Account>();
  const sessions = new Map<string, Session>();
  const codes = new Map<string, ResetCode & { used: boolean }>();

  const withEmail = (email: string) => [...accounts.values()].find((account) => account.email === email);
  const isSession = (key: SessionKey) => (session: Session) =>
    session.notaryId === key.notaryId && session.id === key.id;

  function updateAccount(id: string, change: (account: Account) => Partial<Account>) {
    const account = accounts.get(id);
    if (account) accounts.set(id, { ...account, ...change(account) });
  }

  function updateSession(key: SessionKey, change: Partial<Session>) {
    for (const [token, session] of sessions) {
      if (isSession(key)(session)) sessions.set(token, { ...session, ...change });
    }
  }

  function endSessions(notaryId: string, ends: (session: Session) => boolean = () => true) {
    for (const [token, session] of sessions) {
      if (session.notaryId === notaryId && ends(session)) sessions.delete(token);
    }
  }

  return {
    accounts: {
      async add(account, trialEndsAt) {
        if (accounts.has(account.id) || withEmail(account.email)) return false;
        accounts.set(account.id, account);
        startTrial(account.id, trialEndsAt);
        return true;
      },
      byId: async (id) => accounts.get(id),
      byEmail: async (email) => withEmail(email),
      async changeLogin(account, { loginHash, byPassword, keepSessionId }) {
        if (accounts.get(account.id)?.loginHash !== account.loginHash) return false;
        updateAccount(account.id, ({ keys }) => ({ loginHash, keys: { ...keys, byPassword } }));
        if (loginHash !== account.loginHash) endSessions(account.id, ({ id }) => id !== keepSessionId);
        return true;
      },
      changeRecoveryKey: async (id, byRecoveryKey) =>
        updateAccount(id, ({ keys }) => ({ keys: { ...keys, byRecoveryKey } })),
      async changeEmail(id, email) {
        if ((withEmail(email)?.id ?? id) !== id) return false;
        updateAccount(id, () => ({ email }));
        endSessions(id);
        codes.delete(id);
        return true;
      },
    },

    sessions: {
      async add(session, tokenHash, loginHash) {
        endSessions(session.notaryId, ({ expiresAt }) => expiresAt <= session.createdAt);
        if (accounts.get(session.notaryId)?.loginHash !== loginHash) return false;
        sessions.set(tokenHash, session);
        return true;
      },
      byToken: async (tokenHash) => sessions.get(tokenHash),
      ofNotary: async (id) => [...sessions.values()].filter(({ notaryId }) => notaryId === id),
      renew: async (key, lastSeenAt, expiresAt) => updateSession(key, { lastSeenAt, expiresAt }),
      markProven: async (key) => updateSession(key, { proven: true }),
      remove: async (key) => endSessions(key.notaryId, isSession(key)),
    },

    resetCodes: {
      async put(notaryId, codeHash, expiresAt) {
        codes.set(notaryId, { codeHash, expiresAt, tries: 0, used: false });
      },
      async countTry(notaryId) {
        const code = codes.get(notaryId);
        return code && { ...code, tries: ++code.tries };
      },
      async redeem(notaryId, codeHash, loginHash) {
        const code = codes.get(notaryId);
        if (code?.codeHash !== codeHash || code.used) return false;
        code.used = true;
        updateAccount(notaryId, () => ({ loginHash }));
        endSessions(notaryId);
        return true;
      },
    },
  };
}
