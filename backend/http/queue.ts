import { Semaphore } from 'async-mutex';

import { busy } from '../refusal';

interface QueueSizes {
  atOnce: number;
  atOnceForEach: number;
  /** Past this many, running or waiting, a party is told to try again. */
  placesForEach: number;
}

/** Each party waits in a line of its own for the common one, so that a long line holds up nobody else. */
export function fairQueue({ atOnce, atOnceForEach, placesForEach }: QueueSizes) {
  const common = new Semaphore(atOnce);
  const lines = new Map<string, { turns: Semaphore; length: number }>();

  return async <Result>(party: string, work: () => Promise<Result>): Promise<Result> => {
    const line = lines.get(party) ?? { turns: new Semaphore(atOnceForEach), length: 0 };
    if (line.length === placesForEach) throw busy();
    lines.set(party, line);
    line.length += 1;
    try {
      return await line.turns.runExclusive(() => common.runExclusive(work));
    } finally {
      if (--line.length === 0) lines.delete(party);
    }
  };
}
