import { Animated, Platform, StyleSheet, View } from 'react-native';

import { FIXED_COLORS, RADIUS, SPACE, usePulse } from '@/design';

/** On an iPhone, an ID that fills its frame is about 22 cm away. The Pro models focus no nearer than 20 cm. */
const CARD = { aspectRatio: 1.586, width: Platform.OS === 'ios' ? '56%' : '72%' } as const;
const PASSPORT = { aspectRatio: 1.42, width: Platform.OS === 'ios' ? '80%' : '86%' } as const;

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Four corners in the shape of a card, or of a passport's page with the two rows at its foot. */
export function ScanGuide({ passport }: { passport: boolean }) {
  const opacity = usePulse(0.55);

  return (
    <Animated.View aria-hidden style={[styles.guide, passport ? PASSPORT : CARD, { opacity }]}>
      {CORNERS.map((place, turns) => (
        <View key={turns} style={[styles.corner, place, { transform: [{ rotate: `${turns * 90}deg` }] }]} />
      ))}
      {passport && [1, 2].map((row) => <View key={row} style={styles.row} />)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  guide: { maxWidth: 420, maxHeight: '86%', justifyContent: 'flex-end', gap: SPACE.sm, padding: SPACE.lg },
  corner: {
    position: 'absolute',
    width: 34,
    height: 34,
    borderTopWidth: 3.5,
    borderLeftWidth: 3.5,
    borderTopLeftRadius: RADIUS.input,
    borderColor: FIXED_COLORS.onCamera,
  },
  row: {
    height: SPACE.md,
    borderRadius: RADIUS.badge,
    backgroundColor: FIXED_COLORS.onCamera,
    opacity: 0.25,
  },
});
