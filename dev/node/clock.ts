import type { Clock } from '../../src/core/ports/clock';
import { systemClock } from '../../src/platform/clock';

export interface SettableClock extends Clock {
  /** Stops the clock at a moment, and in a time zone. With no arguments it follows the system's again. */
  set(at?: Date | string, utcOffsetMinutes?: number, timeZone?: string): void;
  /** Moves it on and runs the tasks that fall due. A task with a delay runs in no other way. */
  advance(milliseconds: number): void;
  /** How long each waiting task still has to go. */
  pending(): number[];
}

export function settableClock(): SettableClock {
  const tasks = new Set<{ remaining: number; task(): void }>();
  let stoppedAt: number | undefined;
  let offsetMinutes: number | undefined;
  let zone: string | undefined;
  let advanced = 0;

  return {
    now: () => new Date((stoppedAt ?? Date.now()) + advanced),
    utcOffsetMinutes: (at) => offsetMinutes ?? systemClock.utcOffsetMinutes(at),
    timeZone: () => (offsetMinutes === undefined ? systemClock.timeZone() : zone),
    pending: () => Array.from(tasks, ({ remaining }) => remaining),

    after(remaining, task) {
      if (remaining === 0) {
        const immediate = setImmediate(task);
        return () => clearImmediate(immediate);
      }
      const waiting = { remaining, task };
      tasks.add(waiting);
      return () => void tasks.delete(waiting);
    },

    set(at, utcOffsetMinutes, timeZone) {
      zone = timeZone;
      stoppedAt = at === undefined ? undefined : new Date(at).getTime();
      offsetMinutes = utcOffsetMinutes;
      advanced = 0;
    },

    advance(milliseconds) {
      advanced += milliseconds;
      for (const waiting of [...tasks]) {
        waiting.remaining -= milliseconds;
        if (waiting.remaining <= 0 && tasks.delete(waiting)) waiting.task();
      }
    },
  };
}
