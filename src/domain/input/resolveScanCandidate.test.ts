import { createMultiBuy, createPercentDiscount } from '../testing/carts';

import { resolveScanCandidate } from './resolveScanCandidate';

const LONE_PRICE = {
  valueYen: 250,
  basis: null,
  taxRate: null,
  pair: null,
  suggestedDiscount: null,
  confidence: 1,
  frameTimestamp: 0,
};
const WHOLE_PAIR = {
  ...LONE_PRICE,
  valueYen: 270,
  basis: 'included',
  taxRate: 8,
  pair: { excludedYen: 250, includedSen: 27_000 },
};
const DECIMAL_PAIR = {
  ...WHOLE_PAIR,
  valueYen: 198,
  basis: 'excluded',
  pair: { excludedYen: 198, includedSen: 21_384 },
};
const MIXED_DATE = '2027-04-10';

function resolveCandidate(candidate, context = {}) {
  return resolveScanCandidate(candidate, {
    pairBasis: null,
    foodTaxRate: 8,
    japanDate: '2027-01-10',
    ...context,
  });
}

test('a lone price ignores the pair choice and states no basis or rate', () => {
  expect(resolveCandidate(LONE_PRICE, { pairBasis: 'included' })).toMatchObject({
    priceYen: 250,
    basis: null,
    taxRate: null,
    otherPrice: null,
  });
});

test('a whole-yen pair offers its other price', () => {
  expect(resolveCandidate(WHOLE_PAIR)).toMatchObject({
    priceYen: 270,
    basis: 'included',
    otherPrice: { priceYen: 250, basis: 'excluded' },
  });
});

test("the shopper's choice selects the price of a whole-yen pair", () => {
  expect(resolveCandidate(WHOLE_PAIR, { pairBasis: 'excluded' })).toMatchObject({
    priceYen: 250,
    basis: 'excluded',
    otherPrice: { priceYen: 270, basis: 'included' },
  });
});

test('a pair with decimals always gives its base price', () => {
  expect(resolveCandidate(DECIMAL_PAIR, { pairBasis: 'included' })).toMatchObject({
    priceYen: 198,
    basis: 'excluded',
    otherPrice: null,
  });
});

describe('in a mixed-tag period', () => {
  test.each([
    [8, 1],
    [1, 8],
  ])('a pair at %i percent gives its base price at the food rate %i', (taxRate, foodTaxRate) => {
    const context = { foodTaxRate, japanDate: MIXED_DATE, pairBasis: 'included' };
    expect(resolveCandidate({ ...WHOLE_PAIR, taxRate }, context)).toMatchObject({
      priceYen: 250,
      basis: 'excluded',
      taxRate: foodTaxRate,
      otherPrice: null,
      isRateReplaced: true,
    });
  });

  test.each([
    ['a pair at 10%', { ...WHOLE_PAIR, taxRate: 10 }],
    ['a pair at the food rate', { ...WHOLE_PAIR, taxRate: 1 }],
    ['a pair without a rate', { ...WHOLE_PAIR, taxRate: null }],
    ['a lone price', { ...LONE_PRICE, taxRate: 8 }],
  ])('%s is unchanged', (_name, candidate) => {
    expect(resolveCandidate(candidate, { foodTaxRate: 1, japanDate: MIXED_DATE })).toMatchObject({
      priceYen: candidate.valueYen,
      taxRate: candidate.taxRate,
      isRateReplaced: false,
    });
  });
});

test("outside a mixed-tag period, the tag's rate applies", () => {
  expect(resolveCandidate(WHOLE_PAIR, { foodTaxRate: 1, japanDate: '2027-06-01' })).toMatchObject({
    priceYen: 270,
    taxRate: 8,
  });
});

test('a sticker is suggested for either price of a pair and is not applied', () => {
  const suggestedDiscount = createPercentDiscount(30);
  expect(
    resolveCandidate({ ...WHOLE_PAIR, suggestedDiscount }, { pairBasis: 'excluded' }),
  ).toMatchObject({ priceYen: 250, suggestedDiscount });
});

test("a multi-buy is suggested only in the candidate's basis", () => {
  const candidate = { ...WHOLE_PAIR, suggestedDiscount: createMultiBuy(2, 500) };
  expect(resolveCandidate(candidate).suggestedDiscount).toEqual(createMultiBuy(2, 500));
  expect(resolveCandidate(candidate, { pairBasis: 'excluded' }).suggestedDiscount).toBeNull();
});
