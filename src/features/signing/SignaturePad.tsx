import { memo, useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import type { InkStore } from '@/core/signature/ink';
import { PEN_WIDTH, type Stroke } from '@/core/signature/strokes';
import { strokePath } from '@/core/signature/svg';
import { FIXED_COLORS, LIGHT, RADIUS, SPACE, Text, ThemeContext } from '@/design';

interface SignaturePadProps {
  ink: InkStore;
  hint: string;
  /** Takes the hint's place, so that the pad does not move. */
  error?: string;
  style: StyleProp<ViewStyle>;
}

export function SignaturePad({ ink, hint, error, style }: SignaturePadProps) {
  const strokes = useStore(ink, (state) => state.strokes);
  const pen = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('pen')
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(ink.touch)
        .onStart(ink.touch)
        .onUpdate(ink.touch)
        .onFinalize(ink.lift),
    [ink],
  );

  return (
    <ThemeContext value={LIGHT}>
      <View style={[styles.paper, !!error && styles.refused, style]}>
        <View style={styles.line}>
          <Text
            role={error ? 'alert' : undefined}
            variant="supporting"
            ink={error ? 'danger' : 'secondary'}
            centered
          >
            {error ?? hint}
          </Text>
        </View>
        <GestureDetector gesture={pen}>
          <View
            accessible
            role="img"
            aria-label="Signature pad"
            collapsable={false}
            style={StyleSheet.absoluteFill}
            onLayout={({ nativeEvent }) => ink.resize(nativeEvent.layout)}
          >
            <Svg width="100%" height="100%" style={styles.drawing}>
              {strokes.map((stroke, index) => (
                <Line key={index} stroke={stroke} />
              ))}
              <WetLine ink={ink} />
            </Svg>
          </View>
        </GestureDetector>
      </View>
    </ThemeContext>
  );
}

const Line = memo(function Line({ stroke }: { stroke: Stroke }) {
  return (
    <Path
      d={strokePath(stroke)}
      fill="none"
      stroke={FIXED_COLORS.ink}
      strokeWidth={PEN_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

function WetLine({ ink }: { ink: InkStore }) {
  const wet = useStore(ink, (state) => state.wet);
  return wet.length > 0 && <Line stroke={wet} />;
}

const styles = StyleSheet.create({
  paper: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: FIXED_COLORS.paperLine,
    backgroundColor: FIXED_COLORS.paper,
  },
  refused: { borderColor: LIGHT.tones.danger.fill },
  line: {
    marginHorizontal: SPACE.xl,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: FIXED_COLORS.paperLine,
  },
  drawing: { pointerEvents: 'none' },
});
