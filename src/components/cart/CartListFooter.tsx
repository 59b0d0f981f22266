import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatYen } from '@/domain/formatYen';
import { sumBy } from '@/domain/sumBy';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { describeCartDiscount, joinDetails } from '@/i18n/describe';
import { useAppSelector } from '@/store/hooks';
import { selectAdjustments, selectHasCartContent } from '@/store/selectors';
import { SPACE } from '@/theme';

import { AdjustmentNotes } from '../AdjustmentNotes';
import { RowCard } from '../Card';
import { LinkRow } from '../FormRows';
import { Column } from '../Layout';

const DiscountsLink = memo(function DiscountsLink() {
  const t = useTranslate();
  const { openScreen } = useScreenNavigation();
  const cartDiscount = useAppSelector((state) => state.cart.cartDiscount);
  const couponYen = useAppSelector((state) =>
    sumBy(state.cart.coupons, (coupon) => coupon.amountYen),
  );
  const summary = joinDetails(t, [
    cartDiscount && describeCartDiscount(t, cartDiscount),
    couponYen > 0 && `${t('cart.coupons')} ${formatYen(couponYen)}`,
  ]);
  return (
    <RowCard>
      <LinkRow
        icon="badgePercent"
        title={t('cartDiscount.title')}
        hint={summary || undefined}
        onPress={() => openScreen('CartDiscounts')}
      />
    </RowCard>
  );
});

export const CartListFooter = memo(function CartListFooter() {
  const hasContent = useAppSelector(selectHasCartContent);
  const adjustments = useAppSelector(selectAdjustments);
  if (!hasContent) return null;
  return (
    <Column gap="md" style={styles.footer}>
      <AdjustmentNotes {...adjustments} />
      <DiscountsLink />
    </Column>
  );
});

const styles = StyleSheet.create({ footer: { paddingTop: SPACE.md } });
