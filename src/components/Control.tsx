import type { ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { DURATION_MS, SIZE } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;

interface ControlProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  /** What screen readers call the control. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every button, chip and key: labelled, silent and at least 48 points in size. */
export function Control({
  label,
  role = 'button',
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: ControlProps) {
  const [scale, animateScale] = useAnimatedNumber(1);
  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      aria-label={label}
      android_disableSound
      onPressIn={(event) => {
        animateScale(PRESSED_SCALE, DURATION_MS.press);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        animateScale(1, DURATION_MS.fade);
        onPressOut?.(event);
      }}
      style={[
        styles.control,
        style,
        pressableProps.disabled && styles.disabled,
        { transform: [{ scale }] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  control: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
