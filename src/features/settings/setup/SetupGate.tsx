import type { ReactNode } from 'react';

import { NewRecoveryKey } from '@/features/account/security/NewRecoveryKey';
import { useSession, useSessionStatus } from '@/providers/account';
import { useSetting } from '@/providers/journal';

import { AwaitingProfileScreen } from './AwaitingProfileScreen';
import { CommissionSteps } from './CommissionSteps';

/** The step follows from what is saved, so Setup carries on wherever it was cut off. */
export function SetupGate({ children }: { children: ReactNode }) {
  const { expectsProfile } = useSession();
  const { recoveryKey } = useSessionStatus();
  // A recovery key without a profile: the phone's file was damaged, and the server has the profile.
  const wasSetUp = expectsProfile || recoveryKey !== 'none';
  if (!useSetting('profile')) return wasSetUp ? <AwaitingProfileScreen /> : <CommissionSteps />;
  return recoveryKey === 'none' ? <NewRecoveryKey subtitle="Step 3 of 3" /> : children;
}
