import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { OpenDraft } from '@/core/rules/draft/open-draft';
import { EmptyState, Screen } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useJournal, useSyncStatus } from '@/providers/journal';

/** Shows the editor until its draft is submitted or deleted elsewhere. */
export function UnlessGone({ open, children }: { open: OpenDraft; children: ReactNode }) {
  const gone = useStore(open.state, (state) => state.gone);
  const [wasShown] = useState(!gone);
  return gone ? <Gone id={open.state.getState().draft.id} wasShown={wasShown} /> : children;
}

function Gone({ id, wasShown }: { id: string; wasShown: boolean }) {
  const journal = useJournal();
  // The entry may still be on its way.
  const syncing = useSyncStatus(({ running }) => running);
  const entries = useQuery({
    queryKey: ['entries', 'of-draft', id],
    queryFn: () => journal.drafts.entriesOf([id]),
  });
  const entry = entries.data?.at(-1);

  if (entry && !wasShown) return <Redirect href={`/entry/${entry.id}`} />;
  return (
    <Screen title="Draft" onBack={goBack}>
      {entry && (
        <EmptyState
          icon="lock-closed-outline"
          title={`This draft is now entry ${entry.seq}`}
          message="It was submitted on another device."
          action={{ label: 'See the entry', onPress: () => router.replace(`/entry/${entry.id}`) }}
        />
      )}
      {!entry && !entries.isPending && !syncing && (
        <EmptyState
          icon="document-outline"
          title="This draft is gone"
          message="It was submitted or deleted on another device."
          action={{ label: 'Go to Drafts', onPress: () => router.dismissTo('/drafts') }}
        />
      )}
    </Screen>
  );
}
