import { parseTexts } from './testing/tags';

describe('a single price', () => {
  test.each([
    ['full-width characters', '￥１，２８０', 1280],
    ['a point as the thousands separator', '1.280円', 1280],
    ['a space after the separator', '1, 280円', 1280],
    ['the letter O for a zero', '1,OOO円', 1000],
    ['the letter l for a one', 'l48円', 148],
    ['the letter Y for the yen sign', 'Y248', 248],
    ['an unreadable glyph for 円', '248口', 248],
    ['no sign', '248', 248],
    ['a count before it', '1個 248円', 248],
    ['a date before it', '2/14 248円', 248],
    ['one digit', '5円', 5],
    ['seven digits', '9,999,999円', 9_999_999],
  ])('is read with %s', (_, text, priceYen) => {
    expect(parseTexts(text)).toMatchObject({ priceYen, basis: null, taxRate: null, pair: null });
  });

  test.each([
    ['298円（税込）', 'included'],
    ['税 込 298円', 'included'],
    ['298円込', 'included'],
    ['298円(税抜)', 'excluded'],
    ['298円 税別', 'excluded'],
    ['¥298+税', 'excluded'],
    ['本体価格 298円', 'excluded'],
    ['298円(税口)', null],
  ])('%s has the basis %s', (text, basis) => {
    expect(parseTexts(text)).toMatchObject({ priceYen: 298, basis });
  });

  test.each(['煮込みうどん', '洗剤 本体 900g'])('takes no basis from the name %s', (name) => {
    expect(parseTexts('298円', name)).toMatchObject({ basis: null });
  });

  test('with a tax marker wins over a larger unmarked number', () => {
    expect(parseTexts('500円', '税込 248円')).toMatchObject({ priceYen: 248, basis: 'included' });
  });
});

describe('a number that is not a price', () => {
  test.each([
    ['zero', '0円'],
    ['eight digits', '12,345,678円'],
    ['malformed separators', '¥1,2345'],
    ['digits split by a space', '1 280円'],
    ['a barcode', '4900000123456'],
    ['a barcode in groups', '4 900000 123456'],
    ['an item code', '1029384'],
    ['a shelf code', '104-22-3'],
    ['a date', '27.2.14'],
    ['a date in kanji', '2月14日まで'],
    ['points', '60ポイント'],
    ['calories', '412kcal'],
    ['a unit price', '100g当り 128円'],
    ['a unit price with a trailing label', '128円/100g'],
    ['a unit price and its tax-included figure', '100gあたり 本体128円 税込138.24円'],
    ['a purchase limit', 'お一人様12点まで'],
    ['a spending threshold', '2,000円以上で'],
    ['a former price', '通常価格 448円'],
    ['a former price and its tax-included figure', '通常価格 税込483円(本体448円)'],
    ['a discount amount', '70円引'],
    ['a tax amount', '(うち消費税 22円)'],
    ['a product name', 'ビタミンB12'],
    ['a lost decimal point without its base price', '税込26784円'],
  ])('%s gives no reading', (_, text) => {
    expect(parseTexts(text)).toBeNull();
  });

  test('does not hide a price later in its line', () => {
    expect(parseTexts('通常価格448円→348円')).toMatchObject({ priceYen: 348 });
  });
});

describe('a bare size', () => {
  test.each(['500g', '3個', '20%'])(
    '%s is offered with low confidence as the only number',
    (text) => {
      expect(parseTexts(text).confidence).toBeLessThan(0.3);
    },
  );

  test('is not offered beside another number', () => {
    expect(parseTexts('500g', '27.2.14')).toBeNull();
  });
});
