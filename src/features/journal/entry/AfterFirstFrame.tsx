import { useDeferredValue, type ReactNode } from 'react';

/** For what starts out of view, so that the screen appears without waiting for it. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
