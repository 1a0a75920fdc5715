import { formatNumber } from '@/core/model/display';
import { Banner, ProgressBar } from '@/design';
import { useSessionStatus } from '@/providers/account';
import { useJournal, useSyncStatus } from '@/providers/journal';

import { TwinEntriesBanners } from './TwinEntriesBanners';

export function SyncBanners() {
  const { sync } = useJournal();
  const { online, error, restoring, notices } = useSyncStatus((status) => status);
  const { ended } = useSessionStatus();
  const retry = { label: 'Retry', onPress: () => void sync.now() };
  return (
    <>
      <TwinEntriesBanners />
      {notices.map(({ id, title, message }) => (
        <Banner
          key={id}
          tone="warning"
          title={title}
          message={message}
          action={{ label: 'Got it', onPress: () => void sync.dismiss(id) }}
        />
      ))}
      {restoring && (
        <Banner
          icon="cloud-download"
          title="Restoring your journal"
          message={`${formatNumber(restoring.done)} of ${formatNumber(restoring.total)} so far. You can record new entries meanwhile.`}
        >
          <ProgressBar label="Restoring your journal" {...restoring} />
        </Banner>
      )}
      {!online && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          message="You’re offline. Entries are saved on this phone and sync when you reconnect."
          action={retry}
        />
      )}
      {online && !!error && !ended && (
        <Banner tone="warning" title="Sync didn’t finish" message={error} action={retry} />
      )}
    </>
  );
}
