import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';

import { formatCount } from '@/core/model/display';
import { isSigned } from '@/core/rules/draft/signer-mode';
import { Banner } from '@/design';
import { openEditor } from '@/navigation/open-editor';
import { useJournal } from '@/providers/journal';

/** A signature that is not submitted is not in the journal yet. An editor names its own draft in `besides`. */
export function SignedDraftsBanner({ besides }: { besides?: string }) {
  const journal = useJournal();
  const { data: [first, ...others] = [] } = useQuery({
    // An editor's keystrokes change the drafts, and must not have them all read again.
    queryKey: besides ? ['drafts-besides', besides] : ['drafts'],
    queryFn: () => journal.drafts.list(),
    select: (drafts) => drafts.filter((draft) => draft.id !== besides && isSigned(draft)),
    subscribed: useIsFocused(),
  });
  if (!first) return null;

  const showDrafts = besides ? router.dismissTo : router.navigate;
  return (
    <Banner
      tone="warning"
      message={`${formatCount(others.length + 1, 'signed entry is', 'signed entries are')} not submitted`}
      action={{
        label: 'Finish',
        onPress: () => (others.length > 0 ? showDrafts('/drafts') : openEditor(first.id)),
      }}
    />
  );
}
