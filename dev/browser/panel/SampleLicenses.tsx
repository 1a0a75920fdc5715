import { useStore } from 'zustand';

import { Chip } from '@/design';

import { SAMPLE_LICENSES } from '../../samples/licenses';
import { controls } from '../controls';
import { lens } from '../devices/barcode-camera';

export function SampleLicenses() {
  const held = useStore(lens, (state) => state.held);
  return Object.values(SAMPLE_LICENSES).map(({ label, payload }) => (
    <Chip
      key={label}
      label={label}
      icon={payload === held ? 'scan' : undefined}
      onPress={() => controls.showLicense(payload)}
    />
  ));
}
