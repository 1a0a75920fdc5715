import { useCallback, useRef, type ReactNode } from 'react';

import { useLayers } from './LayerHost';

type Answer = (accepted: boolean) => void;

let sheetsOpened = 0;

/** Opens a sheet from an event handler, and resolves to its answer. Asking again answers no to the last one. */
export function useSheetAnswer(): (render: (answer: Answer) => ReactNode) => Promise<boolean> {
  const layers = useLayers();
  const answerLast = useRef<Answer>(undefined);
  return useCallback(
    (render) =>
      new Promise((resolve) => {
        const id = `sheet-${++sheetsOpened}`;
        answerLast.current?.(false);
        answerLast.current = (accepted) => {
          layers.remove(id);
          resolve(accepted);
        };
        layers.show(id, { content: render(answerLast.current), modal: true });
      }),
    [layers],
  );
}
