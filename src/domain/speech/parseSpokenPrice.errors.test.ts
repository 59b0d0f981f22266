import { MAX_TRANSCRIPT_LENGTH, parseSpokenPrice } from './parseSpokenPrice';

describe('noPrice', () => {
  test.each([
    ['only a name', 'いちご'],
    ['only a quantity', 'みっつ'],
    ['only a size', '500ml'],
    ['only a discount', '30円引き'],
    ['a repeated multiplier', '二百三百円'],
    ['a remainder above its multiplier', '千1200円'],
    ['万 without a coefficient', '万円'],
    ['a misplaced comma', '1,48円'],
    ['a period that may separate thousands', '2.000円'],
    ['a space that may separate thousands', '2 480円'],
    ['a fraction of a yen', '148.5円'],
    ['点 as a counter or a decimal point', '二点五万円'],
    ['a vague number', '数百円'],
    ['a range', '100から200円'],
    ['a foreign currency', 'five dollars'],
    ['a price per weight', '100gあたり148円'],
    ['two prices', '148円 248円'],
    ['a negation', '税込じゃない148円'],
    ['a price fused with a count', '¥1482個'],
    ['a kana digit that may end a name', 'あなごひゃくえん'],
    ['shop slang with a multiplier', 'せんきゅっぱ'],
    ['four-digit shop slang', 'いちにーきゅっぱ'],
    ['a count that may be a bundle', '148円で3個'],
    ['units counted against a bundle', '3本で148円を6本'],
    ['conflicting counts', '148円 2個 3個'],
    ['an unknown counter', '148円 3ダース'],
    ['an English number that may be a name', 'three cheese pizza 148 yen'],
    ['conflicting bases', '税込 税抜 148円'],
    ['a percentage that is not a rate', '148円 5%'],
    ['two discounts', '148円 半額 2割引'],
    ['a discount on several units together', '148円 2個で50円引き'],
    ['a discount label between two amounts', '148円値引き50円'],
  ])('refuses %s: %s', (_kind, transcript) => {
    expect(parseSpokenPrice(transcript)).toEqual({ error: 'noPrice' });
  });

  test('refuses a transcript above MAX_TRANSCRIPT_LENGTH', () => {
    const transcript = '148円'.padEnd(MAX_TRANSCRIPT_LENGTH + 1, '。');
    expect(parseSpokenPrice(transcript)).toEqual({ error: 'noPrice' });
  });
});

test.each(['ゼロ円', 'マイナス148円', '-¥148', '一千万円', '2億円', 'ten million yen'])(
  'refuses %s with priceOutOfRange',
  (transcript) => {
    expect(parseSpokenPrice(transcript)).toEqual({ error: 'priceOutOfRange' });
  },
);

test.each(['148円 0個', '148円 百本', '148かける100', '148円 1.5個'])(
  'refuses %s with quantityOutOfRange',
  (transcript) => {
    expect(parseSpokenPrice(transcript)).toEqual({ error: 'quantityOutOfRange' });
  },
);
