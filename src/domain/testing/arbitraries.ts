import * as fc from 'fast-check';

import {
  createAmountDiscount,
  createCart,
  createCartDiscount,
  createCoupon,
  createFields,
  createMultiBuy,
  createPercentDiscount,
} from './carts';

export const taxRateArbitrary = fc.constantFrom(0, 1, 8, 10);
export const basisArbitrary = fc.constantFrom('included', 'excluded');

function createRangeArbitrary(min, max) {
  return fc.integer({ min, max });
}

function createDiscountArbitrary(priceYen) {
  return fc.oneof(
    fc.constant(null),
    createRangeArbitrary(1, 99).map(createPercentDiscount),
    createRangeArbitrary(1, priceYen).map(createAmountDiscount),
    createRangeArbitrary(2, 6).chain((unitCount) =>
      createRangeArbitrary(1, Math.min(priceYen * unitCount, 9_999_999)).map((groupYen) =>
        createMultiBuy(unitCount, groupYen),
      ),
    ),
  );
}

/** Generates the fields of a valid item that costs at most `maxPriceYen` a unit. */
export function createFieldsArbitrary(maxPriceYen) {
  return createRangeArbitrary(1, maxPriceYen).chain((priceYen) =>
    fc
      .record({
        quantity: fc.oneof(createRangeArbitrary(1, 4), createRangeArbitrary(1, 99)),
        taxRate: taxRateArbitrary,
        basis: basisArbitrary,
        discount: createDiscountArbitrary(priceYen),
        isCartDiscountExempt: fc.boolean(),
      })
      .map((changes) => createFields(priceYen, changes)),
  );
}

const cartDiscountArbitrary = fc
  .tuple(createRangeArbitrary(1, 99), fc.constantFrom(100, 103), fc.constantFrom('all', 'food'))
  .map((values) => createCartDiscount(...values));

const couponArbitrary = fc
  .tuple(createRangeArbitrary(1, 3000), taxRateArbitrary)
  .map((values) => createCoupon(...values));

/** Generates carts of mostly everyday prices, with every kind of discount and with coupons. */
export const cartArbitrary = fc
  .tuple(
    fc.array(
      fc.oneof(
        { arbitrary: createFieldsArbitrary(2000), weight: 20 },
        { arbitrary: createFieldsArbitrary(9_999_999), weight: 1 },
      ),
      { maxLength: 10 },
    ),
    fc.record({
      cartDiscount: fc.option(cartDiscountArbitrary, { freq: 2 }),
      coupons: fc.array(couponArbitrary, { maxLength: 3 }),
      discountRounding: fc.constantFrom('ceil', 'floor', 'halfUp'),
    }),
  )
  .map((values) => createCart(...values));
