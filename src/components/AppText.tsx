import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  useAppTheme,
  type ColorRole,
  type TextVariant,
} from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: TextStyle['textAlign'];
  /** Limits the system text size, for text in a bar or key that cannot grow. */
  isInFixedArea?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isInFixedArea = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={isInFixedArea ? MAX_FONT_SCALE.fixedArea : MAX_FONT_SCALE.content}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
