import { useEffect } from 'react';

import { useServices } from './services';

/** A phone suspends the app when its screen sleeps. It also cannot lock itself meanwhile, so hold it briefly. */
export function useStayAwake(needed: boolean): void {
  const { keepAwake } = useServices();
  useEffect(() => (needed ? keepAwake() : undefined), [keepAwake, needed]);
}
