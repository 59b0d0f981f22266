import { useState } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import type { Refusal } from '@/domain/cart/refusals';
import { useTranslate } from '@/hooks/useTranslate';
import { useCardContentWidth } from '@/hooks/useWindowLayout';
import { describeRefusal } from '@/i18n/describe';
import {
  createAmountStyle,
  createStylesHook,
  MAX_FONT_SCALE,
  RADIUS,
  SIZE,
  SPACE,
  TEXT_VARIANTS,
  useAppTheme,
} from '@/theme';

import { AppText } from './AppText';
import { fitFontSize } from './FittedAmount';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { ErrorNote } from './Note';

const LARGE_FONT_SIZE = { min: 20, max: 36 };

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'value'> {
  label: string;
  value: string;
  /** `yen` adds the yen sign, and `largeYen` is a screen's main amount. */
  kind?: 'text' | 'integer' | 'yen' | 'largeYen';
  icon?: IconName;
  refusal?: Refusal | null;
  onFocusChange?(isFocused: boolean): void;
}

/** A labelled input with its refusal below it. Text is never cut: the refusal names the limit. */
export function TextField({
  label,
  value,
  kind = 'text',
  icon,
  refusal = null,
  onFocusChange,
  ...inputProps
}: TextFieldProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputWidth = useCardContentWidth() - 2 * SPACE.lg;

  const isLarge = kind === 'largeYen';
  const largeFontSize = Math.max(
    LARGE_FONT_SIZE.min,
    fitFontSize(`¥${value}`, LARGE_FONT_SIZE.max, inputWidth),
  );
  const numberStyle = isLarge ? createAmountStyle(largeFontSize) : TEXT_VARIANTS.amount;
  // iOS offsets the text of a single-line input that has a line height.
  const fontStyle = {
    ...(kind === 'text' ? TEXT_VARIANTS.input : numberStyle),
    lineHeight: undefined,
  };
  const scaling = { allowFontScaling: !isLarge, maxFontSizeMultiplier: MAX_FONT_SCALE.content };

  function changeFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <Column gap="xs">
      <AppText variant="caption" color="secondaryText" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, refusal !== null && styles.refused]}>
        {(kind === 'yen' || isLarge) && (
          <AppText style={[fontStyle, styles.yenSign]} aria-hidden {...scaling}>
            ¥
          </AppText>
        )}
        <TextInput
          aria-label={label}
          value={value}
          inputMode={kind === 'text' ? 'text' : 'numeric'}
          selectTextOnFocus={kind !== 'text'}
          autoComplete="off"
          placeholderTextColor={colors.secondaryText}
          // Android paints `selectionColor` opaquely behind the text; iOS uses it as a tint.
          selectionColor={Platform.OS === 'android' ? colors.selection : colors.accent}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[styles.input, fontStyle, isLarge && styles.largeInput]}
          {...scaling}
          {...inputProps}
        />
        {icon && <Icon name={icon} size={18} color="secondaryText" />}
      </View>
      <ErrorNote message={refusal && describeRefusal(t, refusal)} />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACE.md,
    borderWidth: 1.5,
    borderColor: colors.inset,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accent },
  refused: { borderColor: colors.danger },
  yenSign: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  largeInput: { minHeight: 60 },
}));
