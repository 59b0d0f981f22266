/**
 * Wordings by meaning, as rows of `|`-separated entries in normalized form (NFKC, lower case, no
 * hyphens). The longest entry at a position wins, and an English entry matches only whole words.
 */
export const KEYWORDS = {
  yen: ['円|圓|えん|エン|yen|yens|japanese yen'],
  /** Precedes or follows the numeral. */
  yenSign: ['¥|\\|jpy'],
  foreignCurrency: ['$|€|£|ドル|ユーロ|ウォン|セント|銭', 'dollar|dollars|bucks|cents|euro|euros'],
  minus: ['−|マイナス|minus|negative'],
  /** Makes the adjacent numeral inexact: 数百円, "a few hundred". */
  vagueNumber: ['数|何|なん|すう|以上|以下|未満', 'few|several|couple|something'],
  /** Makes the whole transcript unusable. */
  unsupported: [
    'じゃない|じゃなく|ではない|ではなく|税なし|税無し|個目|点目|本目|つ目',
    "not|isn't|no tax|and a half|half a million|half a thousand|twice|a couple",
  ],

  counter: [
    '個|こ|コ|ケ|ヶ|箇|つ|点|てん|品',
    '本|ほん|ぼん|ぽん|枚|まい|袋|ふくろ|ぷくろ|箱|はこ|ぱこ|缶|かん|瓶|びん|ビン|冊|さつ',
    '玉|束|たば|把|房|株|丁|尾|匹|ぴき|杯|はい|ぱい|切れ|きれ|柵|串|皿|膳|足|着|台|組|巻|斤',
    'パック|ぱっく|セット|せっと|ケース|ボトル|カップ|ネット|カートン|ピース',
    'piece|pieces|pcs|pc|item|items|unit|units|of them|of these|of those|of it|loaves',
  ],
  /** A size before the price, but possibly a quantity after it: "six pack". */
  packageUnit: ['ダース|dozen|pack'],
  /** Precedes a quantity that has no counter. */
  countLabel: ['数量|個数|quantity|qty|quantity of|quantity is'],
  times: ['×|✕|✖|*|x|かける|掛ける|カケル|times|multiplied by'],
  /** Links a quantity to the price of one unit. */
  at: ['@|at'],
  perUnit: ['あたり|当たり|当り|につき|each|apiece|a piece|per'],
  /** Follows the count or discount that the price already reflects: 3個で298円, 半額で149円. */
  resultsIn: ['で|でも|後|ご購入で|買って|買うと|なら'],
  /** Links a count and its combined price, in either order. */
  for: ['for'],
  total: [
    '合計|全部で|ぜんぶで|合わせて|あわせて|まとめて|よりどり|選り取り',
    'total|in all|altogether',
  ],

  sizeUnit: [
    'g|kg|mg|グラム|ぐらむ|キロ|きろ|gram|grams|kilo|kilos|kilogram|kilograms|oz|ounces|lb|pounds',
    'ml|l|cc|ミリ|みり|リットル|リッター|合|升|liter|liters|litre|litres|milliliters|millilitres',
    'mm|cm|m|センチ|メートル|インチ|号|centimeters|meters|metres|inch|inches',
    'kcal|度|w|ワット|calories|watts|ポイント|pt|points',
    '人前|人分|食|回分|日分|錠|粒|包|種|ロール|p|slices|sheets|rolls|tablets|servings|count',
    '年|月|日|時|分|days|months|years',
  ],
  /** Turns the count or percentage before it into a description of the product: 10個入り. */
  sizeSuffix: [
    '入|いり|切|ぎり|ぎれ|詰|おろし|指|刃',
    '増量|増し|還元|配合|含有|カット|more|extra|less',
  ],
  /** What a percentage next to it measures: 果汁10%, 糖質50%オフ. */
  ingredient: [
    '果汁|アルコール|度数|カカオ|脂肪|脂肪分|脂質|塩分|糖質|糖類|糖分|カロリー|プリン体|濃度|綿',
    'juice|alcohol|abv|cacao|cocoa|fat|cotton',
  ],
  /** Precedes a number that describes the product. */
  sizeLabel: ['サイズ|内容量|size|number|pack of|bag of|box of|case of|set of'],

  percent: ['%|パーセント|ぱーせんと|パー|ぱー|percent|per cent'],
  tenths: ['割|わり'],
  discountSuffix: ['引|引き|ひき|びき|ビキ|オフ|おふ|off'],
  /** Precedes or follows the amount. After a numeral without a unit, 割引 is 割 and 引. */
  discountLabel: [
    '値引|値引き|ねびき|割引|割引き|割り引き|わりびき|値下げ|クーポン',
    'discount|discount of|coupon',
  ],
  halfPrice: ['半額|はんがく|半値|half price|half priced|half off|half the price'],

  taxIncluded: [
    '税込|税込み|税こみ|ぜいこみ|ゼイコミ|税金込|税金込み|内税|うちぜい',
    'tax included|tax is included|tax inclusive|tax incl|tax in|inclusive of tax',
    'including tax|includes tax|include tax|incl tax|inc tax|with tax|after tax',
  ],
  taxExcluded: [
    '税抜|税抜き|税ぬき|ぜいぬき|ゼイヌキ|税金抜き|税別|ぜいべつ|税金別|税は別|外税|そとぜい',
    '本体|ほんたい|+税|+消費税|プラス税|プラス消費税',
    'tax excluded|tax exclusive|tax excl|tax not included|tax is not included|exclusive of tax',
    'excluding tax|excl tax|ex tax|without tax|before tax|pre tax|pretax|not including tax',
  ],
  /** States a basis unless it is part of another word, such as 煮込み. */
  included: ['込|込み|こみ'],
  excluded: ['抜|抜き|ぬき'],
  /** States a basis only before a rate or a tax word: "including 8% tax", プラス10%. */
  including: ['including|includes|incl|with|after'],
  excluding: ['+|プラス|plus|excluding|excl|before|without'],
  taxLabel: ['税|税率|消費税|税金|対象|tax|taxes|tax rate|sales tax|consumption tax'],
  nonTaxable: ['非課税|ひかぜい|不課税|免税|無税', 'tax free|tax exempt|non taxable|nontaxable'],
  reducedRate: ['軽減税率|けいげんぜいりつ|reduced rate|reduced tax'],
  standardRate: ['標準税率|ひょうじゅんぜいりつ|standard rate|standard tax'],

  /** Carries no meaning, but ends the numeral or counter before it. */
  filler: [
    'を|が|は|の|と|も|ね|よ|だ|から|です|でした|かな|ずつ|だけ|くらい|ぐらい|ちょうど|あります',
    'ください|下さい|お願い|おねがい|追加|ついか|買|購入|入れ|いれ|にする|にして|にします|になり|ごめん',
    '値引き後|値引後|割引後|値下げ後|価格',
    'and|is|it|please|thanks|only|no one|this one|that one|the one|next one|another one|last one',
  ],
} satisfies Record<string, readonly string[]>;

export type KeywordKind = keyof typeof KEYWORDS;

/** Counters that describe a package when they follow another counter: 6缶パック. */
export const PACKAGE_COUNTERS = ['パック', 'セット', 'ケース', '組', '束', '袋', '箱'];

/** Counters that are a quantity even when a word follows with no gap: 三個りんご. */
export const GENERIC_COUNTERS = ['個', 'つ'];

/** Discount suffixes that are the counter 匹 directly after a numeral: さんびき. */
export const COUNTER_HOMOPHONES = ['ひき', 'びき'];
