import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { accessOf, KNOWN_SUBSCRIPTION, type Access } from '@/core/account/subscription/access';
import { refreshSubscription, type SubscriptionPorts } from '@/core/account/subscription/refresh';
import { useSession } from '@/providers/account';
import { useDeviceValue, useJournal, useSyncStatus } from '@/providers/journal';
import { usePhone } from '@/providers/services';
import { useNow } from '@/providers/useNow';

export function useSubscriptionPorts(): SubscriptionPorts {
  const { billing, clock } = usePhone();
  return { api: useSession().api, billing, clock, device: useJournal().device };
}

/** Undefined until this phone has heard from the server. */
export function useAccess(): Access | undefined {
  const known = useDeviceValue(KNOWN_SUBSCRIPTION);
  const now = useNow();
  return known && accessOf(known, now);
}

/** Asks the server on mounting, and whenever the app or the network comes back. */
export function useSubscriptionRefresh() {
  const ports = useSubscriptionPorts();
  const { lifecycle } = usePhone();
  const online = useSyncStatus((status) => status.online);
  const refresh = useQuery({
    queryKey: ['subscription'],
    queryFn: () => refreshSubscription(ports),
    enabled: online,
  });
  const { refetch } = refresh;
  useEffect(
    () =>
      lifecycle.watch((phase) => {
        if (phase === 'active') void refetch();
      }),
    [lifecycle, refetch],
  );
  return refresh;
}
