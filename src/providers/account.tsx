import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { createAccount, type Account, type AccountState } from '@/core/account/account';
import { keepInSync } from '@/core/account/keep-in-sync';
import type { SessionStatus } from '@/core/account/keyring';
import type { Session } from '@/core/account/session';

import { JournalProvider } from './journal';
import { usePhone } from './services';
import { useProvided } from './useProvided';

const AccountContext = createContext<Account | null>(null);
const SessionContext = createContext<Session | null>(null);

export function AccountProvider({ children }: { children: ReactNode }) {
  const phone = usePhone();
  const [account] = useState(() => createAccount(phone));
  useEffect(() => {
    const stopSyncing = keepInSync(account);
    void account.start();
    return () => {
      stopSyncing();
      void account.close();
    };
  }, [account]);
  return <AccountContext value={account}>{children}</AccountContext>;
}

export function SessionProvider({ session, children }: { session: Session; children: ReactNode }) {
  return (
    <SessionContext value={session}>
      <JournalProvider journal={session.journal}>{children}</JournalProvider>
    </SessionContext>
  );
}

export const useAccount = (): Account => useProvided(AccountContext, 'an account');
export const useAccountState = (): AccountState => useStore(useAccount().state);

export const useSession = (): Session => useProvided(SessionContext, 'a signed-in notary');
/** Without a new selector at each render, React misses what changes while an `<Activity>` is hidden. */
export const useSessionStatus = (): SessionStatus => useStore(useSession().status, (status) => status);
