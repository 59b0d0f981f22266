import { createLine, createMainLine, parseLines } from './testing/tags';

const PRICE = createMainLine('248');

describe('a marker in its own box sets the basis', () => {
  test.each([
    ['on the left', [createLine('税込', 250, 195, 22)]],
    ['above', [createLine('税込価格', 300, 94, 22)]],
    ['below', [createLine('(税込)', 400, 226, 22)]],
    ['set vertically', [{ text: '税込価格', x: 272, y: 126, width: 22, height: 88 }]],
    ['split in two', [createLine('税', 272, 170, 22), createLine('込', 272, 194, 22)]],
  ])('%s', (_, markers) => {
    expect(parseLines(PRICE, ...markers)).toMatchObject({ priceYen: 248, basis: 'included' });
  });

  test('unless it is far from the price', () => {
    expect(parseLines(PRICE, createLine('税込', 20, 20, 22))).toMatchObject({ basis: null });
  });

  test('unless it opens a bracket whose number is unread', () => {
    expect(parseLines(PRICE, createLine('(税込', 330, 226, 22))).toMatchObject({ basis: null });
  });
});

describe('split boxes are joined', () => {
  test('the digits of one number', () => {
    expect(parseLines(createLine('1,', 186, 120, 100), PRICE)).toMatchObject({ priceYen: 1248 });
  });

  test('a number and its unit', () => {
    expect(parseLines(PRICE, createLine('kcal', 470, 180, 36))).toBeNull();
  });

  test('a sticker on two rows', () => {
    const sticker = [createLine('70円', 40, 60, 110), createLine('引き', 90, 172, 50)];
    expect(parseLines(PRICE, ...sticker)).toMatchObject({
      priceYen: 248,
      suggestedDiscount: { type: 'amount', amountYen: 70 },
    });
  });
});

describe('a label in its own box', () => {
  test('excludes points that are larger than the price', () => {
    const points = [createLine('12', 60, 60, 220), createLine('ポイント', 80, 284, 30)];
    expect(parseLines(createLine('248円', 500, 150, 70), ...points)).toMatchObject({
      priceYen: 248,
    });
  });

  test('excludes a large price by weight', () => {
    expect(parseLines(createLine('100g当り', 300, 92, 24), PRICE)).toBeNull();
  });

  test('excludes the unit price and weight in the columns of a meat label', () => {
    const columns = [
      ['100g当り(円)', '158'],
      ['正味量(g)', '264'],
      ['お値段(円)', '417'],
    ].flatMap(([label, value], index) => [
      createLine(label, 200 + index * 140, 160, 18),
      createLine(value, 200 + index * 140, 180, 36),
    ]);
    expect(parseLines(...columns)).toMatchObject({ priceYen: 417 });
  });

  test('does not pass to the price when its former price is unread', () => {
    expect(parseLines(createLine('通常価格', 300, 94, 22), PRICE)).toMatchObject({ priceYen: 248 });
  });

  test('does not pass to the price when it labels a date', () => {
    const date = [createLine('消費期限', 300, 100, 22), createLine('27.2.14', 392, 100, 22)];
    expect(parseLines(...date, createLine('248円', 300, 128, 44))).toMatchObject({ priceYen: 248 });
  });
});

describe('ranking', () => {
  test('prefers a pair to a larger unlabelled number', () => {
    const pair = [createLine('248円', 500, 100, 60), createLine('267円', 500, 164, 30)];
    expect(parseLines(createLine('77', 60, 60, 220), ...pair)).toMatchObject({ priceYen: 248 });
  });

  test('prefers a price with 円 to a larger round number', () => {
    const reading = parseLines(createLine('50', 200, 100, 150), createLine('248円', 420, 150, 70));
    expect(reading).toMatchObject({ priceYen: 248 });
  });

  test('prefers the larger type', () => {
    const reading = parseLines(createLine('148円', 360, 180, 40), createLine('348円', 160, 80, 80));
    expect(reading).toMatchObject({ priceYen: 348 });
  });

  test('prefers the center among prices of one size', () => {
    const reading = parseLines(createLine('148円', 320, 170, 60), createLine('348円', 100, 90, 62));
    expect(reading).toMatchObject({ priceYen: 148 });
  });

  test('prefers a central price to a pair at the edge', () => {
    const pair = [createLine('648円', 640, 120, 60), createLine('税込699円', 640, 184, 28)];
    expect(parseLines(createLine('148円', 300, 170, 60), ...pair)).toMatchObject({ priceYen: 148 });
  });

  test('ignores a tag outside the target frame', () => {
    expect(parseLines(createLine('648円(税込)', 300, 420, 60))).toBeNull();
  });

  test('ignores a small bare number among larger text', () => {
    expect(
      parseLines(createLine('本日のおすすめ', 200, 100, 60), createLine('47', 300, 200, 14)),
    ).toBeNull();
  });

  test('ignores a line without a box', () => {
    expect(parseLines({ text: '248円', x: 0, y: 0, width: 0, height: 0 })).toBeNull();
  });
});
