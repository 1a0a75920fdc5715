import { KNOWN_SUBSCRIPTION } from '@/core/account/subscription/access';
import { warningsAboutClock } from '@/core/rules/draft/clock';
import type { Warning } from '@/core/rules/draft/warnings';
import { useJournal } from '@/providers/journal';
import { useServices } from '@/providers/services';

/** The subscription is asked for whenever the app or the network comes back, and brings the server's time. */
export function useClockWarnings(): () => Promise<Warning[]> {
  const journal = useJournal();
  const { clock } = useServices();
  return async () => {
    const [last] = (await journal.entries({}, { order: 'newest', limit: 1 })).items;
    return warningsAboutClock(clock, {
      lastReply: journal.device.read(KNOWN_SUBSCRIPTION),
      lastEntry: last && { seq: last.seq, submittedAt: last.record.submittedAt },
    });
  };
}
