import type { EntryLocation } from '../../model/entry';
import type { Clock } from '../../ports/clock';
import type { Fix, Locator } from '../../ports/location';

const FRESH_FOR_MS = 120_000;
const REFRESH_AFTER_MS = 60_000;
const RETRY_AFTER_MS = 1_000;
const LONGEST_WAIT_MS = 10_000;

interface LocationTracker {
  /** Keeps a fresh fix at hand until the function that it returns is called. */
  start(): () => void;
  /** At once with a fresh fix at hand, and within ten seconds without one. */
  current(): Promise<EntryLocation>;
}

function locationOf(fix: Fix | null): EntryLocation {
  if (!fix) return { status: 'unavailable' };
  const accuracyM = fix.accuracyM !== null && fix.accuracyM >= 0 ? fix.accuracyM : undefined;
  return { status: 'ok', lat: fix.lat, lng: fix.lng, accuracyM };
}

export function trackLocation(locator: Locator, clock: Clock): LocationTracker {
  const waiting = new Set<(fix: Fix | null) => void>();
  let latest: Fix | null = null;
  let started = false;
  let cancelNext: (() => void) | undefined;

  const isFresh = ({ takenAt }: Fix) => Math.abs(clock.now().getTime() - takenAt) <= FRESH_FOR_MS;

  async function ask() {
    const fix = await locator.locate().catch(() => null);
    latest = fix;
    if (!fix || isFresh(fix)) waiting.forEach((settle) => settle(fix));

    cancelNext?.();
    // After a refusal, asking on a timer would put the system's prompt in front of a signer.
    if (fix && started) cancelNext = clock.after(waiting.size > 0 ? RETRY_AFTER_MS : REFRESH_AFTER_MS, ask);
  }

  return {
    start() {
      started = true;
      void ask();
      return () => {
        started = false;
        cancelNext?.();
      };
    },
    async current() {
      if (latest && isFresh(latest)) return locationOf(latest);
      return new Promise((resolve) => {
        const settle = (fix: Fix | null) => {
          waiting.delete(settle);
          stopWaiting();
          resolve(locationOf(fix));
        };
        const stopWaiting = clock.after(LONGEST_WAIT_MS, () => settle(null));
        waiting.add(settle);
        void ask();
      });
    },
  };
}
