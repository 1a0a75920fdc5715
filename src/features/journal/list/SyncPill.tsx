import { memo } from 'react';

import type { SyncState } from '@/core/model/source';
import { Icon, Pill, type IconName, type Tone } from '@/design';

export const SYNC_LOOKS: Record<SyncState, { label: string; tone: Tone; icon: IconName }> = {
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-done-outline' },
  syncing: { label: 'Syncing', tone: 'accent', icon: 'cloud-upload-outline' },
  local: { label: 'Waiting to sync', tone: 'warning', icon: 'cloud-offline-outline' },
  error: { label: 'Sync failed', tone: 'warning', icon: 'alert-circle-outline' },
};

export const SyncPill = ({ state }: { state: SyncState }) => <Pill {...SYNC_LOOKS[state]} />;

/** For a list, where being synced is the rule and takes no words. */
export const SyncMark = memo(function SyncMark({ state }: { state: SyncState }) {
  const { label, tone, icon } = SYNC_LOOKS[state];
  if (state === 'synced') return <Icon name={icon} ink={tone} size={18} />;
  return <Pill tone={tone} label={state === 'local' ? 'Waiting' : label} />;
});
