import { useEffect, useState } from 'react';

import { localDateOf } from '@/core/model/display';

import { usePhone } from './services';

/** The time as of when the app last came forward: fresh enough for counting days. */
export function useNow(): Date {
  const { clock, lifecycle } = usePhone();
  const [now, setNow] = useState(() => clock.now());
  useEffect(
    () =>
      lifecycle.watch((phase) => {
        if (phase === 'active') setNow(clock.now());
      }),
    [clock, lifecycle],
  );
  return now;
}

export function useToday(): string {
  const now = useNow();
  return localDateOf(now, usePhone().clock.utcOffsetMinutes(now));
}
