import type { Clock } from '../ports/clock';

const LONGEST_WAIT_MS = 3_000;

/** What the notary waits for goes ahead of a restore, which would share the signal and the thread with it. */
export interface RightOfWay {
  takeFor<Result>(work: Promise<Result>): Promise<Result>;
  /** Resolves once that work has ended, or has taken too long. */
  give(): Promise<unknown>;
}

export function createRightOfWay(clock: Clock): RightOfWay {
  let taken: Promise<unknown> = Promise.resolve();
  return {
    takeFor(work) {
      const ended = new Promise<void>((resolve) => {
        const stopWaiting = clock.after(LONGEST_WAIT_MS, resolve);
        void Promise.allSettled([work]).then(stopWaiting).then(resolve);
      });
      taken = taken.then(() => ended);
      return work;
    },
    give: () => taken,
  };
}
