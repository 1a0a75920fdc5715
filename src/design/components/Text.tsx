import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme';
import { TYPE, type Theme, type Tone } from '../tokens';

export type Ink = Tone | 'primary' | 'secondary' | 'onFill';

export function inkColor(theme: Theme, ink: Ink): string {
  if (ink === 'primary') return theme.text;
  if (ink === 'secondary') return theme.secondaryText;
  return ink === 'onFill' ? theme.onFill : theme.tones[ink].ink;
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  ink?: Ink;
  centered?: boolean;
  tabular?: boolean;
  /** Makes it a heading of that level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  ink = 'primary',
  centered,
  tabular,
  level,
  style,
  ...rest
}: TextProps) {
  const color = inkColor(useTheme(), ink);
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[styles[variant], { color }, centered && styles.centered, tabular && styles.tabular, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
