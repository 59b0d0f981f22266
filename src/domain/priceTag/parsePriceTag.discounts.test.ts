import { createLine, parseLines, parseTexts } from './testing/tags';

describe('suggestedDiscount', () => {
  test.each([
    ['半額', { type: 'percent', percent: 50 }],
    ['2割引', { type: 'percent', percent: 20 }],
    ['30%引', { type: 'percent', percent: 30 }],
    ['３０％ ＯＦＦ', { type: 'percent', percent: 30 }],
    ['20円引', { type: 'amount', amountYen: 20 }],
    ['3個で158円', { type: 'multiBuy', unitCount: 3, priceYen: 158 }],
    ['よりどり2点 100円', { type: 'multiBuy', unitCount: 2, priceYen: 100 }],
  ])('is read from %s and leaves the price unchanged', (text, suggestedDiscount) => {
    expect(parseTexts('58円', text)).toMatchObject({ priceYen: 58, suggestedDiscount });
  });

  test.each([
    ['a percentage above 99', ['100%OFF']],
    ['an amount that is not below the price', ['58円引']],
    ['a multi-buy that is not cheaper than its units', ['3個で174円']],
    ['a price that is already reduced', ['半額', '値下後価格']],
    ['a comparison with the former price', ['通常価格より20%引']],
    ['a nutrition claim', ['塩分25%オフ']],
  ])('is null for %s', (_, texts) => {
    expect(parseTexts('58円', ...texts)).toMatchObject({ priceYen: 58, suggestedDiscount: null });
  });

  test('is null for the sticker of an adjacent tag', () => {
    const adjacentTag = [createLine('半額', 700, 100, 50), createLine('648円', 760, 170, 60)];
    const reading = parseLines(createLine('248円', 380, 170, 60), ...adjacentTag);
    expect(reading).toMatchObject({ priceYen: 248, suggestedDiscount: null });
  });

  test('has the basis of the reading', () => {
    expect(parseTexts('200円', '(税込216円)', '2個で350円')).toMatchObject({
      priceYen: 216,
      suggestedDiscount: { type: 'multiBuy', unitCount: 2, priceYen: 378 },
    });
  });
});

describe('a multi-buy offer', () => {
  test('alone is one price', () => {
    expect(parseTexts('2個で450円')).toMatchObject({ priceYen: 450, suggestedDiscount: null });
  });

  test('loses to a smaller single-unit price', () => {
    expect(parseTexts('2個で450円', '1個 248円')).toMatchObject({ priceYen: 248 });
  });

  test('is recognized with its count in a box of its own', () => {
    const offer = [createLine('2個で', 220, 190, 28), createLine('450円', 300, 120, 100)];
    expect(parseLines(...offer, createLine('1個 248円', 300, 240, 36))).toMatchObject({
      priceYen: 248,
      suggestedDiscount: { type: 'multiBuy', unitCount: 2, priceYen: 450 },
    });
  });
});
