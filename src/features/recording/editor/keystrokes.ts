import type { Watchable } from '@/core/model/journal';

/** Lets a typed character show before what follows from it, such as the summary and the fees, is drawn. */
export function keystrokesFirst(state: Pick<Watchable<unknown>, 'subscribe'>) {
  const waiting = new Set<() => void>();
  let typing = false;

  function catchUp() {
    waiting.forEach((redraw) => redraw());
    waiting.clear();
  }

  return {
    /** Hears of a keystroke in the next task, and of any other change at once. */
    follow: (redraw: () => void) => state.subscribe(() => (typing ? waiting.add(redraw) : redraw())),

    /** The change itself is made, and starts saving, at once. */
    asKeystroke(change: () => void): void {
      typing = true;
      try {
        change();
      } finally {
        typing = false;
        setTimeout(catchUp);
      }
    },
  };
}
