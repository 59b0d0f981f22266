import { sumBy } from '../sumBy';

import { calculateSubtotal, createRateGroup, type RateSubtotal } from './rateGroups';
import { TAX_RATES, type PricedCart } from './types';

export interface Totals {
  /** The amount that the register charges. */
  totalYen: number;
  taxYen: number;
  /** One entry for each rate that an item in the cart has, in ascending order. */
  subtotals: RateSubtotal[];
}

export function calculateTotals(cart: PricedCart): Totals {
  const cartRates = new Set(cart.items.map((item) => item.taxRate));
  const subtotals = TAX_RATES.filter((taxRate) => cartRates.has(taxRate)).map((taxRate) =>
    calculateSubtotal(createRateGroup(cart, taxRate)),
  );
  return {
    totalYen: sumBy(subtotals, (subtotal) => subtotal.totalYen),
    taxYen: sumBy(subtotals, (subtotal) => subtotal.taxYen),
    subtotals,
  };
}
