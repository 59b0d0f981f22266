import { createLine, createMainLine, parseLines, parseTexts } from './testing/tags';

const DECIMAL_READING = {
  priceYen: 248,
  basis: 'excluded',
  taxRate: 8,
  pair: { excludedYen: 248, includedSen: 26784 },
};

describe('a tax-included price with decimals gives its base price', () => {
  test.each([
    ['intact', '(税込267.84円)'],
    ['without a marker', '267.84'],
    ['with a lost point', '税込26784円'],
    ['with a comma for the point', '267,84'],
    ['with a space for the point', '267 84円'],
    ['with misread decimals', '税込267.34円'],
    ['with 円 read as a digit', '267.841'],
  ])('%s', (_, text) => {
    expect(parseTexts('248', text)).toMatchObject(DECIMAL_READING);
  });

  test.each(['84円)', '.84'])('with the decimals %s in their own box', (decimals) => {
    const lines = [createLine('267', 330, 230, 40), createLine(decimals, 398, 244, 24)];
    expect(parseLines(createMainLine('248'), ...lines)).toMatchObject(DECIMAL_READING);
  });

  test('when the base price is unread', () => {
    expect(parseTexts('税込267.84円')).toMatchObject(DECIMAL_READING);
  });

  test('when the base price is misread', () => {
    expect(parseTexts('243円', '税込267.84円')).toMatchObject(DECIMAL_READING);
  });
});

describe('a whole-yen pair', () => {
  test.each([267, 268])('accepts the rounded price %i', (priceYen) => {
    expect(parseTexts('本体248円', `税込${priceYen}円`)).toMatchObject({
      priceYen,
      basis: 'included',
      taxRate: 8,
      pair: { excludedYen: 248, includedSen: priceYen * 100 },
    });
  });

  test.each([
    ['税抜248円', '税込267円', 248, 'excluded'],
    ['税込267円', '税抜248円', 267, 'included'],
    ['248円', '税込267円', 267, 'included'],
    ['248', '267', 248, 'excluded'],
  ])('with %s above a smaller %s gives %i %s', (mainText, smallText, priceYen, basis) => {
    expect(parseTexts(mainText, smallText)).toMatchObject({ priceYen, basis });
  });

  test.each([
    '248円(税込267円)',
    '248円+税(税込267円)',
    '267円(税込) 本体248円',
    '248円税抜 267円税込',
    '248円(税込)267円',
  ])('is found in the single line %s', (text) => {
    expect(parseLines(createLine(text, 100, 180, 36))).toMatchObject({ priceYen: 267, taxRate: 8 });
  });

  test('that no rate relates gives no reading', () => {
    expect(parseTexts('本体248円', '税込287円')).toBeNull();
  });

  test('uses the takeaway price, not the eat-in price', () => {
    const reading = parseTexts('248円', 'イートイン 税込272円', '持ち帰り 税込267円');
    expect(reading).toMatchObject({ priceYen: 267, taxRate: 8 });
  });
});

describe('numbers that fit a rate by chance are no pair', () => {
  test.each([
    ['two tax-included prices', ['税込298円', '税込328円']],
    ['a former price', ['298円', '通常価格 328円']],
    ['a number in a product name', ['298円', 'ブレンド271番']],
    ['a number in a product name, above a tax-included price', ['926円', '税込', 'ビタミンC1000']],
    ['small unmarked numbers', ['12円', '13']],
    ['an unmarked difference of 1%', ['300円', '303円']],
  ])('%s', (_, texts) => {
    expect(parseTexts(...texts).pair).toBeNull();
  });

  test('the prices of adjacent tags', () => {
    const reading = parseLines(
      createLine('298円', 320, 170, 60),
      createLine('328円', 620, 170, 60),
    );
    expect(reading).toMatchObject({ priceYen: 298, basis: null, pair: null });
  });
});

describe('the tax rate', () => {
  test.each([
    ['a 10% pair', ['248円', '税込272円'], 10],
    ['a 1% pair with a marker', ['300円', '税込303円'], 1],
    ['a 1% pair with exact decimals', ['248', '250.48'], 1],
    ['a pair that fits two rates', ['68円', '税込74円'], null],
    ['a pair that fits two rates, with a printed rate', ['68円', '税込74円', '税率10%'], 10],
    ['a pair that fits two rates, with a bare percentage', ['68円', '税込74円', '8%'], 8],
    ['a single price with a printed rate', ['248円', '軽減税率8%対象'], 8],
    ['a single price with a bracketed rate', ['248円', '【10%】'], 10],
    ['a single price with a juice content', ['248円', '果汁10%'], null],
    ['a pair with an eat-in footnote', ['248円', '税込267円', '店内飲食は税率10%'], 8],
  ])('of %s', (_, texts, taxRate) => {
    expect(parseTexts(...texts)).toMatchObject({ taxRate });
  });
});
