import { useEffect } from 'react';

import { sumPaidAmounts } from '@/domain/history/purchase';
import { loadMonths } from '@/store/historyThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { useCurrentMonth } from './useHistoryMonths';

/** Returns what is left of the monthly budget, or null if nothing is left or it is not known. */
export function useMonthRemainder(): number | null {
  const dispatch = useAppDispatch();
  const month = useCurrentMonth();
  const monthlyBudgetYen = useAppSelector((state) => state.settings.monthlyBudgetYen);
  const record = useAppSelector((state) => state.history.records[month]);

  useEffect(() => {
    if (monthlyBudgetYen !== null) void dispatch(loadMonths([month]));
  }, [dispatch, month, monthlyBudgetYen]);

  if (monthlyBudgetYen === null || record?.problem !== null) return null;
  const remainderYen = monthlyBudgetYen - sumPaidAmounts(record.purchases);
  return remainderYen > 0 ? remainderYen : null;
}
