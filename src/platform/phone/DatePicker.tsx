import { useEffect, useEffectEvent, useState } from 'react';
import ModalPicker from 'react-native-modal-datetime-picker';

import type { DatePickerProps } from '@/providers/device-views';

import { lifecycle } from './lifecycle';

/** Left alone, a modal turns an iPhone upright. */
const MODAL = { supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'] };

export function DatePicker({ mode, value, onPick, onCancel }: DatePickerProps) {
  // Android reopens its dialog whenever the date changes, as "now" does on every render.
  const [openedOn] = useState(value);
  // The picker has a window of its own, which would stay on top of the lock.
  const cancel = useEffectEvent(onCancel);
  useEffect(() => lifecycle.watch((phase) => phase === 'background' && cancel()), []);

  return (
    <ModalPicker
      isVisible
      mode={mode}
      date={openedOn}
      modalPropsIOS={MODAL}
      onConfirm={onPick}
      onCancel={onCancel}
    />
  );
}
