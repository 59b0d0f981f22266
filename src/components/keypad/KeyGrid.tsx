import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { DigitKey, EntryKey } from '@/domain/input/keypadEntry';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, RADIUS, SIZE, SPACE } from '@/theme';

import { AppText } from '../AppText';
import { Control } from '../Control';
import { Icon } from '../Icon';

const DIGIT_ROWS: DigitKey[][] = [
  ['7', '8', '9'],
  ['4', '5', '6'],
  ['1', '2', '3'],
  ['0', '00'],
];
const KEY_GAP = SPACE.sm;
const KEY_HEIGHT = { max: 68, windowShare: 0.078 };

function DigitButton({ digit, onKey }: { digit: DigitKey; onKey(key: EntryKey): void }) {
  return (
    <Control label={digit} onPress={() => onKey(digit)} style={useStyles().key}>
      <AppText variant="key" isInFixedArea>
        {digit}
      </AppText>
    </Control>
  );
}

interface KeyGridProps {
  isQuantityActive: boolean;
  hasDiscount: boolean;
  onKey(key: EntryKey): void;
  onDiscount(): void;
  onAdd(): void;
}

export const KeyGrid = memo(function KeyGrid({
  isQuantityActive,
  hasDiscount,
  onKey,
  onDiscount,
  onAdd,
}: KeyGridProps) {
  const t = useTranslate();
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const keyHeight = Math.max(
    SIZE.touchTarget,
    Math.min(KEY_HEIGHT.max, windowHeight * KEY_HEIGHT.windowShare),
  );
  const height = Math.round(keyHeight) * DIGIT_ROWS.length + KEY_GAP * (DIGIT_ROWS.length - 1);
  const quantityColor = isQuantityActive ? 'accent' : 'text';
  return (
    <View style={[styles.grid, { height }]}>
      <View style={styles.digits}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits[0]} style={styles.row}>
            {digits.map((digit) => (
              <DigitButton key={digit} digit={digit} onKey={onKey} />
            ))}
            {digits.length < 3 && (
              <Control
                label={t('discount.title')}
                onPress={onDiscount}
                style={[styles.key, styles.functionKey, hasDiscount && styles.activeKey]}
              >
                <AppText
                  variant="captionBold"
                  color={hasDiscount ? 'accent' : 'text'}
                  allowFontScaling={false}
                >
                  {t('discount.title')}
                </AppText>
              </Control>
            )}
          </View>
        ))}
      </View>
      <View style={styles.functions}>
        <View style={styles.half}>
          <Control
            label={t('keypad.backspace')}
            onPress={() => onKey('backspace')}
            style={[styles.key, styles.functionKey]}
          >
            <Icon name="delete" size={24} />
          </Control>
          <Control
            label={t('keypad.quantityLabel')}
            role="switch"
            aria-checked={isQuantityActive}
            onPress={() => onKey('quantity')}
            style={[styles.key, styles.functionKey, isQuantityActive && styles.activeKey]}
          >
            <AppText variant="segment" color={quantityColor} isInFixedArea>
              × {t('keypad.quantity')}
            </AppText>
          </Control>
        </View>
        <View style={styles.half}>
          <Control label={t('keypad.add')} onPress={onAdd} style={[styles.key, styles.addKey]}>
            <Icon name="plus" size={26} color="onAccent" />
            <AppText variant="title" color="onAccent" isInFixedArea>
              {t('keypad.add')}
            </AppText>
          </Control>
        </View>
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', gap: KEY_GAP },
  digits: { flexGrow: 3, flexBasis: 2 * KEY_GAP, gap: KEY_GAP },
  row: { flex: 1, flexDirection: 'row', gap: KEY_GAP },
  functions: { flexGrow: 1, flexBasis: 0, gap: KEY_GAP },
  half: { flex: 1, gap: KEY_GAP },
  key: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.button,
    backgroundColor: colors.card,
  },
  functionKey: { backgroundColor: colors.inset },
  activeKey: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  addKey: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
