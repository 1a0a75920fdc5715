import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FIXED_COLORS, RADIUS, Touchable } from '@/design';
import type { ReadText } from '@/providers/device-views';

interface ShutterProps {
  /** Absent until the camera is ready. */
  readText?: ReadText;
  onText(lines: string[]): void;
  onFailure(): void;
}

/** A picture that is still being read when the shutter leaves the screen is dropped. */
export function Shutter({ readText, onText, onFailure }: ShutterProps) {
  const [busy, setBusy] = useState(false);
  const shown = useRef(false);
  useEffect(() => {
    shown.current = true;
    return () => void (shown.current = false);
  }, []);

  function take() {
    setBusy(true);
    readText?.().then(
      (lines) => shown.current && onText(lines),
      () => shown.current && onFailure(),
    );
  }

  return (
    <Touchable
      aria-label="Take the picture"
      aria-busy={busy}
      disabled={busy || !readText}
      style={styles.ring}
      onPress={take}
    >
      {busy ? <ActivityIndicator aria-hidden color={FIXED_COLORS.onCamera} /> : <View style={styles.disc} />}
    </Touchable>
  );
}

export const SHUTTER_SIZE = 72;

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADIUS.round,
    borderWidth: 3.5,
    borderColor: FIXED_COLORS.onCamera,
  },
  disc: { flex: 1, borderRadius: RADIUS.round, backgroundColor: FIXED_COLORS.onCamera },
});
