import { convertBasis, isFoodRate } from './tax';
import type {
  CartDiscount,
  DiscountRounding,
  DiscountRules,
  PriceBasis,
  PricedItem,
} from './types';

const ROUNDING_FUNCTIONS: Record<DiscountRounding, (value: number) => number> = {
  ceil: Math.ceil,
  floor: Math.floor,
  halfUp: Math.round,
};

/** Returns `numerator / denominator` of `priceYen` in whole yen. */
export function calculateReduction(
  priceYen: number,
  numerator: number,
  denominator: number,
  rounding: DiscountRounding,
): number {
  return ROUNDING_FUNCTIONS[rounding]((priceYen * numerator) / denominator);
}

export function isInCartDiscount(item: PricedItem, cartDiscount: CartDiscount): boolean {
  return !item.isCartDiscountExempt && (cartDiscount.scope === 'all' || isFoodRate(item.taxRate));
}

function applyCartDiscount(unitYen: number, item: PricedItem, rules: DiscountRules): number {
  const { cartDiscount, discountRounding } = rules;
  if (cartDiscount === null || !isInCartDiscount(item, cartDiscount)) return unitYen;
  const { numerator, denominator } = cartDiscount;
  return unitYen - calculateReduction(unitYen, numerator, denominator, discountRounding);
}

function calculateUnitPrice({ priceYen, discount }: PricedItem, rounding: DiscountRounding) {
  switch (discount?.type) {
    case 'percent':
      return priceYen - calculateReduction(priceYen, discount.percent, 100, rounding);
    case 'amount':
      return Math.max(0, priceYen - discount.amountYen);
    default:
      return priceYen;
  }
}

/** Returns the amount of a row in its own basis, after the item's discount and then the cart's. */
export function calculateLineAmount(item: PricedItem, rules: DiscountRules): number {
  const { discount, quantity } = item;
  const unitYen = applyCartDiscount(calculateUnitPrice(item, rules.discountRounding), item, rules);
  if (discount?.type !== 'multiBuy') return unitYen * quantity;

  const groupYen = applyCartDiscount(discount.priceYen, item, rules);
  const groupCount = Math.floor(quantity / discount.unitCount);
  return groupYen * groupCount + unitYen * (quantity % discount.unitCount);
}

/** Returns the amount that a row shows in `displayMode`. */
export function calculateLineTotal(
  item: PricedItem,
  rules: DiscountRules,
  displayMode: PriceBasis,
): number {
  return convertBasis(calculateLineAmount(item, rules), item.taxRate, item.basis, displayMode);
}

/** Whether the tax-excluded amount of `item` comes from a division and may be a yen too low. */
export function isBackCalculated(item: PricedItem): boolean {
  return item.basis === 'included' && item.taxRate > 0;
}
