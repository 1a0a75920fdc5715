import type { Clock } from '../../core/ports/clock';
import { systemClock } from '../clock';

/** A hidden tab gets one timer a second at best, which would stall long work at each pause. Messages are not slowed. */
export const browserClock: Clock = {
  ...systemClock,
  after(milliseconds, task) {
    if (milliseconds > 0) return systemClock.after(milliseconds, task);
    const { port1, port2 } = new MessageChannel();
    const cancel = () => {
      port1.onmessage = null;
      port1.close();
    };
    port1.onmessage = () => {
      cancel();
      task();
    };
    port2.postMessage(null);
    return cancel;
  },
};
