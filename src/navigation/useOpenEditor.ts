import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** A double tap opens one editor. */
export function useOpenEditor(how: 'push' | 'replace' = 'push'): (draftId: string) => void {
  const opened = useRef(false);
  useFocusEffect(
    useCallback(() => {
      opened.current = false;
    }, []),
  );
  return (draftId) => {
    if (opened.current) return;
    opened.current = true;
    router[how](`/draft/${draftId}`);
  };
}
