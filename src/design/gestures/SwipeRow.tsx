import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Admit, useTapGuard } from '../layers/TapGuard';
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
  const swiping = useRef(false);
  const admit = useTapGuard();
  return (
    <Swipeable
      ref={row}
      rightThreshold={ACTION_WIDTH}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableWillOpen={() => void Promise.resolve(onRemove()).finally(() => row.current?.close())}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash" ink="onFill" size={18} />
          <Text variant="label" ink="onFill" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </View>
      )}
    >
      <View style={styles.row}>
        {/* A browser follows a drag with a click, which must not open the row. */}
        <Admit value={(press) => !swiping.current && admit(press)}>{children}</Admit>
      </View>
    </Swipeable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { backgroundColor: theme.card },
  action: {
    backgroundColor: theme.tones.danger.fill,
    width: ACTION_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
}));
