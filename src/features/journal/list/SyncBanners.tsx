import { formatNumber } from '@/core/model/display';
import { Banner, ProgressBar } from '@/design';
import { useSessionStatus } from '@/providers/account';
import { useJournal, useSyncStatus } from '@/providers/journal';

import { TwinEntriesBanners } from './TwinEntriesBanners';
import { UnreadBanner } from './UnreadBanner';

export function SyncBanners() {
  const { sync } = useJournal();
  const { online, running, error, repairing, restoring, notices } = useSyncStatus((status) => status);
  const { ended } = useSessionStatus();
  // A long round would otherwise go on under the failure of the one before it.
  const isRecovering = repairing || (running && !!restoring);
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
      {repairing ? (
        <Banner
          tone="warning"
          title="Repairing your journal"
          message="Its file on this phone is damaged. Keep Sealbook open while it saves everything it can."
        />
      ) : (
        <UnreadBanner />
      )}
      {restoring && !repairing && <RestoringBanner {...restoring} />}
      {!online && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          message="You’re offline. Entries are saved on this phone and sync when you reconnect."
          action={retry}
        />
      )}
      {online && !!error && !ended && !isRecovering && (
        <Banner tone="warning" title="Sync didn’t finish" message={error} action={retry} />
      )}
    </>
  );
}

function RestoringBanner({ done, total }: { done: number; total: number }) {
  const waiting = total > 0 ? 'Your entries are here, and the rest is on its way' : 'Waiting for the server';
  const progress = done < total ? `${formatNumber(done)} of ${formatNumber(total)} so far` : waiting;
  return (
    <Banner
      icon="cloud-download"
      title="Restoring your journal"
      message={`${progress}. You can record new entries meanwhile.`}
    >
      {done < total && <ProgressBar label="Restoring your journal" done={done} total={total} />}
    </Banner>
  );
}
