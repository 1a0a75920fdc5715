import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/**
 * The system can take its picture for the app switcher before the app has drawn its own cover. This is a
 * hook because Android's flag belongs to a window, and a new window mounts the app again.
 */
export function useHiddenFromAppSwitcher(): void {
  useEffect(() => {
    if (Platform.OS === 'ios') return void enableAppSwitcherProtectionAsync(FULL_BLUR);
    void preventScreenCaptureAsync();
    // The window may be gone by now, which the library reports as a failure.
    return () => void allowScreenCaptureAsync().catch(() => undefined);
  }, []);
}
