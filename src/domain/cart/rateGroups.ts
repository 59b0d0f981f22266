import { sumBy } from '../sumBy';

import { calculateLineAmount } from './calculateLine';
import { calculateAddedTax, calculateContainedTax } from './tax';
import type { DiscountRules, PricedCart, PricedItem, TaxRate } from './types';

/** The sums that a register keeps for one tax rate, before coupons. */
export interface RateGroup {
  taxRate: TaxRate;
  excludedYen: number;
  includedYen: number;
  couponYen: number;
}

export interface RateSubtotal {
  taxRate: TaxRate;
  /** Includes `taxYen`. */
  totalYen: number;
  taxYen: number;
}

/** Adds those of `items` that have the rate of `group`. */
export function addItemsToGroup(
  group: RateGroup,
  items: readonly PricedItem[],
  rules: DiscountRules,
): RateGroup {
  const sums = { excluded: group.excludedYen, included: group.includedYen };
  for (const item of items) {
    if (item.taxRate === group.taxRate) sums[item.basis] += calculateLineAmount(item, rules);
  }
  return { ...group, excludedYen: sums.excluded, includedYen: sums.included };
}

export function createRateGroup(cart: PricedCart, taxRate: TaxRate): RateGroup {
  const couponYen = sumBy(cart.coupons, (coupon) =>
    coupon.taxRate === taxRate ? coupon.amountYen : 0,
  );
  const emptyGroup: RateGroup = { taxRate, excludedYen: 0, includedYen: 0, couponYen };
  return addItemsToGroup(emptyGroup, cart.items, cart);
}

/** Coupons come off the tax-excluded sum first, then the tax-included sum, never below zero. */
export function splitCoupons({ excludedYen, includedYen, couponYen }: RateGroup) {
  const offExcludedYen = Math.min(couponYen, excludedYen);
  return { offExcludedYen, offIncludedYen: Math.min(couponYen - offExcludedYen, includedYen) };
}

export function calculateSubtotal(group: RateGroup): RateSubtotal {
  const { taxRate } = group;
  const { offExcludedYen, offIncludedYen } = splitCoupons(group);
  const excludedYen = group.excludedYen - offExcludedYen;
  const includedYen = group.includedYen - offIncludedYen;
  const addedTaxYen = calculateAddedTax(excludedYen, taxRate);
  return {
    taxRate,
    totalYen: includedYen + excludedYen + addedTaxYen,
    taxYen: addedTaxYen + calculateContainedTax(includedYen, taxRate),
  };
}
