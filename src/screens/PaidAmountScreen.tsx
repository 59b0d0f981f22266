import { AmountForm } from '@/components/AmountForm';
import { PAID_AMOUNT_RANGE } from '@/domain/cart/refusals';
import { formatYen } from '@/domain/formatYen';
import { getPaidAmount } from '@/domain/history/purchase';
import { useHistoryChanges } from '@/hooks/useHistoryChanges';
import { useTranslate } from '@/hooks/useTranslate';
import type { ScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectPurchase } from '@/store/selectors';

export function PaidAmountScreen({ route: { params } }: ScreenProps<'PaidAmount'>) {
  const t = useTranslate();
  const { correctPaidAmount } = useHistoryChanges();
  const purchase = useAppSelector((state) =>
    selectPurchase(state, params.month, params.purchaseId),
  );
  if (purchase === null) return null;
  return (
    <AmountForm
      title={t('purchase.paid')}
      hint={t('purchase.correctHint', { amount: formatYen(purchase.totalYen) })}
      initialYen={getPaidAmount(purchase)}
      range={PAID_AMOUNT_RANGE}
      resetTitle={purchase.correctedYen === null ? null : t('purchase.reset')}
      onSave={(paidYen) => correctPaidAmount(purchase, paidYen)}
    />
  );
}
