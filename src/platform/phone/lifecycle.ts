import { AppState } from 'react-native';

import type { Lifecycle } from '../../core/ports/lifecycle';

export const lifecycle: Lifecycle = {
  watch(listener) {
    const changes = AppState.addEventListener('change', (state) =>
      listener(state === 'active' || state === 'background' ? state : 'inactive'),
    );
    return () => changes.remove();
  },
};

/** Runs the task once the app has been in front for that long at a stretch. Returns a function that cancels it. */
export function afterTimeInFront(milliseconds: number, task: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restart(state: string | null) {
    clearTimeout(timer);
    if (state === 'background') return;
    timer = setTimeout(() => {
      changes.remove();
      task();
    }, milliseconds);
  }
  const changes = AppState.addEventListener('change', restart);
  restart(AppState.currentState);
  return () => {
    changes.remove();
    clearTimeout(timer);
  };
}
