import * as fc from 'fast-check';

import { MAX_PRICE_YEN, MAX_QUANTITY } from '../cart/limits';
import { TAX_RATES } from '../cart/types';

import { LEXICON } from './lexicon';
import { parseSpokenPrice } from './parseSpokenPrice';
import { createSpokenPrice } from './testing/createSpokenPrice';
import { formatKanjiNumeral } from './testing/formatKanjiNumeral';

const OPTIONS = { seed: 298, numRuns: 5000 };

const price = fc.integer({ min: 1, max: MAX_PRICE_YEN });
const quantity = fc.integer({ min: 1, max: MAX_QUANTITY });
const fragment = fc.oneof(
  fc.constantFrom(...LEXICON.map(({ text }) => text)),
  fc.constantFrom(' ', ',', '.', '-', '円', '個', '%', '引き', '万', 'きゅっぱ'),
  fc.nat(150).map(String),
  fc.bigInt({ min: 0n, max: 10n ** 30n }).map(String),
);
const anyText = fc.oneof(
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  { weight: 9, arbitrary: fc.array(fragment, { maxLength: 8 }).map((parts) => parts.join('')) },
);

function isIntegerUpTo(value, maximum) {
  return Number.isInteger(value) && value >= 1 && value <= maximum;
}

test('returns an error or values in range for any text', () => {
  const property = fc.property(anyText, (text) => {
    const result = parseSpokenPrice(text);
    if ('error' in result) return true;
    return (
      isIntegerUpTo(result.priceYen, MAX_PRICE_YEN) &&
      isIntegerUpTo(result.quantity, MAX_QUANTITY) &&
      [null, ...TAX_RATES].includes(result.taxRate)
    );
  });
  fc.assert(property, { ...OPTIONS, numRuns: 20_000 });
});

test('reads every price back from its kanji form', () => {
  const property = fc.property(price, fc.constantFrom('', '円'), (priceYen, unit) => {
    const result = parseSpokenPrice(formatKanjiNumeral(priceYen) + unit);
    expect(result).toEqual(createSpokenPrice(priceYen));
  });
  fc.assert(property, OPTIONS);
});

test('reads a price and a quantity in either order and either script', () => {
  const formatter = fc.constantFrom(String, formatKanjiNumeral);
  const property = fc.property(price, quantity, formatter, (priceYen, quantity, formatNumeral) => {
    const [priceText, countText] = [`${formatNumeral(priceYen)}円`, `${formatNumeral(quantity)}個`];
    const expected = createSpokenPrice(priceYen, { quantity });
    expect(parseSpokenPrice(priceText + countText)).toEqual(expected);
    expect(parseSpokenPrice(countText + priceText)).toEqual(expected);
  });
  fc.assert(property, OPTIONS);
});
