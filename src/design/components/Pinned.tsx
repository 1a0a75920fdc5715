import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOST_GROWTH, TextGrowth } from '../text-size';
import { SIZE, SPACE } from '../tokens';
import { useKeyboardShown } from '../useKeyboardShown';

/** In a window shorter than this, as on a turned phone, the keyboard leaves room for one field. */
const SHORT_WINDOW = 500;

/** A header or footer. It never scrolls away, so it leaves the room to what does. */
export function Pinned({ style, ...rest }: ViewProps) {
  const { width, height } = useWindowDimensions();
  const inTheWay = useKeyboardShown() && height < SHORT_WINDOW;
  const growth = Math.min(width, height) / SIZE.narrowest;
  return (
    <TextGrowth value={Math.max(1, Math.min(growth, MOST_GROWTH))}>
      <View style={[style, inTheWay && styles.hidden]} {...rest} />
    </TextGrowth>
  );
}

/** Keeps a footer clear of the home bar, unless the keyboard covers that. */
export function useFooterPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardShown() ? SPACE.sm : bottom + SPACE.lg;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
