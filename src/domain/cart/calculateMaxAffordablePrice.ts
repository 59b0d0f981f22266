import { calculateTotals } from './calculateTotals';
import { createItemFields } from './createCart';
import { MAX_PRICE_YEN } from './limits';
import { addItemsToGroup, calculateSubtotal, createRateGroup } from './rateGroups';
import type { PriceBasis, PricedCart, TaxRate } from './types';

/**
 * Returns the highest price of one more item that keeps the total within `cart.budgetYen`, or 0 if
 * no price does. The total never falls as the price rises, so a binary search finds the boundary.
 */
export function calculateMaxAffordablePrice(
  cart: PricedCart & { budgetYen: number | null },
  taxRate: TaxRate,
  basis: PriceBasis,
): number {
  if (cart.budgetYen === null) return MAX_PRICE_YEN;
  const group = createRateGroup(cart, taxRate);
  const otherRatesYen = calculateTotals(cart).totalYen - calculateSubtotal(group).totalYen;
  const groupBudgetYen = cart.budgetYen - otherRatesYen;

  let lowYen = 0;
  let highYen = MAX_PRICE_YEN;
  while (lowYen < highYen) {
    const priceYen = Math.ceil((lowYen + highYen) / 2);
    const item = createItemFields({ priceYen, taxRate, basis });
    const { totalYen } = calculateSubtotal(addItemsToGroup(group, [item], cart));
    if (totalYen <= groupBudgetYen) lowYen = priceYen;
    else highYen = priceYen - 1;
  }
  return lowYen;
}
