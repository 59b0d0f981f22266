import {
  createCart,
  createCartDiscount,
  createCoupon,
  createFields,
  createPercentDiscount,
} from '../testing/carts';

import {
  calculateAdjustments,
  calculateSavings,
  calculateTotalBeforeTax,
} from './calculateAdjustments';
import { calculateLineTotal, isBackCalculated } from './calculateLine';

describe('a row', () => {
  test.each([
    ['excluded', 'excluded', 596],
    ['excluded', 'included', 643],
    ['included', 'included', 596],
    ['included', 'excluded', 551],
  ])('of ¥298 × 2 with basis %s shows in %s mode as ¥%i', (basis, displayMode, expectedYen) => {
    const fields = createFields(298, { basis, quantity: 2 });
    expect(calculateLineTotal(fields, createCart([]), displayMode)).toBe(expectedYen);
  });

  test.each([
    ['included', 8, true],
    ['included', 0, false],
    ['excluded', 8, false],
  ])('with basis %s at %i percent is back-calculated: %s', (basis, taxRate, expected) => {
    expect(isBackCalculated(createFields(100, { basis, taxRate }))).toBe(expected);
  });
});

describe('adjustments', () => {
  const itemFields = [createFields(112), createFields(112), createFields(112)];
  const cartWithCoupon = createCart(itemFields, { coupons: [createCoupon(100)] });

  test('give the yen that rounded rows lack', () => {
    expect(calculateAdjustments(createCart(itemFields), 'included')).toEqual({
      roundingYen: 2,
      couponYen: 0,
    });
  });

  test('include the tax that a coupon saves in tax-included mode', () => {
    expect(calculateAdjustments(cartWithCoupon, 'included')).toEqual({
      roundingYen: 2,
      couponYen: 108,
    });
  });

  test('give the face value of a coupon in tax-excluded mode', () => {
    expect(calculateAdjustments(cartWithCoupon, 'excluded')).toEqual({
      roundingYen: 0,
      couponYen: 100,
    });
  });

  test('count only the used part of a coupon', () => {
    const cart = createCart([createFields(100)], { coupons: [createCoupon(500)] });
    expect(calculateAdjustments(cart, 'included').couponYen).toBe(108);
  });
});

test('the total before tax back-calculates each tax-included row', () => {
  const includedFields = createFields(120, { basis: 'included' });
  expect(calculateTotalBeforeTax(createCart([createFields(300), includedFields]))).toBe(411);
});

describe('savings', () => {
  test('are zero without a discount', () => {
    expect(calculateSavings(createCart([createFields(112)]))).toBe(0);
  });

  test('cover item discounts, the cart discount and coupons, with tax', () => {
    const cart = createCart([createFields(1000, { discount: createPercentDiscount(50) })], {
      cartDiscount: createCartDiscount(10),
      coupons: [createCoupon(50)],
    });
    expect(calculateSavings(cart)).toBe(1080 - 432);
  });
});
