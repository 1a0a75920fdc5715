import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { themedStyles } from '../theme';
import { SPACE } from '../tokens';

// This brings in Reanimated, so the index, which the viewer loads, leaves it out.

const ACTION_WIDTH = 112;

interface SwipeRowProps {
  /** The word that the swipe uncovers. */
  label?: string;
  /** The row slides back once this settles, in case it is still there. */
  onRemove(): unknown;
  children: ReactNode;
}

/** A row that a swipe to the left removes. Offer a button too, for those who cannot swipe. */
export function SwipeRow({ label = 'Remove', onRemove, children }: SwipeRowProps) {
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      ref={row}
      rightThreshold={ACTION_WIDTH}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableWillOpen={() => void Promise.resolve(onRemove()).finally(() => row.current?.close())}
      containerStyle={swiping && styles.uncovered}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          {swiping && (
            <>
              <Icon name="trash" ink="onFill" size={18} />
              <Text variant="label" ink="onFill" maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </>
          )}
        </View>
      )}
    >
      <View style={styles.row}>
        {children}
        {/* A browser follows a drag with a click, which must not open the row. */}
        {swiping && <View style={styles.cover} />}
      </View>
    </Swipeable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { backgroundColor: theme.card },
  cover: { position: 'absolute', inset: 0 },
  uncovered: { backgroundColor: theme.tones.danger.fill },
  action: {
    width: ACTION_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
}));
