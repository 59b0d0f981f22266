import type { TextStyle } from 'react-native';

function createTextStyle(fontSize: number, lineHeight: number, fontWeight: '400' | '700') {
  return {
    fontFamily: 'Noto Sans JP',
    fontWeight,
    fontSize,
    lineHeight,
    includeFontPadding: false,
  } satisfies TextStyle;
}

export function createAmountStyle(fontSize: number) {
  return {
    ...createTextStyle(fontSize, Math.round(fontSize * 1.22), '700'),
    fontFamily: 'Inter',
    fontVariant: ['tabular-nums'],
    letterSpacing: fontSize * -0.02,
  } satisfies TextStyle;
}

export const TEXT_VARIANTS = {
  small: createTextStyle(12, 17, '400'),
  smallBold: createTextStyle(12, 17, '700'),
  caption: createTextStyle(13, 19, '400'),
  captionBold: createTextStyle(13, 19, '700'),
  segment: createTextStyle(14, 18, '700'),
  body: createTextStyle(15, 22, '400'),
  bodyBold: createTextStyle(15, 22, '700'),
  input: createTextStyle(17, 25, '400'),
  button: createTextStyle(16, 22, '700'),
  title: createTextStyle(17, 25, '700'),
  smallAmount: createAmountStyle(15),
  amount: createAmountStyle(17),
  largeAmount: createAmountStyle(24),
  key: createAmountStyle(26),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Limits of the system text size: for content, and for bars and keys whose size is fixed. */
export const MAX_FONT_SCALE = { content: 2, fixedArea: 1.3 } as const;
