import * as fc from 'fast-check';

import { MAX_DISCOUNT_PERCENT, MAX_PRICE_YEN } from '../cart/limits';

import { parsePriceTag } from './parsePriceTag';
import { createLine, createMainLine, parseLines, parseTexts, TARGET_FRAME } from './testing/tags';

const OPTIONS = { seed: 20270401, numRuns: 2000 };

const WORDS =
  '円 ¥ , . ( ) + 税込 税抜 本体 税率 % 割 引 半額 個で g 当り ポイント 0 8 248 267 84'.split(' ');
const wordArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(' ', ...WORDS), weight: 3 },
  fc.nat(999).map(String),
  fc.nat().map(String),
);
const textArbitrary = fc.oneof(
  {
    arbitrary: fc.array(wordArbitrary, { maxLength: 6 }).map((words) => words.join('')),
    weight: 5,
  },
  fc.string({ unit: 'binary' }),
);
const anyBoxArbitrary = fc.record({
  x: fc.double(),
  y: fc.double(),
  width: fc.double(),
  height: fc.double(),
});
const tagBoxArbitrary = fc.record({
  x: fc.nat(600),
  y: fc.nat(300),
  width: fc.nat(300),
  height: fc.nat(100),
});

function createLinesArbitrary(boxArbitrary) {
  return fc.array(fc.tuple(textArbitrary, boxArbitrary).map(([text, box]) => ({ text, ...box })));
}

function expectIntegerInRange(value, min, max) {
  expect(Number.isInteger(value)).toBe(true);
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
}

function expectValidReading(reading) {
  if (reading === null) return;
  const { priceYen, confidence, pair, suggestedDiscount: discount } = reading;
  expectIntegerInRange(priceYen, 1, MAX_PRICE_YEN);
  expect([null, 'included', 'excluded']).toContain(reading.basis);
  expect([null, 1, 8, 10]).toContain(reading.taxRate);
  expect(confidence >= 0 && confidence <= 1).toBe(true);
  if (pair) {
    expectIntegerInRange(pair.excludedYen, 1, MAX_PRICE_YEN);
    expectIntegerInRange(pair.includedSen, pair.excludedYen * 100 + 1, MAX_PRICE_YEN * 100);
  }
  if (discount?.type === 'percent') expectIntegerInRange(discount.percent, 1, MAX_DISCOUNT_PERCENT);
  if (discount?.type === 'amount') expectIntegerInRange(discount.amountYen, 1, priceYen - 1);
  if (discount?.type === 'multiBuy') {
    expectIntegerInRange(
      discount.priceYen,
      1,
      Math.min(priceYen * discount.unitCount - 1, MAX_PRICE_YEN),
    );
  }
}

test('any text in plausible boxes gives null or a reading in range', () => {
  fc.assert(
    fc.property(createLinesArbitrary(tagBoxArbitrary), (lines) => {
      expectValidReading(parsePriceTag(lines, TARGET_FRAME));
    }),
    OPTIONS,
  );
});

test('any text in any boxes and frame gives null or a reading in range', () => {
  const boxArbitrary = fc.oneof(anyBoxArbitrary, tagBoxArbitrary);
  fc.assert(
    fc.property(createLinesArbitrary(boxArbitrary), boxArbitrary, (lines, targetFrame) => {
      expectValidReading(parsePriceTag(lines, targetFrame));
    }),
    OPTIONS,
  );
});

test('every price in range parses back from its printed form', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_PRICE_YEN }), (priceYen) => {
      expect(parseTexts(`${priceYen.toLocaleString('en-US')}円`).priceYen).toBe(priceYen);
    }),
    OPTIONS,
  );
});

test('every pair with exact decimals gives its prices and rate', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999 }),
      fc.constantFrom(1, 8, 10),
      (excludedYen, taxRate) => {
        const includedSen = excludedYen * (100 + taxRate);
        const reading = parseTexts(`${excludedYen}円`, `(税込${(includedSen / 100).toFixed(2)}円)`);
        expect(reading).toMatchObject({ taxRate, pair: { excludedYen, includedSen } });
      },
    ),
    OPTIONS,
  );
});

test('the reading depends on neither line order nor image scale', () => {
  const lines = [
    createLine('ヨーグルト 400g', 100, 40, 30),
    createMainLine('248'),
    createLine('本体', 250, 195, 22),
    createLine('円', 468, 185, 32),
    createLine('(税込 267', 300, 230, 34),
    createLine('84円)', 465, 240, 22),
    createLine('2割引', 560, 80, 50),
  ];
  const shuffledLinesArbitrary = fc.shuffledSubarray(lines, { minLength: lines.length });
  fc.assert(
    fc.property(
      shuffledLinesArbitrary,
      fc.double({ min: 0.1, max: 10, noNaN: true }),
      (shuffledLines, scale) => {
        const scaleBox = (box) => ({
          ...box,
          x: box.x * scale,
          y: box.y * scale,
          width: box.width * scale,
          height: box.height * scale,
        });
        expect(parsePriceTag(shuffledLines.map(scaleBox), scaleBox(TARGET_FRAME))).toEqual(
          parseLines(...lines),
        );
      },
    ),
    { ...OPTIONS, numRuns: 200 },
  );
});
