import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  accessOf,
  KNOWN_SUBSCRIPTION,
  PENDING_PURCHASE,
  type Access,
} from '@/core/account/subscription/access';
import { refreshSubscription, type SubscriptionPorts } from '@/core/account/subscription/refresh';
import { useSession } from '@/providers/account';
import { useDeviceValue, useJournal, useSyncStatus } from '@/providers/journal';
import { usePhone } from '@/providers/services';
import { useNow } from '@/providers/useNow';

const RETRY_PENDING_MS = 30_000;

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

/** Asks the server on mounting, whenever the app or the network comes back, and while a purchase is pending. */
export function useSubscriptionRefresh() {
  const ports = useSubscriptionPorts();
  const { lifecycle } = usePhone();
  const online = useSyncStatus((status) => status.online);
  const refresh = useQuery({
    queryKey: ['subscription'],
    queryFn: () => refreshSubscription(ports),
    enabled: online,
    refetchInterval: !!useDeviceValue(PENDING_PURCHASE) && RETRY_PENDING_MS,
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
