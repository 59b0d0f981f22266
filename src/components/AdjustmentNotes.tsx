import { StyleSheet } from 'react-native';

import type { Adjustments } from '@/domain/cart/calculateAdjustments';
import { formatSignedYen } from '@/domain/formatYen';
import { useTranslate } from '@/hooks/useTranslate';
import { SPACE } from '@/theme';

import { Column } from './Layout';
import { Note } from './Note';

/** Explains the difference between the sum of the rows and the total. */
export function AdjustmentNotes({ roundingYen, couponYen }: Adjustments) {
  const t = useTranslate();
  if (roundingYen === 0 && couponYen === 0) return null;
  return (
    <Column gap="xs" style={styles.notes}>
      {couponYen > 0 && (
        <Note icon="ticket" text={`${t('cart.coupons')} ${formatSignedYen(-couponYen)}`} />
      )}
      {roundingYen !== 0 && (
        <Note icon="info" text={t('cart.rounding', { amount: formatSignedYen(roundingYen) })} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ notes: { paddingHorizontal: SPACE.xs } });
