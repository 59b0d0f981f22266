import { createAmountDiscount, createMultiBuy, createPercentDiscount } from '../testing/carts';

import { createDiscountDraft, getInitialQuantity, parseDiscountDraft } from './discountDraft';

function createCustomDraft(changes) {
  return { ...createDiscountDraft(null), choice: 'custom', ...changes };
}

test.each([
  [20, 20],
  [30, 30],
  [50, 50],
  [15, 'custom'],
])('%i percent off selects the choice %s', (percent, expectedChoice) => {
  expect(createDiscountDraft(createPercentDiscount(percent)).choice).toBe(expectedChoice);
});

test.each([
  [{ customType: 'percent', percentText: '' }, 'empty'],
  [{ customType: 'percent', percentText: '100' }, 'percentOutOfRange'],
  [{ customType: 'amount', amountText: '101' }, 'discountAbovePrice'],
  [{ customType: 'multiBuy', unitCountText: '1', groupPriceText: '90' }, 'multiBuyCountOutOfRange'],
  [{ customType: 'multiBuy', unitCountText: '2', groupPriceText: '' }, 'empty'],
  [{ customType: 'multiBuy', unitCountText: '2', groupPriceText: '201' }, 'multiBuyNotCheaper'],
])('on a ¥100 item, %j is refused as %s', (changes, expectedRefusal) => {
  expect(parseDiscountDraft(createCustomDraft(changes), 100).refusal).toBe(expectedRefusal);
});

test('a yen discount is accepted while the price is unknown', () => {
  const draft = createCustomDraft({ customType: 'amount', amountText: '500' });
  expect(parseDiscountDraft(draft, null).value).toEqual(createAmountDiscount(500));
});

test('a preset ignores leftover custom text', () => {
  const draft = createCustomDraft({ choice: 30, percentText: 'abc' });
  expect(parseDiscountDraft(draft, 100).value).toEqual(createPercentDiscount(30));
});

test.each([
  [null, 1],
  [createPercentDiscount(20), 1],
  [createMultiBuy(3, 250), 3],
])('a new item with the discount %j starts with %i units', (discount, expectedQuantity) => {
  expect(getInitialQuantity(discount)).toBe(expectedQuantity);
});
