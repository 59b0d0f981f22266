import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AdjustmentNotes } from '../AdjustmentNotes';
import { RowCard } from '../Card';
import { LinkRow } from '../FormRows';
import { Column } from '../Layout';

import { formatYen } from '@/domain/formatYen';
import { sumBy } from '@/domain/sumBy';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { describeCartDiscount, joinDetails } from '@/i18n/describe';
import { useAppSelector } from '@/store/hooks';
import { selectAdjustments, selectCart } from '@/store/selectors';
import { SPACE } from '@/theme';

export const CartListFooter = memo(function CartListFooter() {
  const t = useTranslate();
  const { openScreen } = useScreenNavigation();
  const { items, cartDiscount, coupons } = useAppSelector(selectCart);
  const adjustments = useAppSelector(selectAdjustments);
  const discountSummary = joinDetails(t, [
    cartDiscount && describeCartDiscount(t, cartDiscount),
    coupons.length > 0 &&
      `${t('cart.coupons')} ${formatYen(sumBy(coupons, (coupon) => coupon.amountYen))}`,
  ]);
  if (items.length === 0 && discountSummary === '') return null;

  return (
    <Column gap="md" style={styles.footer}>
      <AdjustmentNotes {...adjustments} />
      <RowCard>
        <LinkRow
          icon="badgePercent"
          title={t('cartDiscount.title')}
          hint={discountSummary || undefined}
          onPress={() => openScreen('CartDiscounts')}
        />
      </RowCard>
    </Column>
  );
});

const styles = StyleSheet.create({ footer: { paddingTop: SPACE.md } });
