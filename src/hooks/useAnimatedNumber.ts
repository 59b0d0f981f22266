import { useCallback, useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

type AnimateTo = (toValue: number, durationMs: number, onFinish?: () => void) => void;

/** Returns a value for opacity or transforms, and a function that animates it unless motion is reduced. */
export function useAnimatedNumber(initialValue: number): [Animated.Value, AnimateTo] {
  const [value] = useState(() => new Animated.Value(initialValue));
  const isMotionReduced = useReducedMotion();
  const animateTo = useCallback<AnimateTo>(
    (toValue, durationMs, onFinish) => {
      Animated.timing(value, {
        toValue,
        duration: isMotionReduced ? 0 : durationMs,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(({ finished }) => {
        if (finished) onFinish?.();
      });
    },
    [value, isMotionReduced],
  );
  return [value, animateTo];
}

/** Returns a value that starts at `initialValue` and follows `targetValue`. */
export function useFollowingNumber(
  targetValue: number,
  durationMs: number,
  initialValue = targetValue,
): Animated.Value {
  const [value, animateTo] = useAnimatedNumber(initialValue);
  useEffect(() => animateTo(targetValue, durationMs), [animateTo, targetValue, durationMs]);
  return value;
}
