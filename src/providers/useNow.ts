import { millisecondsInMinute } from 'date-fns/constants';
import { use, useEffect, useState } from 'react';

import { today } from '@/core/model/display';
import type { Clock } from '@/core/ports/clock';

import { PhoneContext, useServices } from './services';

/** Reads the clock again as each minute starts, and when the app comes forward, since timers sleep with it. */
function useClockReading<Reading>(read: (clock: Clock) => Reading): Reading {
  const { clock } = useServices();
  const lifecycle = use(PhoneContext)?.lifecycle;
  const [reading, setReading] = useState(() => read(clock));
  useEffect(() => {
    const waitForMinute = () =>
      clock.after(millisecondsInMinute - (clock.now().getTime() % millisecondsInMinute), refresh);
    let cancel = waitForMinute();
    function refresh() {
      setReading(read(clock));
      cancel();
      cancel = waitForMinute();
    }
    const unwatch = lifecycle?.watch((phase) => phase === 'active' && refresh());
    return () => {
      cancel();
      unwatch?.();
    };
  }, [clock, lifecycle, read]);
  return reading;
}

const now = (clock: Clock) => clock.now();

/** The time, to the minute. */
export const useNow = (): Date => useClockReading(now);

/** The local date, which changes at midnight. */
export const useToday = (): string => useClockReading(today);
