import { Children, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { Announcement } from '../announce';
import { useSpokenLanguage } from '../language';
import { TextGrowth } from '../text-size';
import { useTheme } from '../theme';
import { TYPE, type Theme, type Tone } from '../tokens';

/** Text that is large already grows less, as the system's own titles do. */
const HERO_GROWTH = 1.5;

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

/** With the role `alert` or `status`, a screen reader says it whenever it changes. */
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
  const growth = use(TextGrowth);
  const text = (
    <NativeText
      {...useSpokenLanguage()}
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={variant === 'hero' ? Math.min(growth, HERO_GROWTH) : growth}
      style={[styles[variant], { color }, centered && styles.centered, tabular && styles.tabular, style]}
      {...rest}
    />
  );
  if (rest.role !== 'alert' && rest.role !== 'status') return text;
  const words = Children.toArray(rest.children).filter((child) => typeof child !== 'object');
  return (
    <>
      {text}
      <Announcement message={words.join('')} />
    </>
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
