import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import type { TextFieldHandle } from '@/design';

import { useEditing } from '../editing';

/** `Node.DOCUMENT_POSITION_FOLLOWING`, which React Native's elements answer with too. */
const FOLLOWING = 4;
const precedes = (one: TextFieldHandle, other: TextFieldHandle) =>
  (one.compareDocumentPosition(other) & FOLLOWING) !== 0;

/** The keyboard's Next key moves to the owner's next input, in whatever order the template put them. */
export function useNextKey(ownerId: string) {
  const { inputOwners } = useEditing();
  const ref = useRef<TextFieldHandle>(null);
  useEffect(() => {
    const input = ref.current;
    if (!input) return;
    inputOwners.set(input, ownerId);
    return () => void inputOwners.delete(input);
  }, [inputOwners, ownerId]);

  function focusNext() {
    const [next] = [...inputOwners.keys()]
      .filter((input) => inputOwners.get(input) === ownerId && ref.current && precedes(ref.current, input))
      .sort((one, other) => (precedes(one, other) ? -1 : 1));
    if (next) next.focus();
    else Keyboard.dismiss();
  }
  return { ref, enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNext } as const;
}
