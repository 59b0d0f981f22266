import { createCart, createCoupon, createFields } from '../testing/carts';

import {
  countUnits,
  createPurchase,
  derivePurchaseId,
  sumPaidAmounts,
  upsertPurchase,
} from './purchase';

const cart = createCart(
  [createFields(112, { label: '豆腐' }), createFields(112, { quantity: 2 })],
  {
    budgetYen: 500,
    coupons: [createCoupon(100)],
  },
);

function createPurchaseOn(day, id = `day-${day}`) {
  return createPurchase(cart, id, `2027-01-${day}T18:00:00`);
}

test('a purchase holds every amount of the cart, with tax-included rows', () => {
  expect(createPurchaseOn(10)).toMatchObject({
    rows: [
      { label: '豆腐', totalYen: 120 },
      { quantity: 2, totalYen: 241 },
    ],
    roundingYen: 1,
    couponYen: 108,
    totalYen: 254,
    taxYen: 18,
    subtotals: [{ taxRate: 8, totalYen: 254, taxYen: 18 }],
    savedYen: 108,
    budgetYen: 500,
    correctedYen: null,
  });
});

test('the paid sum prefers a corrected amount, even ¥0', () => {
  const purchases = [null, 300, 0].map((correctedYen) => ({
    ...createPurchaseOn(10),
    correctedYen,
  }));
  expect(sumPaidAmounts(purchases)).toBe(554);
});

test('units are counted by quantity', () => {
  expect(countUnits(cart.items)).toBe(3);
});

describe('upsertPurchase', () => {
  const purchases = [createPurchaseOn(20), createPurchaseOn(12)];

  test.each([
    [25, 0],
    [15, 1],
    [10, 2],
  ])('inserts day %i at index %i, newest first', (day, expectedIndex) => {
    const purchase = createPurchaseOn(day);
    expect(upsertPurchase(purchases, purchase).indexOf(purchase)).toBe(expectedIndex);
  });

  test('replaces the purchase with the same ID', () => {
    const corrected = { ...purchases[1], correctedYen: 250 };
    expect(upsertPurchase(purchases, corrected)).toEqual([purchases[0], corrected]);
  });
});

describe('derivePurchaseId', () => {
  test('ignores changes that do not affect the purchase', () => {
    expect(derivePurchaseId({ ...cart, displayMode: 'included' })).toBe(derivePurchaseId(cart));
  });

  test('differs for another cart with the same total', () => {
    const items = cart.items.map((item) => ({ ...item, id: `other-${item.id}` }));
    expect(derivePurchaseId({ ...cart, items })).not.toBe(derivePurchaseId(cart));
  });

  test('differs after the total changes', () => {
    expect(derivePurchaseId({ ...cart, coupons: [] })).not.toBe(derivePurchaseId(cart));
  });
});
