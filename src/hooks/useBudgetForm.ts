import { useState } from 'react';

import { BUDGET_RANGE, findRangeRefusal, PRICE_RANGE } from '@/domain/cart/refusals';
import type { CartBudget } from '@/store/cartSlice';
import { setBudget } from '@/store/cartThunks';
import { useAppStore } from '@/store/hooks';

import { useIntegerField } from './useIntegerField';
import { useLeaveConfirmation } from './useLeaveConfirmation';
import { useVibration } from './useVibration';

export const BUDGET_KINDS = ['amount', 'certificate'] as const;
const DEFAULT_CERTIFICATES = { faceValueYen: 1000, count: 1 };

export type BudgetForm = ReturnType<typeof useBudgetForm>;

/** The state of the Budget screen: an amount, or gift certificates whose value is the budget. */
export function useBudgetForm() {
  const store = useAppStore();
  const vibrate = useVibration();
  const [{ budgetYen, giftCertificates }] = useState(store.getState().cart);
  const initialCertificates = giftCertificates ?? DEFAULT_CERTIFICATES;

  const [kind, setKind] = useState<(typeof BUDGET_KINDS)[number]>(
    giftCertificates ? 'certificate' : 'amount',
  );
  const amount = useIntegerField(budgetYen, BUDGET_RANGE);
  const faceValue = useIntegerField(initialCertificates.faceValueYen, PRICE_RANGE);
  const [certificateCount, setCertificateCount] = useState(initialCertificates.count);
  const certificateTotalYen = faceValue.value === null ? null : faceValue.value * certificateCount;
  const certificateRefusal =
    certificateTotalYen === null ? null : findRangeRefusal(certificateTotalYen, BUDGET_RANGE);

  const leaveConfirmation = useLeaveConfirmation(
    amount.isChanged || faceValue.isChanged || certificateCount !== initialCertificates.count,
  );

  function applyBudget(budget: CartBudget) {
    store.dispatch(setBudget(budget));
    vibrate('confirmation');
    leaveConfirmation.finishEditing();
  }

  function saveAmount() {
    const amountYen = amount.submit();
    if (amountYen !== null) applyBudget({ budgetYen: amountYen, giftCertificates: null });
  }

  function saveCertificates() {
    const faceValueYen = faceValue.submit();
    if (faceValueYen === null || certificateRefusal !== null) return;
    applyBudget({
      budgetYen: certificateTotalYen,
      giftCertificates: { faceValueYen, count: certificateCount },
    });
  }

  return {
    kind,
    setKind,
    amount,
    faceValue,
    certificateCount,
    setCertificateCount,
    certificateTotalYen,
    certificateRefusal,
    hasBudget: budgetYen !== null,
    leaveConfirmation,
    saveBudget: kind === 'amount' ? saveAmount : saveCertificates,
    removeBudget: () => applyBudget({ budgetYen: null, giftCertificates: null }),
  };
}
