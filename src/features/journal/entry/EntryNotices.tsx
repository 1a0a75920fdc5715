import type { EntryRecord } from '@/core/model/entry';
import { occasionOf } from '@/core/model/occasion';
import { currentStanding } from '@/core/model/parts';
import type { JournalEntry } from '@/core/model/source';
import { UNREAD_WORDS } from '@/core/model/unread';
import { Banner } from '@/design';

/** Whatever sets this entry apart from an ordinary one. `record` is as corrected. */
export function EntryNotices({ entry, record }: { entry: JournalEntry; record: EntryRecord }) {
  const { seq, formerSeqs, syncError, unreadCorrection } = entry;
  const unread = unreadCorrection && UNREAD_WORDS[unreadCorrection];
  return (
    <>
      {unread && <Banner tone="warning" title={unread.title} message={unread.correction} />}
      {currentStanding(entry).voided && (
        <Banner
          tone="warning"
          title="Void"
          message="A correction marked this entry void. It stays in the journal and counts toward no total."
        />
      )}
      {!!record.declinedReason && (
        <Banner tone="neutral" icon="hand-left" title="Declined" message={record.declinedReason} />
      )}
      {!!record.lateReason && <Banner icon="time" title="Late entry" message={record.lateReason} />}
      {formerSeqs.length > 0 && (
        <Banner
          title="Renumbered"
          message={`Recorded as entry ${formerSeqs.join(', then ')}, and now entry ${seq}. Its time and content are unchanged.`}
        />
      )}
      {!!syncError && (
        <Banner tone="warning" title="Safe on this phone, but not synced" message={syncError} />
      )}
      {occasionOf(record).location.status === 'unavailable' && !record.lateReason && (
        <Banner
          tone="warning"
          icon="location"
          title="Location unavailable"
          message="The phone had no GPS location at the time of the act."
        />
      )}
    </>
  );
}
