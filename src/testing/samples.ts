import type { Cart } from '@/domain/cart/types';

import { createSampleCart, createSampleItems } from '../../dev/samples/storedData';

export { createSampleCart };

/** Returns a cart of one tax-included item, so that its total is `totalYen`. */
export function createCartWithTotal(totalYen: number, changes: Partial<Cart> = {}) {
  return createSampleCart([{ priceYen: totalYen, basis: 'included' }], changes);
}

export function createLargeCart(itemCount: number) {
  return createSampleCart(createSampleItems(itemCount));
}

/** Returns a cart whose total is ¥999,999,900, which is ¥99 below the limit. */
export function createCartNearTotalLimit() {
  return createSampleCart([
    { priceYen: 9_999_999, basis: 'included' },
    { priceYen: 9_999_999, basis: 'included', quantity: 99 },
  ]);
}
