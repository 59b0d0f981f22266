/** Each row is a value and its space-separated spellings. Hiragana also matches as katakana. */
export type NumeralTable = readonly (readonly [value: number, spellings: string])[];

export const DIGITS: NumeralTable = [
  [0, '〇 ○ 零 ぜろ れい まる zero oh'],
  [1, '一 壱 壹 弌 いち いっ ひと one'],
  [2, '二 弐 貳 貮 弍 に にー ふた two'],
  [3, '三 参 參 弎 さん three'],
  [4, '四 肆 よん し four'],
  [5, '五 伍 ご ごー five'],
  [6, '六 陸 ろく ろっ six'],
  [7, '七 漆 柒 なな しち seven'],
  [8, '八 捌 はち はっ eight'],
  [9, '九 玖 きゅう きゅー く nine'],
  [10, 'ten'],
  [11, 'eleven'],
  [12, 'twelve'],
  [13, 'thirteen'],
  [14, 'fourteen'],
  [15, 'fifteen'],
  [16, 'sixteen'],
  [17, 'seventeen'],
  [18, 'eighteen'],
  [19, 'nineteen'],
  [20, 'twenty'],
  [30, 'thirty'],
  [40, 'forty'],
  [50, 'fifty'],
  [60, 'sixty'],
  [70, 'seventy'],
  [80, 'eighty'],
  [90, 'ninety'],
];

export const MULTIPLIERS: NumeralTable = [
  [10, '十 拾 什 じゅう じゅー じゅっ じっ'],
  [100, '百 佰 陌 ひゃく びゃく ぴゃく ひゃっ hundred'],
  [1e3, '千 阡 仟 せん ぜん thousand grand'],
  [1e4, '万 萬 まん'],
  [1e6, 'million'],
  [1e8, '億 おく'],
  [1e9, 'billion'],
  [1e12, '兆 trillion'],
];

/** Words that hold both a number and the counter つ. */
export const NATIVE_COUNTS: NumeralTable = [
  [1, 'ひとつ'],
  [2, 'ふたつ'],
  [3, 'みっつ'],
  [4, 'よっつ'],
  [5, 'いつつ'],
  [6, 'むっつ'],
  [7, 'ななつ'],
  [8, 'やっつ'],
  [9, 'ここのつ'],
];

/** The digits before the final ぱ (8) of shop slang, as in いちきゅっぱ. */
export const SLANG_DIGITS: NumeralTable = [
  [0, 'まる'],
  [1, '1 一 いち いっ'],
  [2, '2 二 に にー にい にぃ にっ にーっ'],
  [3, '3 三 さん'],
  [4, '4 四 よん'],
  [5, '5 五 ご ごー ごお ごう ごっ ごーっ'],
  [6, '6 六 ろく ろっ'],
  [7, '7 七 なな ななっ'],
  [8, '8 八 はち はっ ぱっ ぱー'],
  [9, 'きゅっ きゅー きゅう きゅ きゅーっ'],
];

/** Kanji that abbreviate two numeral parts. */
export const CONTRACTED_KANJI: Readonly<Record<string, string>> = {
  廿: '二十',
  卅: '三十',
  丗: '三十',
  卌: '四十',
};
