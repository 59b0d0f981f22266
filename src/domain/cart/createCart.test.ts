import { createCart, createCartDiscount, createCoupon, createFields } from '../testing/carts';

import { createNextCart, mergeCarts } from './createCart';

const KEPT_FIELDS = {
  budgetYen: 3000,
  giftCertificates: { faceValueYen: 1000, count: 3 },
  discountRounding: 'floor',
};
const fullCart = createCart([createFields(100)], {
  ...KEPT_FIELDS,
  cartDiscount: createCartDiscount(5),
  coupons: [createCoupon(50)],
  pairBasis: 'included',
});

test('the next cart keeps only the budget and the rounding', () => {
  expect(createNextCart(fullCart, 'included')).toEqual(
    createCart([], { ...KEPT_FIELDS, displayMode: 'included' }),
  );
});

describe('merging a stored cart', () => {
  test('with an untouched cart gives the stored cart', () => {
    expect(mergeCarts(fullCart, createCart([]))).toEqual(fullCart);
  });

  test('puts the current items first', () => {
    const { items } = mergeCarts(fullCart, createCart([createFields(200)]));
    expect(items.map(({ priceYen }) => priceYen)).toEqual([200, 100]);
  });

  test('keeps the coupons of both', () => {
    const { coupons } = mergeCarts(fullCart, createCart([], { coupons: [createCoupon(70)] }));
    expect(coupons).toEqual([createCoupon(50), createCoupon(70)]);
  });

  test.each([
    { budgetYen: 800, giftCertificates: null },
    { cartDiscount: createCartDiscount(10) },
    { discountRounding: 'halfUp' },
    { pairBasis: 'excluded' },
    { displayMode: 'included' },
  ])('keeps the current choice %j', (changes) => {
    expect(mergeCarts(fullCart, createCart([], changes))).toMatchObject(changes);
  });
});
