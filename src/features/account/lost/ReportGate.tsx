import type { ReactNode } from 'react';

import { Curtain } from '@/design';
import { useSessionStatus } from '@/providers/account';

import { ReportedScreen } from './ReportedScreen';
import { NewRecoveryKey } from '../security/NewRecoveryKey';

/** What a report of a lost phone leaves to do: the password on every other phone, and a new recovery key. */
export function ReportGate({ children }: { children: ReactNode }) {
  const { locked, recoveryKey } = useSessionStatus();
  const newKey = recoveryKey === 'retired' && <NewRecoveryKey subtitle="Your old one no longer works" />;
  return <Curtain cover={locked ? <ReportedScreen /> : newKey}>{children}</Curtain>;
}
