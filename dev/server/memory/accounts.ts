import { forgetEverywhere } from './per-notary';
import type { Account, MailedCode, Session, SessionKey, SignOut } from '../../../backend/accounts/store';
import type { UnsentMail } from '../../../backend/mail/store';
import type { Store } from '../../../backend/store';

type AccountStores = Pick<Store, 'accounts' | 'sessions' | 'codes' | 'unsentMails'>;

export function memoryAccounts(startTrial: (notaryId: string, endsAt: Date) => void): AccountStores {
  const accounts = new Map<string, Account>();
  const sessions = new Map<string, Session>();
  const codes = new Map<string, MailedCode & { used?: boolean }>();
  const closed = new Map<string, Date>();
  const unsent = new Map<string, UnsentMail>();

  const withEmail = (email: string) => [...accounts.values()].find((account) => account.email === email);
  const isSession = (key: SessionKey) => (session: Session) =>
    session.notaryId === key.notaryId && session.id === key.id;

  const isStale = ({ id, changedAt }: Account) => accounts.get(id)?.changedAt !== changedAt;

  function setResetLogin(id: string, resetLoginHash: string | null) {
    const account = accounts.get(id);
    if (account) accounts.set(id, { ...account, resetLoginHash });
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

  function signOutOf(id: string, { except }: SignOut) {
    setResetLogin(id, null);
    for (const [hash, code] of codes) if (code.notaryId === id && !code.used) codes.delete(hash);
    endSessions(id, (session) => session.id !== except);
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
      async replace(before, after, signOut) {
        if (isStale(before)) return 'stale';
        if ((withEmail(after.email)?.id ?? after.id) !== after.id) return 'email_taken';
        accounts.set(after.id, { ...after, resetLoginHash: accounts.get(after.id)?.resetLoginHash ?? null });
        if (signOut) signOutOf(after.id, signOut);
        return 'replaced';
      },
      awaitingDeletion: async (dueBy) =>
        [...accounts.values()].filter(({ deleteAt }) => deleteAt && (!dueBy || new Date(deleteAt) <= dueBy)),
      async close(account, at) {
        if (isStale(account)) return false;
        signOutOf(account.id, {});
        closed.set(account.id, at);
        forgetEverywhere(account.id);
        return accounts.delete(account.id);
      },
      closedAt: async (id) => closed.get(id),
      eraseClosed: async () => {},
      signEveryoneOut: async () => accounts.forEach(({ id }) => signOutOf(id, {})),
    },

    sessions: {
      async add(session, tokenHash, { loginHash, proofHash }) {
        endSessions(session.notaryId, ({ expiresAt }) => expiresAt <= session.createdAt);
        const account = accounts.get(session.notaryId);
        if (account?.loginHash !== loginHash || account.proofHash !== proofHash) return false;
        sessions.set(tokenHash, session);
        return true;
      },
      byToken: async (tokenHash) => sessions.get(tokenHash),
      ofNotary: async (id) => [...sessions.values()].filter(({ notaryId }) => notaryId === id),
      renew: async (key, lastSeenAt, expiresAt) => updateSession(key, { used: true, lastSeenAt, expiresAt }),
      markProven: async (key) => updateSession(key, { proven: true, resetLoginHash: null }),
      remove: async (key) => endSessions(key.notaryId, isSession(key)),
    },

    codes: {
      add: async (code) => void codes.set(code.longHash, code),
      find: async (notaryId, hash) =>
        [...codes.values()].find(
          (code) => code.notaryId === notaryId && [code.shortHash, code.longHash].includes(hash),
        ),
      async redeem({ notaryId, longHash }, resetLoginHash) {
        const code = codes.get(longHash);
        if (!code || code.used) return false;
        code.used = true;
        setResetLogin(notaryId, resetLoginHash);
        return true;
      },
    },

    unsentMails: {
      put: async (mail) => void unsent.set(mail.id, mail),
      due: async (now, limit) =>
        [...unsent.values()]
          .filter(({ dueAt }) => dueAt <= now)
          .sort((a, b) => +a.dueAt - +b.dueAt)
          .slice(0, limit),
      remove: async (id) => void unsent.delete(id),
    },
  };
}
