import { formatCount } from '@/core/model/display';
import { newerRecords } from '@/core/model/unread';
import { Banner } from '@/design';
import { useSyncStatus } from '@/providers/journal';

/** Stays for as long as the journal holds something that this app cannot read. */
export function UnreadBanner({ lacking = 'Search and totals' }: { lacking?: string }) {
  const newer = useSyncStatus((status) => status.unread.newer);
  const damaged = useSyncStatus((status) => status.unread.damaged);
  if (newer + damaged === 0) return null;
  const sentences = [
    newer > 0 && `${newerRecords(newer)}.`,
    damaged > 0 && `${formatCount(damaged, 'record is', 'records are')} damaged on this phone.`,
    `${lacking} leave ${newer + damaged === 1 ? 'it' : 'them'} out.`,
  ];
  return (
    <Banner
      tone="warning"
      title={newer > 0 ? 'Update Sealbook' : 'Part of your journal can’t be read'}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
