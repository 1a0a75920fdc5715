import { useStore } from 'zustand';

import { Chip } from '@/design';

import { SAMPLE_LICENSES } from '../../samples/licenses';
import { SAMPLE_PASSPORTS } from '../../samples/passports';
import { controls } from '../controls';
import { lens } from '../devices/id-cameras';

/** While a camera is open, only those that it can read. */
export function SampleIds() {
  const { scanning, held, page } = useStore(lens);
  const chip = (label: string, waiting: boolean, show: () => void) => (
    <Chip key={label} label={label} icon={waiting ? 'scan' : undefined} onPress={show} />
  );
  return (
    <>
      {scanning !== 'text' &&
        Object.values(SAMPLE_LICENSES).map(({ label, payload }) =>
          chip(label, payload === held, () => controls.showLicense(payload)),
        )}
      {scanning !== 'barcode' &&
        Object.values(SAMPLE_PASSPORTS).map(({ label, lines }) =>
          chip(label, lines === page, () => controls.showPassport(lines)),
        )}
    </>
  );
}
