import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, SIZE, SPACE } from '@/theme';

interface RowControlProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** What screen readers call the row. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A full-width row that can be pressed. It darkens where a `Control` would shrink. */
export function RowControl({ label, role = 'button', style, ...pressableProps }: RowControlProps) {
  const styles = useStyles();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      android_disableSound
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: SIZE.touchTarget + SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  pressed: { backgroundColor: colors.inset },
}));
