import { memo, type ComponentProps } from 'react';

import { AmountField } from '@/components/fields/AmountField';
import type { Slot } from '@/core/rules/draft/slots';

import { useNextKey } from './useNextKey';
import { useSlot } from './useSlot';

type AmountRowProps = Omit<ComponentProps<typeof AmountField>, 'value' | 'onChangeText'> & { slot: Slot };

export const AmountRow = memo(function AmountRow({ slot, placeholder, ...field }: AmountRowProps) {
  return (
    <AmountField
      row
      placeholder={placeholder ?? (field.required ? 'Required' : 'None')}
      {...field}
      {...useSlot(slot)}
      {...useNextKey(slot.ownerId)}
    />
  );
});
