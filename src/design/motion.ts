import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

// The viewer downloads these components, so they move with React Native's own API.
// Reanimated is for the phone's gestures.

export const timing = (value: Animated.Value, toValue: number, duration: number) =>
  Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  });

/** Plays the animation, or calls `instead` under reduced motion. Returns a function that stops it. */
export function whenMotionAllowed(animation: Animated.CompositeAnimation, instead?: () => void): () => void {
  let stopped = false;
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
    if (reduced) instead?.();
    else if (!stopped) animation.start();
  });
  return () => {
    stopped = true;
    animation.stop();
  };
}
