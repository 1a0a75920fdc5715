import { router } from 'expo-router';
import { useCallback } from 'react';

import { KNOWN_SUBSCRIPTION, mayRecord } from '@/core/account/subscription/access';
import { useJournal } from '@/providers/journal';
import { useServices } from '@/providers/services';

/** Answers whether a new entry may be started or submitted, and opens the Paywall when not. */
export function useRecordingGate(): () => boolean {
  const { device } = useJournal();
  const { clock } = useServices();
  return useCallback(() => {
    const allowed = mayRecord(device.read(KNOWN_SUBSCRIPTION), clock.now());
    if (!allowed) router.navigate('/paywall');
    return allowed;
  }, [device, clock]);
}
