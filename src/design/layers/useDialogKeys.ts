import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Platform, type View } from 'react-native';

/** Closes a dialog on Android's back button or Escape, and in a browser takes and returns the focus. */
export function useDialogKeys(onClose: () => void) {
  const ref = useRef<View>(null);
  const close = useEffectEvent(onClose);
  const [opener] = useState(() =>
    Platform.OS === 'web' ? (document.activeElement as HTMLElement | null) : null,
  );

  useEffect(() => {
    if (Platform.OS === 'web') {
      const dialog = ref.current as HTMLElement | null;
      if (!dialog?.contains(document.activeElement)) dialog?.focus({ preventScroll: true });
      return () => opener?.focus({ preventScroll: true });
    }
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [opener]);

  return {
    ref,
    tabIndex: -1 as const,
    onAccessibilityEscape: onClose,
    onKeyUp: ({ nativeEvent }: { nativeEvent: { key: string } }) => {
      if (nativeEvent.key === 'Escape') onClose();
    },
  };
}
