import { StyleSheet } from 'react-native';

import { formatCount } from '@/core/model/display';
import { Pill, Touchable } from '@/design';
import { useJournal, useSyncStatus } from '@/providers/journal';

/** Counts the entries and corrections that exist only on this phone. */
export function SyncBadge() {
  const { sync } = useJournal();
  const entries = useSyncStatus((status) => status.unsyncedEntries);
  const corrections = useSyncStatus((status) => status.unsyncedCorrections);
  const waiting = entries + corrections;
  if (waiting === 0) return null;
  const counted = [
    entries > 0 && formatCount(entries, 'entry', 'entries'),
    corrections > 0 && formatCount(corrections, 'correction'),
  ];
  return (
    <Touchable
      testID="sync-badge"
      aria-label={`${counted.filter(Boolean).join(' and ')} not synced. Sync now`}
      onPress={() => void sync.now()}
      style={styles.badge}
    >
      <Pill tone="warning" label={`${waiting} to sync`} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ badge: { justifyContent: 'center' } });
