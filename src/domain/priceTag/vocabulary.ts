const PLACEHOLDERS: Record<string, string> = {
  NUMBER: /\d+(?:[.,]\d+)*/.source,
  COUNTER: /(?:[個コケヶつ点袋枚缶箱束玉杯切尾丁食組足]|本(?!体)|パック|セット)/.source,
  MEASURE: /(?:[kKm]?g|m[lL1I]|[Lℓ]|cc|グラム)(?![a-z])/.source,
  OFF: /(?:値?引(?!換)|割引|[O0]FF|[Oo]ff|オフ)/.source,
  RATE: /(?:10|8|1)%/.source,
};

/**
 * The wordings of each kind of token, matched against the output of `normalizeText`. Where two
 * wordings start at the same character, the earlier one wins. A wording may use the names in
 * `PLACEHOLDERS`, and must not have a capturing group. A lookbehind at the start of a wording
 * would run at every character of every line, so it goes after the first literal.
 */
const VOCABULARY = {
  /** Text whose digits are never a price. */
  ignored: [
    /\d{8,}(?![\d円])/, // barcode
    /(?:\d )?\d{5,7} \d{5,7}(?![\d円])/, // barcode in groups
    /\d+(?:-\d+)+/, // shelf code, phone number
    /(?:\d{4}|\d{2})\.\d{1,2}\.\d{1,2}(?!\d)/, // date
    /(?:\d{4}\/\d{1,4}|\d{1,2}\/\d{1,2})(?:\/\d{1,2})?(?!\d)/,
    /\d{1,2}月\d{1,2}(?!\d)/,
    /\d{1,4}年/,
    /(?:[12]?\d|3[01])[日時歳倍]/,
    /\d{1,2}:\d{2}/,
    /NUMBER(?:[kK][cC]a|カロリー|キロ|℃)/,
    /NUMBER(?:[ポボ]イント|[pP][tT]|マイル)/,
    /(?:\d{1,2}|\d+0)P(?![A-Za-z])/,
    /NUMBER円(?:以上|以下|未満|ごと|毎|につき|分|相当|お得|おトク|安(?![心全納])|増|券|還元|クーポン)/,
    /NUMBER円(?:の品|のところ|ショップ|玉)/,
    /(?:糖質|糖類|塩分|脂質|脂肪分?|カロリー|プリン体)約?NUMBER%OFF/,
    /(?:イートイン|店内)\D{0,12}RATE/,
    /^[.,]\d{1,2}(?!\d)/, // decimals in their own box
    /\d(?<![A-Za-z単]\d) \d{2,3}(?=円|\)|$)/, // a space that may or may not split one number
    /\d{1,3} \d(?=円)/,
  ],
  /** Says that the printed price already includes the discount. */
  reducedNotice: [
    /(?:値下げ?|値引き?|割引き?)(?:後|済)/,
    /NUMBER[%円割]OFFき?(?:後|済)/,
    /(?:通常価格|小売価格|定価)(?:より|から|の)/,
  ],
  halfPrice: [/半額/],
  percentOff: [/NUMBER%OFF/],
  tenthsOff: [/\d割OFF/],
  amountOff: [/¥?NUMBER円?OFF/, /^[-▲△]¥?NUMBER円/, /値引き?額?:?-?¥?NUMBER円?/],
  printedRate: [
    /(?:税率|消費税|軽減?):?\(?RATE/,
    /RATE(?<=税[込抜別]?(?:価格)?\(?RATE)/,
    /RATE(?=対象|\)?税)/,
    /RATE(?<=(?:^|[円)])\(RATE)(?=\))/,
  ],
  /** A percentage that may be a tax rate, or a content such as the alcohol in a drink. */
  possibleRate: [/RATE(?<=(?:^|\()RATE)(?=\)|$)/],
  /** Precedes the price of several units. The first number in it is the unit count. */
  multiBuyLabel: [
    /(?:[2-9]|[1-9]\d)COUNTER(?:まとめて|セット|買うと|なら|で)/,
    /(?:よりどり|どれでも|まとめて)\d{1,2}COUNTERで?/,
    /^[2-9]COUNTER(?=$|[^\d入×x]?\d{2}|[^\d入×x]?\d,|¥|本体|税)/,
  ],
  /** Marks a price by weight or volume, which can be the largest number on a tag. */
  weightPriceLabel: [
    /NUMBERMEASURE\)?(?:当た?り?|あたり|につき)/,
    /\/(?:NUMBER)?MEASURE/,
    /^\(?100MEASURE(?=[ /:]?(?:¥\d|NUMBER円))/,
  ],
  /** Precedes a number that is not the price. */
  nonPriceLabel: [
    /(?:NUMBER)?COUNTER(?:当た?り?|あたり)/,
    /[当あ]たり|当り|単価/,
    /通常|平常|定価|希望小売|メーカー希望|旧価格|元値|値[下引][げき]?前/,
    /イートイン|店内飲食/,
    /^\(内税(?=¥?\d)/,
    /消費税[額等]|税額|内消費税|うち(?:消費)?税|送料/,
    /内容量|正味量|熱量|エネルギー/,
    /期限|加工日|製造日/,
    /品番|コード|JAN|TEL|No\./,
  ],
  pointsLabel: [/[ポボ]イント|POINT/],
  size: [
    /NUMBER(?:MEASURE|[%錠包粒枚組]|[cm]m)/,
    /\d{1,2}(?:COUNTER|[割巻入回名人]|ロール)/,
    /\d{3}(?:個|本(?!体)|入)/,
    /[×x]\d{1,2}(?!\d)/,
  ],
  number: [/¥?NUMBER円?/],
  included: [/[税稅]込み?/, /内税|総額/, /込(?<=^\(?[^煮仕申振]?込|[%円]込)(?=価格|\)|¥|\d|$)/],
  excluded: [/[税稅][抜別]き?/, /\+(?:消費)?[税稅]/, /外税/, /^\(?[抜別](?=価格|\)|$)/],
  /** 本体 also names the non-refill version of a product: 洗剤 本体 900g. */
  base: [/本体価格/, /本体(?<![ァ-ー]本体)(?!NUMBERMEASURE)/, /^\(?体(?=価格|\)|$)/],
  /** Marks a price without giving its basis, such as 税 followed by an unreadable glyph. */
  priceLabel: [/価格|値段|売価|特価/, /[税稅][^\d¥()]?/],
} satisfies Record<string, RegExp[]>;

export type TokenKind = keyof typeof VOCABULARY;

export const TOKEN_KINDS = Object.keys(VOCABULARY) as TokenKind[];

function expandPlaceholders(wording: RegExp): string {
  return wording.source.replace(
    new RegExp(Object.keys(PLACEHOLDERS).join('|'), 'g'),
    (name) => PLACEHOLDERS[name] ?? name,
  );
}

/** Matches any wording. Capturing group `n + 1` corresponds to `TOKEN_KINDS[n]`. */
export const TOKEN_PATTERN = new RegExp(
  TOKEN_KINDS.map((kind) => `(${VOCABULARY[kind].map(expandPlaceholders).join('|')})`).join('|'),
  'g',
);
