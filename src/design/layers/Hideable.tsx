import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

const HiddenContext = createContext(false);

/** Whatever is hidden measures as having no size. */
export const useIsHidden = (): boolean => use(HiddenContext);

interface HideableProps {
  hidden: boolean;
  /** Without it, the children take all the room there is. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Takes its children off the screen, and keeps their state. */
export function Hideable({ hidden, style = styles.fill, children }: HideableProps) {
  return (
    <HiddenContext value={useIsHidden() || hidden}>
      <View aria-hidden={hidden} collapsable={false} style={hidden ? styles.hidden : style}>
        {children}
      </View>
    </HiddenContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
