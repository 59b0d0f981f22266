import * as fc from 'fast-check';

import { basisArbitrary, cartArbitrary, taxRateArbitrary } from '../testing/arbitraries';
import { calculateReferenceTotal } from '../testing/calculateReferenceTotal';
import { createCart, createCartDiscount, createCoupon, createFields } from '../testing/carts';

import { calculateMaxAffordablePrice } from './calculateMaxAffordablePrice';

test.each([
  ['a tax-included price is the remainder', {}, 8, 'included', 200],
  ["a price shares the rounding of its rate's tax", {}, 8, 'excluded', 185],
  ['a price at another rate is rounded alone', {}, 10, 'excluded', 182],
  ['a cart discount raises it', { cartDiscount: createCartDiscount(5) }, 8, 'excluded', 235],
  ['an unused coupon raises it', { coupons: [createCoupon(100, 10)] }, 10, 'excluded', 282],
  ['nothing fits a used-up budget', { budgetYen: 800 }, 8, 'included', 0],
  ['nothing fits an exceeded budget', { budgetYen: 700 }, 8, 'included', 0],
  ['it stops at the price limit', { budgetYen: 99_999_999 }, 8, 'included', 9_999_999],
  ['any price fits without a budget', { budgetYen: null }, 8, 'included', 9_999_999],
])('%s', (_name, changes, taxRate, basis, expectedYen) => {
  const cart = createCart([createFields(741)], { budgetYen: 1000, ...changes });
  expect(calculateMaxAffordablePrice(cart, taxRate, basis)).toBe(expectedYen);
});

test('the price fits and one yen more does not, with discounts and coupons', () => {
  const remainderArbitrary = fc.integer({ min: -50, max: 5000 });
  fc.assert(
    fc.property(
      cartArbitrary,
      remainderArbitrary,
      taxRateArbitrary,
      basisArbitrary,
      (cart, remainderYen, taxRate, basis) => {
        const budgetYen = Math.max(1, calculateReferenceTotal(cart) + remainderYen);
        const calculateTotalWith = (priceYen) =>
          calculateReferenceTotal({
            ...cart,
            items: [createFields(priceYen, { taxRate, basis }), ...cart.items],
          });

        const priceYen = calculateMaxAffordablePrice({ ...cart, budgetYen }, taxRate, basis);

        if (priceYen > 0) expect(calculateTotalWith(priceYen)).toBeLessThanOrEqual(budgetYen);
        expect(calculateTotalWith(priceYen + 1)).toBeGreaterThan(budgetYen);
      },
    ),
    { seed: 835, numRuns: 3000 },
  );
});
