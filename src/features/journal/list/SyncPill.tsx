import type { SyncState } from '@/core/model/source';
import { Pill, type IconName, type Tone } from '@/design';

export const SYNC_LOOKS: Record<SyncState, { label: string; tone: Tone; icon: IconName }> = {
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-done-outline' },
  syncing: { label: 'Syncing', tone: 'accent', icon: 'cloud-upload-outline' },
  local: { label: 'Waiting to sync', tone: 'warning', icon: 'cloud-offline-outline' },
  error: { label: 'Sync failed', tone: 'warning', icon: 'alert-circle-outline' },
};

export const SyncPill = ({ state }: { state: SyncState }) => <Pill {...SYNC_LOOKS[state]} />;
