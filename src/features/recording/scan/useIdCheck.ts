import { useEffect, useRef, useState } from 'react';

import { checkLicenseSignature } from '@/core/capture/signed-license';
import type { IdCheck } from '@/core/model/vocabulary';
import { usePhone } from '@/providers/services';

/** Resolves to nothing where nothing could be checked. */
export type PendingCheck = Promise<IdCheck | undefined>;

/** Checks a barcode's signature once the screen is drawn, and goes on if the screen is left. */
export function useIdCheck(payload?: string) {
  const { licenseKeys } = usePhone();
  const [idCheck, setIdCheck] = useState<IdCheck>();
  const pending = useRef<PendingCheck>(undefined);
  useEffect(() => {
    if (!payload) return;
    pending.current = new Promise((drawn) => setTimeout(drawn))
      .then(() => checkLicenseSignature(payload, licenseKeys))
      .then(
        (result) => (result === 'unchecked' ? undefined : result),
        () => undefined,
      );
    void pending.current.then(setIdCheck);
  }, [payload, licenseKeys]);
  return { idCheck, pending };
}
