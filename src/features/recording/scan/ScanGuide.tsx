import { Animated, Platform, StyleSheet, View } from 'react-native';

import { FIXED_COLORS, RADIUS, usePulse } from '@/design';

const CARD_ASPECT = 1.586;

/** On an iPhone, a card that fills it is about 22 cm away. The Pro models focus no nearer than 20 cm. */
const WIDTH = Platform.OS === 'ios' ? '56%' : '72%';

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Four corners in the shape of a card. */
export function ScanGuide() {
  const opacity = usePulse(0.55);

  return (
    <Animated.View aria-hidden style={[styles.guide, { opacity }]}>
      {CORNERS.map((place, turns) => (
        <View key={turns} style={[styles.corner, place, { transform: [{ rotate: `${turns * 90}deg` }] }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  guide: { width: WIDTH, maxWidth: 420, maxHeight: '86%', aspectRatio: CARD_ASPECT },
  corner: {
    position: 'absolute',
    width: 34,
    height: 34,
    borderTopWidth: 3.5,
    borderLeftWidth: 3.5,
    borderTopLeftRadius: RADIUS.input,
    borderColor: FIXED_COLORS.onCamera,
  },
});
