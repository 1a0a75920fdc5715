import type { JournalEntry } from '@/core/model/source';
import { UNREAD_WORDS } from '@/core/model/unread';
import { Banner } from '@/design';

/** Whatever sets this entry apart from an ordinary one. */
export function EntryNotices({ entry, voided }: { entry: JournalEntry; voided: boolean }) {
  const { record, seq, formerSeqs, syncError, unreadCorrection } = entry;
  const unread = unreadCorrection && UNREAD_WORDS[unreadCorrection];
  return (
    <>
      {unread && <Banner tone="warning" title={unread.title} message={unread.correction} />}
      {voided && (
        <Banner
          tone="warning"
          title="Void"
          message="A correction marked this entry void. It stays in the journal and counts toward no total."
        />
      )}
      {!!record.declinedReason && (
        <Banner tone="neutral" icon="hand-left" title="Declined" message={record.declinedReason} />
      )}
      {formerSeqs.length > 0 && (
        <Banner
          title="Renumbered"
          message={`Recorded as entry ${formerSeqs.join(', then ')}, and now entry ${seq}. Its time and content are unchanged.`}
        />
      )}
      {!!syncError && (
        <Banner tone="warning" title="Safe on this phone, but not synced" message={syncError} />
      )}
      {record.location.status === 'unavailable' && (
        <Banner
          tone="warning"
          icon="location"
          title="Location unavailable"
          message="This entry was submitted without a GPS location."
        />
      )}
    </>
  );
}
