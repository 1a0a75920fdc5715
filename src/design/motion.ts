import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

import { DURATION } from './tokens';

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

/** An opacity that fades to `faintest` and back, over and over. */
export function usePulse(faintest: number): Animated.Value {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (to: number) => timing(opacity, to, DURATION.pulse / 2);
    return whenMotionAllowed(Animated.loop(Animated.sequence([fade(faintest), fade(1)])));
  }, [opacity, faintest]);
  return opacity;
}
