import type { Clock } from '../core/ports/clock';

export const systemClock: Clock = {
  now: () => new Date(),
  utcOffsetMinutes: (at) => 0 - at.getTimezoneOffset(),
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone || undefined,
  after(milliseconds, task) {
    const timer = setTimeout(task, milliseconds);
    return () => clearTimeout(timer);
  },
};
