import { useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { InkStore } from '@/core/capture/signature/ink';
import { FIXED_COLORS, LIGHT, RADIUS, SPACE, Text, ThemeContext } from '@/design';

import { InkLines } from './InkLines';

interface SignaturePadProps {
  ink: InkStore;
  label: string;
  hint: string;
  /** Takes the hint's place, so that the pad does not move. */
  error?: string;
  style: StyleProp<ViewStyle>;
}

export function SignaturePad({ ink, label, hint, error, style }: SignaturePadProps) {
  const pen = useMemo(
    () =>
      Gesture.Pan()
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
            testID="signature-pad"
            role="img"
            aria-label={label}
            collapsable={false}
            style={StyleSheet.absoluteFill}
            onLayout={({ nativeEvent }) => ink.resize(nativeEvent.layout)}
          >
            <InkLines ink={ink} />
          </View>
        </GestureDetector>
      </View>
    </ThemeContext>
  );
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
});
