import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { explain, ExplainedError } from '@/core/errors';
import { id as idFormat } from '@/core/formats/values';
import type { Journal } from '@/core/model/journal';
import { openDraft } from '@/core/rules/draft/open-draft';
import { EmptyState, FailedState, Screen, Skeleton } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useJournal, useSetting } from '@/providers/journal';

import { Editor } from './Editor';
import { UnlessGone } from '../drafts/UnlessGone';

async function load(journal: Journal, id: string) {
  if (!idFormat.safeParse(id).success) throw new ExplainedError('This link does not lead to a draft.');
  return openDraft(journal, id);
}

export function EditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const journal = useJournal();
  const template = useSetting('template');
  const commission = useSetting('profile')?.commission;
  const opened = useQuery({
    // Not under 'drafts': the open draft is ahead of the stored one.
    queryKey: ['editor', id],
    queryFn: () => load(journal, id),
    enabled: !!template && !!commission,
    staleTime: Infinity,
    gcTime: 0,
  });

  if (opened.data && template && commission) {
    return (
      <UnlessGone key={id} open={opened.data}>
        <Editor open={opened.data} template={template} commission={commission} />
      </UnlessGone>
    );
  }
  return (
    <Screen title="Draft" onBack={goBack}>
      {opened.isFetching && <Skeleton />}
      {opened.isError && !opened.isFetching && (
        <FailedState
          title="The draft didn’t open"
          message={explain(opened.error)}
          onRetry={() => void opened.refetch()}
        />
      )}
      {!opened.isEnabled && (
        <EmptyState
          icon="cloud-download-outline"
          title="Waiting for your commission and template"
          message="The draft opens as soon as they reach this phone. Check your connection."
        />
      )}
    </Screen>
  );
}
