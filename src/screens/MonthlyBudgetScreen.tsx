import { AmountForm } from '@/components/AmountForm';
import { BUDGET_RANGE } from '@/domain/cart/refusals';
import { useTranslate } from '@/hooks/useTranslate';
import { useVibration } from '@/hooks/useVibration';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settingsSlice';

export function MonthlyBudgetScreen() {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const vibrate = useVibration();
  const budgetYen = useAppSelector((state) => state.settings.monthlyBudgetYen);

  function saveBudget(monthlyBudgetYen: number | null) {
    dispatch(settingsChanged({ monthlyBudgetYen }));
    vibrate('confirmation');
    return true;
  }

  return (
    <AmountForm
      title={t('history.monthlyBudget')}
      hint={t('history.monthlyBudgetHint')}
      initialYen={budgetYen}
      range={BUDGET_RANGE}
      resetTitle={budgetYen === null ? null : t('budget.clear')}
      onSave={saveBudget}
    />
  );
}
