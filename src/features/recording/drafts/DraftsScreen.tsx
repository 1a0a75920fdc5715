import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { FlatList } from 'react-native';

import { explain } from '@/core/errors';
import { formatTime, localDateOf } from '@/core/model/display';
import type { Draft } from '@/core/model/draft';
import { formatAppointment } from '@/core/rules/draft/appointment';
import { isSigned } from '@/core/rules/draft/signer-mode';
import { formatDay, placeInGroup } from '@/core/rules/listing';
import { Button, EmptyState, FailedState, GroupSlice, Screen, Skeleton, useBottomClearance } from '@/design';
import { useRecordingGate } from '@/features/account/subscription/useRecordingGate';
import { useNewEntry } from '@/features/journal/useNewEntry';
import { openEditor } from '@/navigation/open-editor';
import { useJournal } from '@/providers/journal';
import { useServices } from '@/providers/services';
import { useToday } from '@/providers/useNow';

import { DraftRow } from './DraftRow';
import { useDeleteDraft } from './useDeleteDraft';

export function DraftsScreen() {
  const journal = useJournal();
  const { clock } = useServices();
  const today = useToday();
  const newEntry = useNewEntry();
  const deleteDraft = useDeleteDraft();
  const paddingBottom = useBottomClearance();
  const drafts = useQuery({
    queryKey: ['drafts'],
    queryFn: () => journal.drafts.list(),
    // Beneath the editor, it would read every draft again at each keystroke.
    subscribed: useIsFocused(),
  });

  const mayRecord = useRecordingGate();
  const paste = (
    <Button label="Paste an order" variant="text" onPress={() => mayRecord() && router.navigate('/paste')} />
  );

  const offsetAt = (at: string) => clock.utcOffsetMinutes(new Date(at));
  function headingOf(draft: Draft) {
    const at = draft.appointmentAt;
    if (isSigned(draft)) return 'Signed, not submitted';
    return at ? formatDay(localDateOf(at, offsetAt(at)), today) : 'No appointment';
  }
  function timeOf(draft: Draft) {
    const at = draft.appointmentAt;
    return at && (isSigned(draft) ? formatAppointment(at, clock) : formatTime(at, offsetAt(at)));
  }

  if (drafts.isSuccess && drafts.data.length > 0) {
    const signedFirst = [...drafts.data.filter(isSigned), ...drafts.data.filter((draft) => !isSigned(draft))];
    return (
      <Screen title="Drafts" actions={paste} scrolls={false}>
        <FlatList
          data={signedFirst}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => {
            const { first, last } = placeInGroup(signedFirst, index, headingOf);
            return (
              <GroupSlice title={first ? headingOf(item) : undefined} last={last}>
                <DraftRow
                  draft={item}
                  when={timeOf(item)}
                  onOpen={() => openEditor(item.id)}
                  onDelete={() => deleteDraft(item)}
                />
              </GroupSlice>
            );
          }}
          contentContainerStyle={{ paddingBottom }}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Drafts" actions={paste}>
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
          message="Prepare an entry ahead of time and finish it at the signing, on this device or another."
          action={{ label: 'Start a draft', onPress: newEntry }}
        />
      )}
    </Screen>
  );
}
