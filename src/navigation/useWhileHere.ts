import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

/**
 * For whatever closes or opens something once a reply comes: `useWhileHere(goBack)`, `useWhileHere(onClose)`.
 * It does nothing if by then the notary has left this screen or closed this sheet.
 */
export function useWhileHere<Given extends unknown[]>(
  action: (...given: Given) => void,
): (...given: Given) => void {
  const navigation = useNavigation();
  const latest = useRef<typeof action>(undefined);
  useEffect(() => {
    latest.current = action;
    return () => (latest.current = undefined);
  }, [action]);
  return useCallback(
    (...given) => {
      if (navigation.isFocused()) latest.current?.(...given);
    },
    [navigation],
  );
}
