import { useEffect, useEffectEvent, useState } from 'react';

import { usePhone } from '@/providers/services';

/**
 * Keeps the system's scanner open while it is `wanted`, and returns a way to open it again after the notary has
 * swiped it away. Returns nothing on a phone that has none.
 */
export function useSystemScanner(
  wanted: boolean,
  onRead: (payload: string) => void,
): (() => void) | undefined {
  const [scanner, setScanner] = useState(usePhone().barcodeCamera.systemScanner);
  const open = () => void scanner?.open().catch(() => setScanner(undefined));

  const openAtOnce = useEffectEvent(open);
  const read = useEffectEvent(onRead);
  useEffect(() => {
    if (!wanted || !scanner) return;
    const stopWatching = scanner.watch((payload) => read(payload));
    openAtOnce();
    return () => {
      stopWatching();
      scanner.close();
    };
  }, [wanted, scanner]);

  return scanner && open;
}
