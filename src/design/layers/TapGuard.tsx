import { createContext, use, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;
/** How far a finger drifts between the halves of a double tap. The next row's middle is twice as far. */
const DRIFT = 22;

interface Spot {
  x: number;
  y: number;
}

export const Admit = createContext<(press: GestureResponderEvent) => boolean>(() => true);

/** Says whether a press counts, which the second half of a double tap does not. */
export const useTapGuard = () => use(Admit);

/**
 * Makes a double tap do one thing. For a moment after each press, a fingertip of the screen is covered, so
 * a second tap reaches neither the same control nor whatever took its place. The rest stays live.
 */
export function TapGuard({ children }: { children: ReactNode }) {
  const host = useRef<View>(null);
  const [covered, setCovered] = useState<Spot>();
  // A busy phone can take the second tap before it has drawn the cover.
  const lastPress = useRef<Spot>(undefined);

  const admit = useCallback((press?: GestureResponderEvent) => {
    const { pageX, pageY } = press?.nativeEvent ?? {};
    // A key or a screen reader presses at no place.
    if (!pageX || !pageY || !host.current) return true;
    const origin = host.current.getBoundingClientRect();
    const spot = { x: pageX - origin.x, y: pageY - origin.y };
    const last = lastPress.current;
    if (last && Math.hypot(spot.x - last.x, spot.y - last.y) < DRIFT - 1) return false;
    lastPress.current = spot;
    setCovered(spot);
    return true;
  }, []);

  useEffect(() => {
    if (!covered) return;
    const timer = setTimeout(() => {
      lastPress.current = undefined;
      setCovered(undefined);
    }, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [covered]);

  return (
    <View ref={host} collapsable={false} style={styles.host}>
      <Admit value={admit}>{children}</Admit>
      {covered && (
        <View
          testID="tap-guard"
          collapsable={false}
          style={[styles.cover, { left: covered.x - DRIFT, top: covered.y - DRIFT }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  // In a browser, a double click on a selectable cover would select the whole page.
  cover: { position: 'absolute', width: DRIFT * 2, height: DRIFT * 2, userSelect: 'none' },
});
