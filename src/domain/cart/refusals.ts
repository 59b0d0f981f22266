import { calculateTotals } from './calculateTotals';
import {
  MAX_BUDGET_YEN,
  MAX_CERTIFICATE_COUNT,
  MAX_COUPON_COUNT,
  MAX_DISCOUNT_PERCENT,
  MAX_ITEM_COUNT,
  MAX_LABEL_LENGTH,
  MAX_PRICE_YEN,
  MAX_QUANTITY,
  MAX_TOTAL_YEN,
  MIN_MULTI_BUY_UNIT_COUNT,
} from './limits';
import type { Cart, CartDiscount, ItemDiscount, ItemFields } from './types';

/** The reason why an input or a change is not accepted. Each has a message in the locale files. */
export type Refusal =
  | 'empty'
  | 'notANumber'
  | 'notAWholeNumber'
  | 'priceOutOfRange'
  | 'quantityOutOfRange'
  | 'labelTooLong'
  | 'percentOutOfRange'
  | 'discountAbovePrice'
  | 'multiBuyCountOutOfRange'
  | 'multiBuyNotCheaper'
  | 'budgetOutOfRange'
  | 'certificateCountOutOfRange'
  | 'paidAmountOutOfRange'
  | 'cartFull'
  | 'tooManyCoupons'
  | 'totalTooLarge'
  | 'checkoutInProgress';

/** An inclusive range of integers, and the refusal of a value outside it. */
export interface IntegerRange {
  min: number;
  max: number;
  refusal: Refusal;
}

export const PRICE_RANGE: IntegerRange = { min: 1, max: MAX_PRICE_YEN, refusal: 'priceOutOfRange' };
export const QUANTITY_RANGE: IntegerRange = {
  min: 1,
  max: MAX_QUANTITY,
  refusal: 'quantityOutOfRange',
};
export const PERCENT_RANGE: IntegerRange = {
  min: 1,
  max: MAX_DISCOUNT_PERCENT,
  refusal: 'percentOutOfRange',
};
export const MULTI_BUY_COUNT_RANGE: IntegerRange = {
  min: MIN_MULTI_BUY_UNIT_COUNT,
  max: MAX_QUANTITY,
  refusal: 'multiBuyCountOutOfRange',
};
export const BUDGET_RANGE: IntegerRange = {
  min: 1,
  max: MAX_BUDGET_YEN,
  refusal: 'budgetOutOfRange',
};
export const CERTIFICATE_COUNT_RANGE: IntegerRange = {
  min: 1,
  max: MAX_CERTIFICATE_COUNT,
  refusal: 'certificateCountOutOfRange',
};
export const PAID_AMOUNT_RANGE: IntegerRange = {
  min: 0,
  max: MAX_TOTAL_YEN,
  refusal: 'paidAmountOutOfRange',
};

export function findRangeRefusal(
  value: number,
  { min, max, refusal }: IntegerRange,
): Refusal | null {
  return Number.isInteger(value) && value >= min && value <= max ? null : refusal;
}

export function findLabelRefusal(label: string | null): Refusal | null {
  return label !== null && Array.from(label).length > MAX_LABEL_LENGTH ? 'labelTooLong' : null;
}

export function findDiscountRefusal(
  discount: ItemDiscount | null,
  priceYen: number,
): Refusal | null {
  switch (discount?.type) {
    case 'percent':
      return findRangeRefusal(discount.percent, PERCENT_RANGE);
    case 'amount':
      if (discount.amountYen > priceYen) return 'discountAbovePrice';
      return findRangeRefusal(discount.amountYen, PRICE_RANGE);
    case 'multiBuy':
      return (
        findRangeRefusal(discount.unitCount, MULTI_BUY_COUNT_RANGE) ??
        findRangeRefusal(discount.priceYen, PRICE_RANGE) ??
        (discount.priceYen > priceYen * discount.unitCount ? 'multiBuyNotCheaper' : null)
      );
    case undefined:
      return null;
  }
}

export function findItemRefusal(item: ItemFields): Refusal | null {
  return (
    findRangeRefusal(item.priceYen, PRICE_RANGE) ??
    findRangeRefusal(item.quantity, QUANTITY_RANGE) ??
    findLabelRefusal(item.label) ??
    findDiscountRefusal(item.discount, item.priceYen)
  );
}

function findCartDiscountRefusal({ numerator, denominator }: CartDiscount): Refusal | null {
  return findRangeRefusal(numerator, { ...PERCENT_RANGE, max: denominator - 1 });
}

function findBudgetRefusal({ budgetYen, giftCertificates }: Cart): Refusal | null {
  const budgetRefusal = budgetYen === null ? null : findRangeRefusal(budgetYen, BUDGET_RANGE);
  if (giftCertificates === null) return budgetRefusal;
  return (
    budgetRefusal ??
    findRangeRefusal(giftCertificates.faceValueYen, PRICE_RANGE) ??
    findRangeRefusal(giftCertificates.count, CERTIFICATE_COUNT_RANGE)
  );
}

/** Returns the first limit that `cart` breaks. Changes and stored carts pass this same check. */
export function findCartRefusal(cart: Cart): Refusal | null {
  if (cart.items.length > MAX_ITEM_COUNT) return 'cartFull';
  if (cart.coupons.length > MAX_COUPON_COUNT) return 'tooManyCoupons';
  const fieldRefusal = [
    ...cart.items.map(findItemRefusal),
    ...cart.coupons.map(({ amountYen }) => findRangeRefusal(amountYen, PRICE_RANGE)),
    cart.cartDiscount && findCartDiscountRefusal(cart.cartDiscount),
    findBudgetRefusal(cart),
  ].find((refusal) => refusal !== null);
  return fieldRefusal ?? (calculateTotals(cart).totalYen > MAX_TOTAL_YEN ? 'totalTooLarge' : null);
}
