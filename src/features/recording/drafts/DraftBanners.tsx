import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { statesOf, type HeldCommission } from '@/core/model/commissions';
import type { Journal } from '@/core/model/journal';
import { stateName } from '@/core/rules/commission';
import { applyTemplate } from '@/core/rules/draft/apply-template';
import type { OpenDraft } from '@/core/rules/draft/open-draft';
import { unrecordedFields } from '@/core/rules/draft/unrecorded';
import { listInWords } from '@/core/rules/states/wording';
import { Banner } from '@/design';
import { useCommissions } from '@/providers/commissions';
import { useJournal } from '@/providers/journal';

interface DraftBannersProps {
  open: OpenDraft;
  commission: HeldCommission;
}

/** What another device or a change of commission has done to this draft. Usually nothing. */
export function DraftBanners({ open, commission }: DraftBannersProps) {
  return (
    <>
      <OtherVersion open={open} />
      <Unrecorded open={open} commission={commission} />
    </>
  );
}

async function findVersions({ drafts }: Journal, id: string, firstId: string) {
  const versions = (await drafts.list()).filter((draft) => (draft.versionOf ?? draft.id) === firstId);
  const [entry] = await drafts.entriesOf([id, firstId]);
  return { entry, otherId: versions.find((draft) => draft.id !== id)?.id };
}

function OtherVersion({ open }: { open: OpenDraft }) {
  const journal = useJournal();
  const { id, versionOf = id } = open.state.getState().draft;
  const { data: { entry, otherId } = {} } = useQuery({
    // Under 'drafts', it would run again at each keystroke.
    queryKey: ['items', 'versions', id, versionOf],
    queryFn: () => findVersions(journal, id, versionOf),
    gcTime: 0,
  });

  if (entry) {
    return (
      <Banner
        tone="warning"
        title={`Another version is already entry ${entry.seq}`}
        message="This one was kept because it differs. If it is the same act, delete this draft, and correct the entry if it lacks anything."
        action={{ label: 'See the entry', onPress: () => router.push(`/entry/${entry.id}`) }}
      />
    );
  }
  if (!otherId) return null;
  return (
    <Banner
      tone="warning"
      title="This draft has another version"
      message="Two devices changed it in ways that can’t be combined. Finish one and delete the other."
      action={{ label: 'Open the other', onPress: () => router.replace(`/draft/${otherId}`) }}
    />
  );
}

function Unrecorded({ open, commission }: DraftBannersProps) {
  const { template } = commission;
  const inOneState = statesOf(useCommissions()).length === 1;
  const labels = useStore(
    open.state,
    useShallow(({ draft }) => unrecordedFields(draft, template)),
  );
  if (!labels) return null;
  return (
    <Banner
      tone="warning"
      title={inOneState ? 'Your template has changed' : `Not in your ${stateName(commission)} template`}
      message={`The entry will leave out some of what this draft holds${labels.length > 0 ? ` under ${listInWords(labels)}` : ''}. ${inOneState ? 'To record it, change the template back.' : 'It stays in the draft until you submit.'}`}
      action={{
        label: 'Erase it from this draft',
        onPress: () => open.change((draft) => applyTemplate(draft, template)),
      }}
    />
  );
}
