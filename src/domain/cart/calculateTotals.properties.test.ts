import * as fc from 'fast-check';

import { sumBy } from '../sumBy';
import { basisArbitrary, cartArbitrary } from '../testing/arbitraries';
import { calculateReferenceTotal } from '../testing/calculateReferenceTotal';

import {
  calculateAdjustments,
  calculateSavings,
  calculateTotalBeforeTax,
} from './calculateAdjustments';
import { calculateLineTotal } from './calculateLine';
import { calculateTotals } from './calculateTotals';

const OPTIONS = { seed: 108, numRuns: 1000 };

test('the total equals an independent BigInt calculation on 10,000 carts', () => {
  fc.assert(
    fc.property(cartArbitrary, (cart) => {
      expect(calculateTotals(cart).totalYen).toBe(calculateReferenceTotal(cart));
    }),
    { ...OPTIONS, numRuns: 10_000 },
  );
});

test('subtotals sum to the total', () => {
  fc.assert(
    fc.property(cartArbitrary, (cart) => {
      const { subtotals } = calculateTotals(cart);
      expect(sumBy(subtotals, ({ totalYen }) => totalYen)).toBe(calculateReferenceTotal(cart));
    }),
    OPTIONS,
  );
});

test('no subtotal, tax, adjustment or saving is negative', () => {
  fc.assert(
    fc.property(cartArbitrary, basisArbitrary, (cart, displayMode) => {
      const amounts = [
        ...calculateTotals(cart).subtotals.flatMap(({ totalYen, taxYen }) => [totalYen, taxYen]),
        ...Object.values(calculateAdjustments(cart, displayMode)),
        calculateSavings(cart),
      ];
      expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
    }),
    OPTIONS,
  );
});

test('item order does not matter', () => {
  const cartPairArbitrary = cartArbitrary.chain((cart) =>
    fc
      .shuffledSubarray(cart.items, { minLength: cart.items.length })
      .map((items) => [cart, { ...cart, items }]),
  );
  fc.assert(
    fc.property(cartPairArbitrary, ([cart, shuffledCart]) => {
      expect(calculateTotals(shuffledCart)).toEqual(calculateTotals(cart));
    }),
    OPTIONS,
  );
});

test.each([
  ['included', calculateReferenceTotal],
  ['excluded', calculateTotalBeforeTax],
])('in %s mode, rows + rounding - coupons = total', (displayMode, calculateExpectedTotal) => {
  fc.assert(
    fc.property(cartArbitrary, (cart) => {
      const rowsYen = sumBy(cart.items, (item) => calculateLineTotal(item, cart, displayMode));
      const { roundingYen, couponYen } = calculateAdjustments(cart, displayMode);
      expect(rowsYen + roundingYen - couponYen).toBe(calculateExpectedTotal(cart));
    }),
    OPTIONS,
  );
});
