import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { KNOWN_SUBSCRIPTION } from '@/core/account/subscription/access';
import type { Journal } from '@/core/model/journal';
import { warningsAboutClock } from '@/core/rules/draft/clock';
import type { Warning } from '@/core/rules/draft/warnings';
import { useJournal } from '@/providers/journal';
import { useServices } from '@/providers/services';

const lastEntryQuery = (journal: Journal) =>
  queryOptions({
    queryKey: ['entries', 'last'],
    async queryFn() {
      const [last] = (await journal.entries({}, { order: 'newest', limit: 1 })).items;
      return { lastEntry: last && { seq: last.seq, submittedAt: last.record.submittedAt } };
    },
    // It holds until the entries change.
    staleTime: Infinity,
  });

/** The subscription is asked for whenever the app or the network comes back, and brings the server's time. */
export function useClockWarnings(): () => Promise<Warning[]> {
  const journal = useJournal();
  const { clock } = useServices();
  const queries = useQueryClient();
  // Read ahead, so that Submit does not wait for it.
  useQuery({ ...lastEntryQuery(journal), notifyOnChangeProps: [] });
  return async () => {
    const { lastEntry } = await queries.fetchQuery(lastEntryQuery(journal));
    return warningsAboutClock(clock, { lastReply: journal.device.read(KNOWN_SUBSCRIPTION), lastEntry });
  };
}
