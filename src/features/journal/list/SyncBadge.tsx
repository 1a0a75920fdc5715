import { StyleSheet } from 'react-native';

import { formatCount } from '@/core/model/display';
import { Pill, Touchable } from '@/design';
import { useJournal, useSyncStatus } from '@/providers/journal';

/** Counts the entries that exist only on this phone. */
export function SyncBadge() {
  const { sync } = useJournal();
  const waiting = useSyncStatus((status) => status.unsyncedEntries);
  if (waiting === 0) return null;
  return (
    <Touchable
      testID="sync-badge"
      aria-label={`${formatCount(waiting, 'entry', 'entries')} not synced. Sync now`}
      onPress={() => void sync.now()}
      style={styles.badge}
    >
      <Pill tone="warning" label={`${waiting} to sync`} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ badge: { justifyContent: 'center' } });
