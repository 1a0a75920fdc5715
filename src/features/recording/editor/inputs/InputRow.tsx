import { ValueInput } from '@/components/fields/ValueInput';
import type { Input } from '@/core/rules/draft/fields';
import type { Slot } from '@/core/rules/draft/slots';

import { useNextKey } from './useNextKey';
import { useSlot } from './useSlot';

interface InputRowProps {
  input: Input;
  slot: Slot;
  foreign?: boolean;
  autoFocus?: boolean;
}

/** One value of the open draft. */
export function InputRow({ slot, ...row }: InputRowProps) {
  return <ValueInput {...row} {...useSlot(slot)} nextKey={useNextKey(slot.ownerId)} />;
}
