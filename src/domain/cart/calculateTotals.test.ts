import {
  createAmountDiscount,
  createCart,
  createCartDiscount,
  createCoupon,
  createFields,
  createMultiBuy,
  createPercentDiscount,
} from '../testing/carts';

import { calculateTotals } from './calculateTotals';

const INCLUDED = { basis: 'included' };

function calculateTotal(itemFields, changes = {}) {
  return calculateTotals(createCart(itemFields, changes)).totalYen;
}

describe('tax', () => {
  test('an empty cart costs nothing and has no subtotal', () => {
    expect(calculateTotals(createCart([]))).toEqual({ totalYen: 0, taxYen: 0, subtotals: [] });
  });

  test.each([
    [0, 199],
    [1, 200],
    [8, 214],
    [10, 218],
  ])('at %i percent, a tax-excluded ¥199 costs ¥%i', (taxRate, expectedYen) => {
    expect(calculateTotal([createFields(199, { taxRate })])).toBe(expectedYen);
  });

  test('is floored once on the sum of a rate, not on each row', () => {
    expect(calculateTotal([createFields(112), createFields(112), createFields(112)])).toBe(362);
  });

  test('is floored separately for each rate', () => {
    expect(calculateTotal([createFields(112), createFields(109, { taxRate: 10 })])).toBe(239);
  });

  test('is not added to a tax-included item', () => {
    expect(calculateTotal([createFields(321, { ...INCLUDED, quantity: 3 })])).toBe(963);
  });

  test('contained in a rate is floored once for each basis', () => {
    const cart = createCart([
      createFields(112),
      createFields(120, INCLUDED),
      createFields(120, INCLUDED),
    ]);
    expect(calculateTotals(cart).taxYen).toBe(8 + 17);
  });

  test('has a subtotal for each rate in the cart, in ascending order', () => {
    const cart = createCart([10, 0, 1].map((taxRate) => createFields(300, { taxRate })));
    expect(calculateTotals(cart).subtotals).toEqual([
      { taxRate: 0, totalYen: 300, taxYen: 0 },
      { taxRate: 1, totalYen: 303, taxYen: 3 },
      { taxRate: 10, totalYen: 330, taxYen: 30 },
    ]);
  });
});

describe('item discounts', () => {
  test.each([
    ['ceil', 197, 157],
    ['floor', 197, 158],
    ['halfUp', 197, 158],
    ['halfUp', 198, 158],
    ['ceil', 200, 160],
  ])('with %s rounding, a fifth off ¥%i leaves ¥%i', (discountRounding, priceYen, expectedYen) => {
    const fields = createFields(priceYen, { ...INCLUDED, discount: createPercentDiscount(20) });
    expect(calculateTotal([fields], { discountRounding })).toBe(expectedYen);
  });

  test('halfUp rounding takes a whole yen off for exactly half a yen', () => {
    const fields = createFields(197, { ...INCLUDED, discount: createPercentDiscount(50) });
    expect(calculateTotal([fields], { discountRounding: 'halfUp' })).toBe(98);
  });

  test('a percentage is rounded on each unit, before tax', () => {
    const fields = createFields(197, { quantity: 3, discount: createPercentDiscount(20) });
    expect(calculateTotal([fields])).toBe(471 + 37);
  });

  test('a yen discount comes off each unit', () => {
    const fields = createFields(250, { quantity: 2, discount: createAmountDiscount(50) });
    expect(calculateTotal([fields])).toBe(432);
  });

  test.each([
    [2, 140],
    [3, 180],
    [4, 250],
    [7, 430],
  ])('%i units at ¥70, or 3 for ¥180, cost ¥%i', (quantity, expectedYen) => {
    const fields = createFields(70, { ...INCLUDED, quantity, discount: createMultiBuy(3, 180) });
    expect(calculateTotal([fields])).toBe(expectedYen);
  });
});

describe('a cart discount', () => {
  const cartDiscount = createCartDiscount(5);

  test("applies after the item's own discount", () => {
    const fields = createFields(410, { ...INCLUDED, discount: createAmountDiscount(100) });
    expect(calculateTotal([fields], { cartDiscount })).toBe(294);
  });

  test('treats a multi-buy group as one unit', () => {
    const fields = createFields(70, { ...INCLUDED, quantity: 4, discount: createMultiBuy(3, 190) });
    expect(calculateTotal([fields], { cartDiscount })).toBe(180 + 66);
  });

  test.each([
    [0, 1000],
    [1, 950],
    [8, 950],
    [10, 1000],
  ])('on food only, ¥1,000 at %i percent costs ¥%i', (taxRate, expectedYen) => {
    const changes = { cartDiscount: createCartDiscount(5, 100, 'food') };
    expect(calculateTotal([createFields(1000, { ...INCLUDED, taxRate })], changes)).toBe(
      expectedYen,
    );
  });

  test('skips an exempt item', () => {
    expect(
      calculateTotal([createFields(1000, { isCartDiscountExempt: true })], { cartDiscount }),
    ).toBe(1080);
  });

  test('of 3/103 is exact on a multiple of 103', () => {
    const changes = { cartDiscount: createCartDiscount(3, 103) };
    expect(calculateTotal([createFields(721, INCLUDED)], changes)).toBe(700);
  });
});

describe('a coupon', () => {
  const itemFields = [createFields(300), createFields(216, INCLUDED)];

  test.each([
    ['comes off the tax-excluded sum before tax', createCoupon(100), 432],
    ['continues into the tax-included sum', createCoupon(350), 166],
    ['stops at zero', createCoupon(600), 0],
    ['does not affect another rate', createCoupon(100, 10), 540],
  ])('%s', (_name, coupon, expectedYen) => {
    expect(calculateTotal(itemFields, { coupons: [coupon] })).toBe(expectedYen);
  });

  test('adds up with another of its rate', () => {
    expect(calculateTotal(itemFields, { coupons: [createCoupon(60), createCoupon(40)] })).toBe(432);
  });
});
