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
