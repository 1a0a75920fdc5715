import type { Clock } from '@/core/ports/clock';
import type { Lifecycle } from '@/core/ports/lifecycle';
import { systemClock } from '@/platform/clock';

import { switches } from '../switches';

const SHOWN_AWAY_MS = 300;

export const lifecycle: Lifecycle = {
  watch: (listener) =>
    switches.subscribe(({ phase }, before) => {
      if (phase !== before.phase) listener(phase);
    }),
};

let behindMs = 0;
export const clock: Clock = { ...systemClock, now: () => new Date(Date.now() - behindMs) };

/** The app leaves that long ago and comes back now, so the clock ends up right. */
export async function leaveFor(milliseconds: number): Promise<void> {
  behindMs = milliseconds;
  switches.setState({ phase: 'inactive' });
  switches.setState({ phase: 'background' });
  await new Promise((resolve) => setTimeout(resolve, SHOWN_AWAY_MS));
  behindMs = 0;
  switches.setState({ phase: 'active' });
}
