import { memo } from 'react';
import { useWindowDimensions } from 'react-native';

import { createAmountStyle, MAX_FONT_SCALE } from '@/theme';

import { AppText, type AppTextProps } from './AppText';

/** Upper bounds of Inter Bold's tabular glyph widths, in em. */
const GLYPH_WIDTH_EM = { comma: 0.3, other: 0.66 };

interface FittedAmountProps extends AppTextProps {
  text: string;
  fontSize: number;
  maxWidth: number;
}

export function fitFontSize(text: string, fontSize: number, maxWidth: number): number {
  const commaCount = text.split(',').length - 1;
  const widthEm =
    commaCount * GLYPH_WIDTH_EM.comma + (text.length - commaCount) * GLYPH_WIDTH_EM.other;
  return Math.min(fontSize, Math.floor(maxWidth / widthEm));
}

/** An amount that follows the system text size but shrinks to stay on one line within `maxWidth`. */
export const FittedAmount = memo(function FittedAmount({
  text,
  fontSize,
  maxWidth,
  ...textProps
}: FittedAmountProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.fixedArea);
  const amountStyle = createAmountStyle(fitFontSize(text, fontSize * fontScale, maxWidth));
  return (
    <AppText {...textProps} allowFontScaling={false} style={[amountStyle, { flexShrink: 0 }]}>
      {text}
    </AppText>
  );
});
