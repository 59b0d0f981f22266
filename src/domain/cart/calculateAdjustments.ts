import { sumBy } from '../sumBy';

import { calculateLineTotal } from './calculateLine';
import { calculateTotals } from './calculateTotals';
import { createRateGroup, splitCoupons } from './rateGroups';
import { convertBasis } from './tax';
import { TAX_RATES, type PriceBasis, type PricedCart, type TaxRate } from './types';

/** The amounts between the rows and their total: rows + `roundingYen` - `couponYen` = total. */
export interface Adjustments {
  roundingYen: number;
  couponYen: number;
}

function sumLineTotals(cart: PricedCart, displayMode: PriceBasis): number {
  return sumBy(cart.items, (item) => calculateLineTotal(item, cart, displayMode));
}

function calculateRateTotalBeforeTax(cart: PricedCart, taxRate: TaxRate): number {
  const items = cart.items.filter((item) => item.taxRate === taxRate);
  const { offExcludedYen, offIncludedYen } = splitCoupons(createRateGroup(cart, taxRate));
  const couponYen = offExcludedYen + convertBasis(offIncludedYen, taxRate, 'included', 'excluded');
  return Math.max(0, sumLineTotals({ ...cart, items }, 'excluded') - couponYen);
}

/** Returns the sum of the tax-excluded rows, less coupons. */
export function calculateTotalBeforeTax(cart: PricedCart): number {
  return sumBy(TAX_RATES, (taxRate) => calculateRateTotalBeforeTax(cart, taxRate));
}

export function calculateAdjustments(cart: PricedCart, displayMode: PriceBasis): Adjustments {
  const rowsYen = sumLineTotals(cart, displayMode);
  if (displayMode === 'excluded') {
    return { roundingYen: 0, couponYen: rowsYen - calculateTotalBeforeTax(cart) };
  }
  const beforeCouponsYen = calculateTotals({ ...cart, coupons: [] }).totalYen;
  return {
    roundingYen: beforeCouponsYen - rowsYen,
    couponYen: beforeCouponsYen - calculateTotals(cart).totalYen,
  };
}

/** Returns how much more the register would charge without any discount or coupon. */
export function calculateSavings(cart: PricedCart): number {
  const items = cart.items.map((item) => (item.discount ? { ...item, discount: null } : item));
  const undiscountedCart = { ...cart, items, cartDiscount: null, coupons: [] };
  return calculateTotals(undiscountedCart).totalYen - calculateTotals(cart).totalYen;
}
