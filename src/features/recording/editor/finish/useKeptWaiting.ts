import { useEffect, useState } from 'react';

/** A spinner for less than this would only flash, and drawing it would hold up the work. */
const NOTICEABLE_MS = 250;

/** Whether the work has gone on long enough to be worth saying so. */
export function useKeptWaiting(working: boolean): boolean {
  const [waited, setWaited] = useState(false);
  useEffect(() => {
    if (!working) return;
    const timer = setTimeout(() => setWaited(true), NOTICEABLE_MS);
    return () => {
      clearTimeout(timer);
      setWaited(false);
    };
  }, [working]);
  return waited;
}
