export { DARK_THEME, LIGHT_THEME, TONES, type ColorRole, type Tone } from './roles';
export { DURATION_MS, RADIUS, SIZE, SPACE } from './scales';
export { createAmountStyle, MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from './typography';
export { AppThemeContext, createStylesHook, useAppTheme } from './useAppTheme';
