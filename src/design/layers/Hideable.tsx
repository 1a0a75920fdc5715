import { createContext, use, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

/**
 * iOS destroys the native views under `display: 'none'`, a navigator's screens included. Android and browsers
 * keep theirs, and only that puts them out of a hardware keyboard's reach.
 */
const COLLAPSES = Platform.OS !== 'ios';

const HiddenContext = createContext(false);

/** What is hidden stays mounted, so a camera or a voice has to stop by itself. */
export const useIsHidden = (): boolean => use(HiddenContext);

/** Hidden in a way that measures as having no size. */
export const useIsCollapsed = (): boolean => useIsHidden() && COLLAPSES;

interface HideableProps {
  hidden: boolean;
  /** Without it, the children take all the room there is. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Takes its children out of sight, touch and hearing, and keeps their state and their native views. */
export function Hideable({ hidden, style = styles.fill, children }: HideableProps) {
  return (
    <HiddenContext value={useIsHidden() || hidden}>
      <View aria-hidden={hidden} collapsable={false} style={hidden ? styles.hidden : style}>
        {children}
      </View>
    </HiddenContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: COLLAPSES
    ? { display: 'none' }
    : { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
});
