import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZE, SPACE, useAppTheme, type ColorRole } from '@/theme';

import { AppText } from './AppText';
import { Control } from './Control';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { background: 'accent', border: 'accent', foreground: 'onAccent' },
  secondary: { background: 'card', border: 'border', foreground: 'text' },
  tinted: { background: 'accentTint', border: 'accentTint', foreground: 'accent' },
  quietDanger: { background: 'page', border: 'border', foreground: 'danger' },
  danger: { background: 'dangerTint', border: 'dangerTint', foreground: 'danger' },
} as const satisfies Record<string, Record<string, ColorRole>>;

export interface ButtonProps {
  title: string;
  /** For screen readers, if `title` alone is not clear. */
  label?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  title,
  label = title,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled,
  style,
  onPress,
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { background, border, foreground } = VARIANTS[variant];
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] };
  return (
    <Control
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, colorStyle, style]}
    >
      {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <AppText
        variant={isCompact ? 'bodyBold' : 'button'}
        color={foreground}
        align="center"
        isInFixedArea
      >
        {title}
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: SIZE.touchTarget, borderRadius: RADIUS.control },
});
