import { parseSpokenPrice } from './parseSpokenPrice';
import { createSpokenPrice } from './testing/createSpokenPrice';

describe('quantity', () => {
  test.each([
    ['a counter after the price', '150円を4袋', 4],
    ['a counter before the price', '四本 150円', 4],
    ['a native count', '150円をよっつ', 4],
    ['a kana count', 'ひゃくごじゅうえんろっぽん', 6],
    ['a counter that sounds like a discount', '150円 さんびき', 3],
    ['a count after a kanji price without a unit', '百五十 四個', 4],
    ['a multiplier after the price', '150かける4', 4],
    ['a multiplier before the price', '4×150', 4],
    ['a labelled count', '数量4 150円', 4],
    ['a number after the price', '150円 4', 4],
    ['a count after the price of one unit', '1本150円が4本', 4],
    ['a count of packages', '3本150円を2袋', 2],
    ['a bundle', '4本で150円', 1],
    ['a count of bundles', '4本で150円を2セット', 2],
    ['a stated total', '4本 合計150円', 1],
    ['an English plural', 'four bottles 150 yen', 4],
    ['an English noun with "at"', 'four onigiri at 150 yen', 4],
    ['an English bundle', 'four for 150', 1],
    ['an English bundle after the price', '150 yen for four', 1],
    ['"for" with "each"', 'four for 150 yen each', 4],
    ['"for" after the price', 'four bottles 150 yen for lunch', 4],
  ])('reads %s: %s', (_kind, transcript, quantity) => {
    expect(parseSpokenPrice(transcript)).toEqual(createSpokenPrice(150, { quantity }));
  });
});

describe('tax', () => {
  test.each([
    ['150円（税込）', 'included', null],
    ['込みで150円', 'included', null],
    ['煮込みうどん 150円', null, null],
    ['税別150円', 'excluded', null],
    ['本体価格150円', 'excluded', null],
    ['150円プラス8%', 'excluded', 8],
    ['150円 じゅっパーセント', null, 10],
    ['税率1% 150円', null, 1],
    ['150円 非課税', null, 0],
    ['150円 標準税率', null, 10],
    ['150円 軽減税率', null, 8],
    ['150 yen, tax not included', 'excluded', null],
    ['150 yen including eight percent tax', 'included', 8],
    ['1% milk 150 yen', null, null],
  ])('reads %s as basis %s and rate %s', (transcript, basis, taxRate) => {
    expect(parseSpokenPrice(transcript)).toEqual(createSpokenPrice(150, { basis, taxRate }));
  });

  test('reads 軽減税率 as foodTaxRate', () => {
    expect(parseSpokenPrice('150円 軽減税率', 1).taxRate).toBe(1);
  });

  test('prefers a spoken rate to foodTaxRate', () => {
    expect(parseSpokenPrice('150円 軽減税率8%', 1).taxRate).toBe(8);
  });
});

describe('discount', () => {
  test.each([
    ['400円の半額', 50],
    ['3割引 400円', 30],
    ['400円にわりびき', 20],
    ['400円 10%引き', 10],
    ['400円 25パーオフ', 25],
    ['400円 割引15%', 15],
    ['half-price bento 400 yen', 50],
    ['400 yen with ten percent off', 10],
  ])('reads %s as %d percent off', (transcript, percent) => {
    const discount = { type: 'percent', percent };
    expect(parseSpokenPrice(transcript)).toEqual(createSpokenPrice(400, { discount }));
  });

  test.each(['400円から30円引き', '30円値引き 400円', '400円 値引き30円', '400 yen, 30 yen off'])(
    'reads %s as 30 yen off',
    (transcript) => {
      const discount = { type: 'amount', amountYen: 30 };
      expect(parseSpokenPrice(transcript)).toEqual(createSpokenPrice(400, { discount }));
    },
  );

  test.each([
    ['400円 500円引き', { type: 'amount', amountYen: 500 }],
    ['400円 120%引き', { type: 'percent', percent: 120 }],
  ])('returns the invalid discount of %s as spoken', (transcript, discount) => {
    expect(parseSpokenPrice(transcript)).toEqual(createSpokenPrice(400, { discount }));
  });

  test('omits a discount that the price already reflects', () => {
    expect(parseSpokenPrice('半額で200円')).toEqual(createSpokenPrice(200));
  });
});
