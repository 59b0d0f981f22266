import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listTaxRates } from '@/domain/cart/foodTaxRate';
import type { Coupon, TaxRate } from '@/domain/cart/types';
import { formatSignedYen, formatYen } from '@/domain/formatYen';
import { useCartChange, useRefusalToast } from '@/hooks/useCartChange';
import type { IntegerField } from '@/hooks/useIntegerField';
import { useTranslate } from '@/hooks/useTranslate';
import { useVibration } from '@/hooks/useVibration';
import { cartActions } from '@/store/cartSlice';
import { addCoupon } from '@/store/cartThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectFoodTaxRate, selectTotals } from '@/store/selectors';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card, CardHeading } from '../Card';
import { IconButton } from '../IconButton';
import { Inline } from '../Layout';
import { Note } from '../Note';
import { TaxRateControl } from '../TaxControls';
import { TaxRateBadge } from '../TaxRateBadge';
import { TextField } from '../TextField';

function CouponRow({ coupon, hasItems }: { coupon: Coupon; hasItems: boolean }) {
  const t = useTranslate();
  const applyChange = useCartChange();
  return (
    <Inline>
      <TaxRateBadge taxRate={coupon.taxRate} />
      <View style={styles.couponText}>
        <AppText variant="amount">{formatSignedYen(-coupon.amountYen)}</AppText>
        {!hasItems && (
          <AppText variant="small" color="warningText">
            {t('cartDiscount.couponUnused')}
          </AppText>
        )}
      </View>
      <IconButton
        icon="trash"
        label={t('cartDiscount.removeCoupon', { amount: formatYen(coupon.amountYen) })}
        isOutlined
        onPress={() => applyChange(cartActions.couponRemoved(coupon.id))}
      />
    </Inline>
  );
}

export function CouponCard({ amount }: { amount: IntegerField }) {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const vibrate = useVibration();
  const showRefusal = useRefusalToast();
  const coupons = useAppSelector((state) => state.cart.coupons);
  const foodTaxRate = useAppSelector(selectFoodTaxRate);
  const cartRates = useAppSelector(selectTotals).subtotals.map((subtotal) => subtotal.taxRate);
  const [taxRate, setTaxRate] = useState<TaxRate>(foodTaxRate);

  function submitCoupon() {
    if (amount.value === null) return;
    const refusal = dispatch(addCoupon({ amountYen: amount.value, taxRate }));
    vibrate(refusal === null ? 'confirmation' : 'refusal');
    if (refusal === null) amount.setValue(null);
    else showRefusal(refusal);
  }

  return (
    <Card>
      <CardHeading icon="ticket" title={t('cartDiscount.couponSection')} />
      <TextField
        label={t('cartDiscount.couponAmount')}
        kind="yen"
        value={amount.text}
        refusal={amount.refusal}
        onChangeText={amount.setText}
        onSubmitEditing={submitCoupon}
      />
      <Inline style={styles.actions}>
        <TaxRateControl
          options={listTaxRates(foodTaxRate, cartRates)}
          value={taxRate}
          onChange={setTaxRate}
          style={styles.action}
        />
        <Button
          title={t('cartDiscount.addCoupon')}
          variant="tinted"
          isCompact
          isDisabled={amount.value === null}
          onPress={submitCoupon}
          style={styles.action}
        />
      </Inline>
      {coupons.map((coupon) => (
        <CouponRow key={coupon.id} coupon={coupon} hasItems={cartRates.includes(coupon.taxRate)} />
      ))}
      <Note icon="info" text={t('cartDiscount.couponExample')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  couponText: { flex: 1 },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
