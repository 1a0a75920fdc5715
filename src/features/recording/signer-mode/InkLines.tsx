import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import type { InkStore } from '@/core/capture/signature/ink';
import { PEN_WIDTH, type Stroke } from '@/core/capture/signature/strokes';
import { strokePath } from '@/core/capture/signature/svg';
import { FIXED_COLORS } from '@/design';

/** A line is drawn in parts, so that a move redraws only the last one, however long the line is. */
const POINTS_IN_A_PART = 32;

export function InkLines({ ink }: { ink: InkStore }) {
  const { strokes, wet } = useStore(ink);
  return (
    <Svg width="100%" height="100%" style={styles.drawing}>
      {[...strokes, wet].map((stroke, index) => (
        <Line key={index} stroke={stroke} />
      ))}
    </Svg>
  );
}

const Line = memo(function Line({ stroke }: { stroke: Stroke }) {
  return Array.from({ length: Math.ceil(stroke.length / POINTS_IN_A_PART) }, (_, part) => (
    <Part key={part} stroke={stroke} from={part * POINTS_IN_A_PART} to={(part + 1) * POINTS_IN_A_PART} />
  ));
});

interface PartProps {
  stroke: Stroke;
  from: number;
  to: number;
}

/** A stroke only grows, so a part is settled once the point after it is there. */
const isSettled = (before: PartProps, { stroke, to }: PartProps) =>
  !!stroke[to] && stroke[to] === before.stroke[to];

const Part = memo(function Part({ stroke, ...range }: PartProps) {
  return (
    <Path
      d={strokePath(stroke, range)}
      fill="none"
      stroke={FIXED_COLORS.ink}
      strokeWidth={PEN_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}, isSettled);

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
