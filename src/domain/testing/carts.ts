import { createEmptyCart, createItemFields } from '../cart/createCart';

const TIMESTAMP = '2027-01-10T03:00:00.000Z';

/** Returns the fields of an item that is, unless stated, one tax-excluded unit at 8%. */
export function createFields(priceYen, changes = {}) {
  return createItemFields({ priceYen, taxRate: 8, basis: 'excluded', ...changes });
}

/** Returns a cart with one item for each element of `itemFields`. */
export function createCart(itemFields, changes = {}) {
  const items = itemFields.map((fields, index) => ({
    id: `item-${index}`,
    source: 'keypad',
    createdAt: TIMESTAMP,
    ...fields,
  }));
  return { ...createEmptyCart('excluded', TIMESTAMP), items, ...changes };
}

export function createCoupon(amountYen, taxRate = 8) {
  return { id: `coupon-${amountYen}-${taxRate}`, amountYen, taxRate };
}

export function createCartDiscount(numerator, denominator = 100, scope = 'all') {
  return { numerator, denominator, scope };
}

export function createPercentDiscount(percent) {
  return { type: 'percent', percent };
}

export function createAmountDiscount(amountYen) {
  return { type: 'amount', amountYen };
}

export function createMultiBuy(unitCount, priceYen) {
  return { type: 'multiBuy', unitCount, priceYen };
}
