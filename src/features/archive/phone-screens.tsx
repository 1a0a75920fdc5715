import { useState, type ReactNode } from 'react';

import { EmptyState, Screen } from '@/design';
import { useNotaryUnlock } from '@/features/lock/useNotaryUnlock';
import { goBack } from '@/navigation/go-back';
import { useSyncStatus } from '@/providers/journal';

import { ArchiveScreen } from './ArchiveScreen';
import { CheckJournalScreen } from './CheckJournalScreen';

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
  const restoring = useSyncStatus((status) => !!status.restoring);
  const [waiting, setWaiting] = useState(restoring);
  if (!waiting || !restoring) return children;
  return (
    <Screen title={title} onBack={goBack}>
      <EmptyState
        icon="cloud-download-outline"
        title="Your journal is still restoring"
        message="This phone doesn’t have every entry yet. This screen opens as soon as it does."
        action={{ label: 'Go on with part of it', onPress: () => setWaiting(false) }}
      />
    </Screen>
  );
}
