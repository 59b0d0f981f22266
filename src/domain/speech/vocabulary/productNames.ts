/**
 * Names that the general rules would misread, in the format of `KEYWORDS`. A name whose numeral is
 * followed by an ordinary letter, such as 十六茶 or ごぼう, needs no entry. A name that is also a
 * valid numeral, such as 四万十, must not have one.
 */
export const PRODUCT_NAMES = [
  // These end in a numeral that would join the price after them: 人参百円 is not 参百円.
  'いちご|イチゴ|りんご|たまご|だんご|ばなな|えびせん',
  '人参|持参|三陸|北陸|均一|単一|単二|単三|単四',
  'coke zero|cola zero|seven eleven|7 eleven|thousand island|thousand islands',
  // These contain a numeral and a counter.
  '3つ葉|4つ葉|8丁味噌|seven up|7 up|five spice',
  '三つ葉|三つ矢|四つ葉|五つ星|三つ星|八つ橋|八丁味噌|八丁みそ|千枚漬|三杯酢|一本満足|出前一丁|ナナコ|センマイ',
  // These start with a numeral or a discount word.
  'きゅうり|ひき肉|ひきにく|ひきわり',
];
