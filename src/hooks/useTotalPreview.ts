import { getBudgetState } from '@/domain/cart/budget';
import { calculateTotals } from '@/domain/cart/calculateTotals';
import type { PricedItem } from '@/domain/cart/types';
import { useAppSelector } from '@/store/hooks';
import { selectCart } from '@/store/selectors';

interface TotalPreview {
  totalYen: number;
  isOverBudget: boolean;
}

/** Returns the total that adding `item` would give. */
export function useTotalPreview(item: PricedItem): TotalPreview {
  const cart = useAppSelector(selectCart);
  const { totalYen } = calculateTotals({ ...cart, items: [item, ...cart.items] });
  return { totalYen, isOverBudget: getBudgetState(totalYen, cart.budgetYen) === 'over' };
}
