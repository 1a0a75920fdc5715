import { Platform, type GestureResponderEvent, type PressableProps } from 'react-native';

const IN_BROWSER = Platform.OS === 'web';

/** Lets a keyboard scroll a region that holds nothing else to focus. */
export const KEYBOARD_SCROLLABLE = IN_BROWSER && { tabIndex: 0 as const };

/** react-native-web gives the space bar to buttons only, and checkboxes, switches and tabs need it too. */
export const pressOnSpace = (onPress: PressableProps['onPress']) =>
  IN_BROWSER && {
    onKeyDown(event: GestureResponderEvent & { key: string }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
