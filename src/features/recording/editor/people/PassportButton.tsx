import type { Role } from '@/core/model/vocabulary';
import { Button } from '@/design';
import { usePhone } from '@/providers/services';

import { useEditing } from '../editing';

/** The system's scanner reads only barcodes, and covers the scan screen with its choice of a passport. */
export const useScansApart = (): boolean => !!usePhone().barcodeCamera.systemScanner;

/** Stands beside a button that scans an ID, on the phones that need it. */
export function PassportButton(whose: { role: Role; personId?: string }) {
  const { view } = useEditing();
  return (
    useScansApart() && (
      <Button
        label="Passport"
        aria-label="Scan a passport"
        icon="globe-outline"
        variant="text"
        onPress={() => view.setState({ scan: { ...whose, passport: true } })}
      />
    )
  );
}
