import { createContext, use, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { themedStyles, useTheme } from '../theme';
import { RADIUS, SIZE, SPACE } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { RevealErrors } from './ScrollArea';
import { inkColor, Text, type Ink } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  filled: 'onFill',
  tinted: 'accent',
  danger: 'danger',
  text: 'accent',
} as const;

const InRow = createContext(false);

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
  /** Shares a row's width with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  busy,
  fill,
  disabled,
  style,
  onPress,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const theme = useTheme();
  const revealErrors = use(RevealErrors);
  const beside = use(InRow) && !fill;
  const ink = INKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], fill && styles.fill, beside && styles.beside, style]}
      onPress={(event) => {
        onPress?.(event);
        revealErrors?.();
      }}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor(theme, ink)} />
      ) : (
        icon && <Icon name={icon} ink={ink} size={18} />
      )}
      <Text variant="strong" ink={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A footer's buttons in one row. The next step comes last, with `fill`. */
export const ButtonRow = ({ children }: { children: ReactNode }) => (
  <Row align="stretch">
    <InRow value>{children}</InRow>
  </Row>
);

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  ink?: Ink;
}

export function IconButton({ label, icon, ink = 'primary', style, ...rest }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[useStyles().iconButton, style]} {...rest}>
      <Icon name={icon} ink={ink} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    minHeight: SIZE.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm - 2,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  filled: { backgroundColor: theme.tones.accent.fill },
  tinted: { backgroundColor: theme.tones.accent.tint },
  danger: { backgroundColor: theme.tones.danger.tint, borderWidth: 1, borderColor: theme.tones.danger.fill },
  text: { minHeight: SIZE.target, paddingHorizontal: SPACE.sm },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.md },
  beside: { maxWidth: '50%' },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
}));
