import { parseSpokenPrice } from './parseSpokenPrice';
import { createSpokenPrice } from './testing/createSpokenPrice';

describe('numerals', () => {
  test.each([
    ['Arabic digits with a comma', '2,480円', 2480],
    ['full-width digits and yen sign', '￥７４８', 748],
    ['a yen sign after the digits', '748¥', 748],
    ['digits without a unit', '748です', 748],
    ['kanji', '七百四十八円', 748],
    ['positional kanji', '七〇八円', 708],
    ['kanji with a zero for a missing multiplier', '三千〇八十円', 3080],
    ['formal kanji', '壱萬弐阡参佰円', 12300],
    ['a contracted kanji', '卅八円', 38],
    ['Arabic digits with multipliers', '2万4,800円', 24800],
    ['a decimal coefficient', '1.11万円', 11100],
    ['spaces inside a numeral', '2 万 4800 円', 24800],
    ['hiragana', 'ななひゃくよんじゅうはちえん', 748],
    ['katakana', 'ハッピャクエン', 800],
    ['kana before a kanji multiplier', 'さん百円', 300],
    ['the short reading of 4', 'にひゃくよえん', 204],
    ['kana digit by digit', 'さんきゅーはち', 398],
    ['shop slang', 'よんきゅっぱ', 498],
    ['shop slang in katakana', 'イチニッパ', 128],
    ['shop slang with an Arabic digit', '3キュッパ', 398],
    ['two-digit shop slang', 'きゅっぱ', 98],
    ['English words', 'Seven hundred and forty-eight yen.', 748],
    ['English hundreds above nine', 'twenty four hundred yen', 2400],
    ['English digit pairs', 'seven forty-eight', 748],
    ['English digits with "oh"', 'seven oh eight', 708],
    ['an English decimal', 'two point five thousand yen', 2500],
  ])('reads %s: %s', (_kind, transcript, priceYen) => {
    expect(parseSpokenPrice(transcript)).toEqual(createSpokenPrice(priceYen));
  });
});

describe('numerals that are not the price', () => {
  test.each([
    ['a name that starts with a kanji numeral', '九条ねぎ 200円'],
    ['a name after the price', '200円の十六茶'],
    ['a name beside a price without a unit', '七味唐辛子 200'],
    ['a name with a numeral and a counter', '三玉うどん 200円'],
    ['a listed name with a numeral and a counter', '三つ葉 200円'],
    ['a name with a numeral and a particle', '一の蔵 200円'],
    ['a name that starts with kana digits', '200円 まるごとバナナ'],
    ['a name that sounds like shop slang', 'いちごパン 200円'],
    ['a name that ends in a kana digit', 'あなご二百円'],
    ['a name that ends in a kana multiplier', 'ぬれせん200円'],
    ['a name that ends in まん', 'ピーマン二百円'],
    ['a name that ends in a kana digit before a counter', 'かに缶 200円'],
    ['a listed name before a kana price', 'りんごにひゃくえん'],
    ['a name that ends in digits', 'ヤクルト1000 200円'],
    ['a model name', 'R-1 200円'],
    ['a word that starts with a counter', 'A4コピー用紙 200円'],
    ['a word that starts with a discount suffix', '200円 ひき肉'],
    ['the particle に before digits', 'お茶に200円'],
    ['the particle に before a kana numeral', 'おやつににひゃくえん'],
    ['a size', 'コーラ1.5リットル 200円'],
    ['a portion', '大根1/2本 200円'],
    ['the contents of a package', 'ウインナー8本入り 200円'],
    ['a package counted with two counters', '3個パック 200円'],
    ['a size multiplied by a count', '125ml×3本 200円'],
    ['the share of an ingredient', '果汁10% 200円'],
    ['the reduction of an ingredient', '糖質70%オフ 200円'],
    ['a percentage that modifies a name', '200円 100%ジュース'],
    ['an English size', 'one point five liters 200 yen'],
    ['an English package', 'a six-pack 200 yen'],
    ['the English pronoun "one"', 'this one two hundred'],
  ])('ignores %s: %s', (_kind, transcript) => {
    expect(parseSpokenPrice(transcript)).toEqual(createSpokenPrice(200));
  });
});
