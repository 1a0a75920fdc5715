import { Stack } from 'expo-router';

import { LayerHost } from '@/design';
import { LockGate } from '@/features/account/lock/LockGate';
import { ReportGate } from '@/features/account/lost/ReportGate';
import { SignerModeGate } from '@/features/recording/signer-mode/SignerModeGate';
import { SetupGate } from '@/features/settings/setup/SetupGate';
import { SessionProvider, useAccountState } from '@/providers/account';
import { useSyncStatus } from '@/providers/journal';
import { useStayAwake } from '@/providers/useStayAwake';

import { AfterFirstPage } from './AfterFirstPage';

/** Everything that stands between a route and the journal. */
export function JournalLayout() {
  const state = useAccountState();
  if (state.status !== 'open') return null;
  return (
    <SessionProvider session={state.session}>
      <AwakeWhileRestoring />
      <LockGate justSignedIn={state.justSignedIn}>
        <ReportGate>
          <SignerModeGate>
            <LayerHost>
              <SetupGate>
                <AfterFirstPage>
                  <Stack screenOptions={{ headerShown: false }} />
                </AfterFirstPage>
              </SetupGate>
            </LayerHost>
          </SignerModeGate>
        </ReportGate>
      </LockGate>
    </SessionProvider>
  );
}

function AwakeWhileRestoring() {
  useStayAwake(useSyncStatus(({ restoring, running }) => !!restoring && running));
  return null;
}
