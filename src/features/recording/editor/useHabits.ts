import { useQuery } from '@tanstack/react-query';

import { statesOf } from '@/core/model/commissions';
import { habitsOf, type Habits } from '@/core/rules/draft/habits';
import { useCommissions } from '@/providers/commissions';
import { useJournal } from '@/providers/journal';

const LATEST_ENTRIES = 30;
const NO_HABITS = habitsOf([]);

/** Read once for each visit to the editor, so that suggestions never move under a thumb. */
export function useHabits(draftId: string, state: string): Habits {
  const journal = useJournal();
  // One state's usual fee may be above another's maximum.
  const filter = statesOf(useCommissions()).length > 1 ? { commission: state } : {};
  const { data } = useQuery({
    queryKey: ['habits', draftId, state],
    queryFn: async () =>
      habitsOf((await journal.entries(filter, { order: 'newest', limit: LATEST_ENTRIES })).items),
    staleTime: Infinity,
    gcTime: 0,
  });
  return data ?? NO_HABITS;
}
