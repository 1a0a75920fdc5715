import { useState } from 'react';

import { explain } from '@/core/errors';
import { deliver, type Make, type NextVolume, type Outcome, type Way } from '@/core/output/deliver';
import { useAnnounce } from '@/design';
import { useServices } from '@/providers/services';

import { useLongTask } from './useLongTask';

const DONE: Record<Way, string> = { print: 'printed', share: 'shared', save: 'saved' };

/** Prints, shares or saves what `make` makes. For the usual buttons, use `DeliverActions`. */
export function useDelivery(make: Make, onPrinted?: () => void, onGone?: () => void) {
  const { printer, files } = useServices();
  const [lastWay, setLastWay] = useState<Way>('save');
  /** What follows each volume that has gone. After the last one, that is nothing. */
  const [gone, setGone] = useState<(NextVolume | undefined)[]>([]);
  const next = gone.at(-1);

  const task = useLongTask(async (report, way: Way) => {
    let passed = next ? gone : [];
    setGone(passed);
    setLastWay(way);
    const onVolume = (following?: NextVolume) => setGone((passed = [...passed, following]));
    const outcome = await deliver(way, next?.make ?? make, { printer, files, report, onVolume });
    return { outcome, inVolumes: !!passed[0], whole: passed.length > 0 && !passed.at(-1) };
  });

  const outcome: Outcome | undefined = task.error
    ? {
        tone: 'warning',
        title: `${next ? `Volume ${next.number} was not` : 'Nothing was'} ${DONE[lastWay]}`,
        message: explain(task.error),
      }
    : task.result?.outcome;
  // A banner of this tone is not spoken by itself.
  useAnnounce(outcome?.tone === 'accent' && outcome.title);

  return {
    running: task.running,
    progress: task.progress,
    cancel: task.cancel,
    outcome,
    /** The volume that `start` goes on with. Without one, it starts from the beginning. */
    nextVolume: next?.number,
    /** The volume that went last. Its dialog may only have been closed, so `goBack` returns to it. */
    lastVolume: gone[0] && gone.length,
    goBack() {
      task.cancel();
      setGone(gone.slice(0, -1));
    },
    start: (way: Way) =>
      task.start(way, ({ inVolumes, whole }) => {
        if (whole) onGone?.();
        if (way === 'print' && !inVolumes) onPrinted?.();
      }),
  };
}
