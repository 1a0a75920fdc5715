import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { FlatList } from 'react-native';

import { explain } from '@/core/errors';
import { EmptyState, FailedState, Screen, Skeleton, useBottomClearance } from '@/design';
import { useNewEntry } from '@/features/journal/useNewEntry';
import { useOpenEditor } from '@/navigation/useOpenEditor';
import { useJournal } from '@/providers/journal';

import { DraftCard } from './DraftCard';
import { useDeleteDraft } from './useDeleteDraft';

export function DraftsScreen() {
  const journal = useJournal();
  const newEntry = useNewEntry();
  const openEditor = useOpenEditor();
  const deleteDraft = useDeleteDraft();
  const paddingBottom = useBottomClearance();
  const drafts = useQuery({
    queryKey: ['drafts'],
    queryFn: () => journal.drafts.list(),
    // Beneath the editor, it would read every draft again at each keystroke.
    subscribed: useIsFocused(),
  });

  if (drafts.isSuccess && drafts.data.length > 0) {
    return (
      <Screen title="Drafts" scrolls={false}>
        <FlatList
          data={drafts.data}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <DraftCard
              draft={item}
              onOpen={() => openEditor(item.id)}
              onDelete={() => deleteDraft(item.id)}
            />
          )}
          contentContainerStyle={{ paddingBottom }}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Drafts">
      {drafts.isPending && <Skeleton />}
      {drafts.isError && (
        <FailedState
          title="The drafts didn’t load"
          message={explain(drafts.error)}
          onRetry={() => void drafts.refetch()}
        />
      )}
      {drafts.isSuccess && (
        <EmptyState
          icon="document-text-outline"
          title="No drafts"
          message="Prepare an entry ahead of time and finish it at the signing. Drafts stay on this phone."
          action={{ label: 'Start a draft', onPress: newEntry }}
        />
      )}
    </Screen>
  );
}
