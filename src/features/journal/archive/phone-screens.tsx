import { useState, type ReactNode } from 'react';

import { Screen } from '@/design';
import { useNotaryUnlock } from '@/features/account/lock/useNotaryUnlock';
import { goBack } from '@/navigation/go-back';

import { ArchiveScreen } from './ArchiveScreen';
import { CheckJournalScreen } from './CheckJournalScreen';
import { StillRestoring, useRestoring } from '../list/StillRestoring';

export const PhoneCheckScreen = () => (
  <OnceRestored title="Check journal">
    <CheckJournalScreen onBack={goBack} />
  </OnceRestored>
);

export function PhoneArchiveScreen() {
  const unlock = useNotaryUnlock();
  return (
    <OnceRestored title="Export archive">
      <ArchiveScreen unlock={() => unlock('Export your whole journal')} onBack={goBack} />
    </OnceRestored>
  );
}

/** Keeps part of a journal from passing for the whole of it. */
function OnceRestored({ title, children }: { title: string; children: ReactNode }) {
  const restoring = useRestoring();
  const [waiting, setWaiting] = useState(restoring);
  if (!waiting || !restoring) return children;
  return (
    <Screen title={title} onBack={goBack}>
      <StillRestoring action={{ label: 'Go on with part of it', onPress: () => setWaiting(false) }} />
    </Screen>
  );
}
