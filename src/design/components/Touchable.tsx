import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { pressOnSpace } from '../keyboard';
import { useSpokenLanguage } from '../language';
import { useTapGuard } from '../layers/TapGuard';
import { SIZE } from '../tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  /** For a control that is meant to be tapped several times running, such as Move up. */
  repeats?: boolean;
}

/** The base of everything that can be tapped: big enough for a thumb, visibly pressed, and pressed once. */
export function Touchable(props: TouchableProps) {
  const {
    style,
    pressedStyle = styles.pressed,
    role = 'button',
    disabled,
    repeats,
    onPress,
    ...rest
  } = props;
  const admit = useTapGuard();
  const press = (event: GestureResponderEvent) => {
    if (repeats || admit(event)) onPress?.(event);
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle, disabled && styles.disabled]}
      onPress={press}
      {...useSpokenLanguage()}
      {...(role !== 'button' && role !== 'link' && pressOnSpace(onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.55 },
});
