import * as fc from 'fast-check';

import { createFieldsArbitrary } from '../testing/arbitraries';
import { createAmountDiscount, createFields } from '../testing/carts';

import { createItemDraft, parseItemDraft } from './itemDraft';

const draft = createItemDraft(createFields(300, { discount: createAmountDiscount(50) }));

test('an unedited draft gives back its item', () => {
  fc.assert(
    fc.property(createFieldsArbitrary(9_999_999), (fields) => {
      expect(parseItemDraft(createItemDraft(fields)).fields).toEqual(fields);
    }),
    { seed: 40, numRuns: 300 },
  );
});

test.each([
  [' 牛乳　', '牛乳'],
  ['  ', null],
])('the label text %j is stored as %j', (labelText, expectedLabel) => {
  expect(parseItemDraft({ ...draft, labelText }).fields.label).toBe(expectedLabel);
});

test('lowering the price below the yen discount is refused', () => {
  expect(parseItemDraft({ ...draft, priceText: '49' })).toEqual({
    fields: null,
    refusals: { price: null, label: null, discount: 'discountAbovePrice' },
  });
});

test('each field reports its own refusal', () => {
  expect(parseItemDraft({ ...draft, priceText: '', labelText: 'a'.repeat(41) })).toEqual({
    fields: null,
    refusals: { price: 'empty', label: 'labelTooLong', discount: null },
  });
});
