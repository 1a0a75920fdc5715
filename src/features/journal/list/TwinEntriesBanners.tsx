import { useQuery } from '@tanstack/react-query';

import type { Twins } from '@/core/model/journal';
import { listInWords } from '@/core/rules/states/wording';
import { Banner, useChoose, useToast } from '@/design';
import { useJournal } from '@/providers/journal';
import { useShowFailure } from '@/providers/useShowFailure';

const KEEP = 'keep';

const numbersOf = (entries: Twins['entries']) => listInWords(entries.map(({ seq }) => String(seq)));

/** Two devices can each submit the same draft before they sync. */
export function TwinEntriesBanners() {
  const journal = useJournal();
  const choose = useChoose();
  const toast = useToast();
  const showFailure = useShowFailure();
  const twins = useQuery({ queryKey: ['entries', 'twins'], queryFn: () => journal.drafts.twins() });

  async function settle({ draftId, entries }: Twins) {
    const choice = await choose({
      title: 'Void one of them?',
      message:
        'A void entry keeps its number and stays in your journal, marked Void. Its fees no longer count.',
      options: [
        ...entries.map(({ id, seq }) => ({ value: id, label: `Void entry ${seq}` })),
        {
          value: KEEP,
          label: entries.length === 2 ? 'Keep both' : 'Keep them all',
          detail: 'They record separate acts',
        },
      ],
    });
    if (choice === KEEP) return journal.drafts.keepTwins(draftId);
    const voided = entries.find(({ id }) => id === choice);
    if (!voided) return;
    // It names no number, since one that is not synced yet can still change.
    await journal.correct(voided.id, {
      text: 'Recorded twice: the same draft was submitted on two devices.',
      void: true,
    });
    toast(`Entry ${voided.seq} is void`);
  }

  return twins.data?.map((each) => (
    <Banner
      key={each.draftId}
      tone="warning"
      title={`Entries ${numbersOf(each.entries)} came from one draft`}
      message="It was submitted on more than one device. If they record the same act, void one."
      action={{ label: 'Void one, or keep them', onPress: () => void settle(each).catch(showFailure) }}
    />
  ));
}
