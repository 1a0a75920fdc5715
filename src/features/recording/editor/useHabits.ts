import { useQuery } from '@tanstack/react-query';

import { habitsOf, type Habits } from '@/core/rules/draft/habits';
import { useJournal } from '@/providers/journal';

const LATEST_ENTRIES = 30;
const NO_HABITS = habitsOf([]);

/** Read once for each visit to the editor, so that suggestions never move under a thumb. */
export function useHabits(draftId: string): Habits {
  const journal = useJournal();
  const { data } = useQuery({
    queryKey: ['habits', draftId],
    queryFn: async () =>
      habitsOf((await journal.entries({}, { order: 'newest', limit: LATEST_ENTRIES })).items),
    staleTime: Infinity,
    gcTime: 0,
  });
  return data ?? NO_HABITS;
}
