import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useStore } from 'zustand';

import { explain, ExplainedError } from '@/core/errors';
import { id as idFormat } from '@/core/formats/values';
import type { Journal } from '@/core/model/journal';
import { commissionOfDraft } from '@/core/rules/draft/commission';
import { openDraft, type OpenDraft } from '@/core/rules/draft/open-draft';
import { FailedState, Screen, Skeleton } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useCommissions } from '@/providers/commissions';
import { useJournal } from '@/providers/journal';
import { useToday } from '@/providers/useNow';

import { Editor } from './Editor';
import { UnlessGone } from '../drafts/UnlessGone';

async function load(journal: Journal, id: string) {
  if (!idFormat.safeParse(id).success) throw new ExplainedError('This link does not lead to a draft.');
  return openDraft(journal, id);
}

function UnderItsCommission({ open }: { open: OpenDraft }) {
  const held = useCommissions();
  const today = useToday();
  const commission = useStore(open.state, ({ draft }) => commissionOfDraft(held, draft, today));
  return commission && <Editor open={open} commission={commission} />;
}

export function EditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const journal = useJournal();
  const opened = useQuery({
    // Not under 'drafts': the open draft is ahead of the stored one.
    queryKey: ['editor', id],
    queryFn: () => load(journal, id),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (opened.data) {
    return (
      <UnlessGone key={id} open={opened.data}>
        <UnderItsCommission open={opened.data} />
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
    </Screen>
  );
}
