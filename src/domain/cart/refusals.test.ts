import {
  createAmountDiscount,
  createCart,
  createCartDiscount,
  createCoupon,
  createFields,
  createMultiBuy,
  createPercentDiscount,
} from '../testing/carts';

import { findCartRefusal, findItemRefusal } from './refusals';

test.each([
  [{ priceYen: 0 }, 'priceOutOfRange'],
  [{ priceYen: 1 }, null],
  [{ priceYen: 9_999_999 }, null],
  [{ priceYen: 10_000_000 }, 'priceOutOfRange'],
  [{ priceYen: 1.5 }, 'priceOutOfRange'],
  [{ quantity: 0 }, 'quantityOutOfRange'],
  [{ quantity: 99 }, null],
  [{ quantity: 100 }, 'quantityOutOfRange'],
  [{ label: '🍎'.repeat(40) }, null],
  [{ label: 'あ'.repeat(41) }, 'labelTooLong'],
  [{ discount: createPercentDiscount(0) }, 'percentOutOfRange'],
  [{ discount: createPercentDiscount(1) }, null],
  [{ discount: createPercentDiscount(99) }, null],
  [{ discount: createPercentDiscount(100) }, 'percentOutOfRange'],
  [{ discount: createAmountDiscount(0) }, 'priceOutOfRange'],
  [{ discount: createAmountDiscount(100) }, null],
  [{ discount: createAmountDiscount(101) }, 'discountAbovePrice'],
  [{ discount: createMultiBuy(1, 90) }, 'multiBuyCountOutOfRange'],
  [{ discount: createMultiBuy(3, 300) }, null],
  [{ discount: createMultiBuy(3, 301) }, 'multiBuyNotCheaper'],
])('a ¥100 item changed to %j has the refusal %s', (changes, expectedRefusal) => {
  expect(findItemRefusal(createFields(100, changes))).toBe(expectedRefusal);
});

test.each([
  [200, null],
  [201, 'cartFull'],
])('a cart of %i items has the refusal %s', (itemCount, expectedRefusal) => {
  expect(findCartRefusal(createCart(Array(itemCount).fill(createFields(1))))).toBe(expectedRefusal);
});

test.each([
  [99, null],
  [100, 'totalTooLarge'],
])('¥999,999,900 plus ¥%i has the refusal %s', (priceYen, expectedRefusal) => {
  const cart = createCart([
    createFields(9_999_999, { basis: 'included', quantity: 99 }),
    createFields(9_999_999, { basis: 'included' }),
    createFields(priceYen, { basis: 'included' }),
  ]);
  expect(findCartRefusal(cart)).toBe(expectedRefusal);
});

test.each([
  ['20 coupons', { coupons: Array(20).fill(createCoupon(1)) }, null],
  ['21 coupons', { coupons: Array(21).fill(createCoupon(1)) }, 'tooManyCoupons'],
  ['a ¥0 coupon', { coupons: [createCoupon(0)] }, 'priceOutOfRange'],
  ['a discount of 3/103', { cartDiscount: createCartDiscount(3, 103) }, null],
  ['a discount of 0/100', { cartDiscount: createCartDiscount(0) }, 'percentOutOfRange'],
  ['a discount of 100/100', { cartDiscount: createCartDiscount(100) }, 'percentOutOfRange'],
  ['the highest budget', { budgetYen: 99_999_999 }, null],
  ['a ¥0 budget', { budgetYen: 0 }, 'budgetOutOfRange'],
  ['a nine-digit budget', { budgetYen: 100_000_000 }, 'budgetOutOfRange'],
  [
    '100 certificates',
    { budgetYen: 50_000, giftCertificates: { faceValueYen: 500, count: 100 } },
    'certificateCountOutOfRange',
  ],
])('the limits apply to a cart with %s', (_name, changes, expectedRefusal) => {
  expect(findCartRefusal(createCart([createFields(100)], changes))).toBe(expectedRefusal);
});
