import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { watchTaskActivity } from '@/components/tasks/task-activity';
import { useServices } from '@/providers/services';

import { signOut, useViewerSession } from './session-store';

const IDLE_MINUTES = 15;
const CHECK_EVERY_MS = 1_000;
const ACTIVITY = ['pointerdown', 'keydown', 'wheel'];

export function useIdleSignOut(): void {
  const { clock } = useServices();
  const session = useViewerSession((state) => state.session);

  useEffect(() => {
    if (!session) return;
    let lastActive = clock.now().getTime();
    // Compared by the clock, since timers stand still while a computer sleeps.
    function check(active: boolean) {
      const now = clock.now().getTime();
      if (now - lastActive >= IDLE_MINUTES * millisecondsInMinute)
        signOut(`You were signed out after ${IDLE_MINUTES} idle minutes.`);
      else if (active) lastActive = now;
    }

    const listening = new AbortController();
    for (const type of ACTIVITY) {
      window.addEventListener(type, () => check(true), {
        capture: true,
        passive: true,
        signal: listening.signal,
      });
    }
    // A long export counts as activity.
    const unwatch = watchTaskActivity(() => check(true));
    const timer = setInterval(() => check(false), CHECK_EVERY_MS);
    return () => {
      listening.abort();
      unwatch();
      clearInterval(timer);
    };
  }, [clock, session]);
}
