import { DiscardDialog } from '@/components/DiscardDialog';
import { Screen } from '@/components/Screen';
import { RunningTotal } from '@/components/budget/RunningTotal';
import { CartDiscountCard } from '@/components/discounts/CartDiscountCard';
import { CouponCard } from '@/components/discounts/CouponCard';
import { RoundingCard } from '@/components/discounts/RoundingCard';
import { PRICE_RANGE } from '@/domain/cart/refusals';
import { useIntegerField } from '@/hooks/useIntegerField';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { useTranslate } from '@/hooks/useTranslate';

export function CartDiscountsScreen() {
  const t = useTranslate();
  const couponAmount = useIntegerField(null, PRICE_RANGE);
  const leaveConfirmation = useLeaveConfirmation(couponAmount.isChanged);
  return (
    <Screen title={t('cartDiscount.title')} footer={<RunningTotal />}>
      <CartDiscountCard />
      <CouponCard amount={couponAmount} />
      <RoundingCard />
      <DiscardDialog confirmation={leaveConfirmation} />
    </Screen>
  );
}
