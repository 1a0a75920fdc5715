import { useCallback, useId, type ReactNode } from 'react';

import { useLayers } from '@/design';

/** Opens a sheet from an event handler, and resolves to the answer that closes it. */
export function useSheetAnswer() {
  const layers = useLayers();
  const id = useId();
  return useCallback(
    <Answer = void>(render: (close: (answer: Answer) => void) => ReactNode) =>
      new Promise<Answer>((resolve) => {
        const content = render((answer) => {
          layers.remove(id);
          resolve(answer);
        });
        layers.show(id, { content, modal: true });
      }),
    [layers, id],
  );
}
