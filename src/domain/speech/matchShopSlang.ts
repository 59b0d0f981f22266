import { listSpellings } from './lexicon';
import { getScript, isKana } from './scripts';
import { SLANG_DIGITS } from './vocabulary/numerals';

const digitsBySpelling = new Map(
  listSpellings(SLANG_DIGITS).map(({ text, value }) => [text, value]),
);
const spellings = [...digitsBySpelling.keys()];
const DIGIT = `(${spellings.join('|')})`;
/** The digit before ぱ is kana, because 25パー is a percentage. */
const KANA_DIGIT = `(${spellings.filter((text) => isKana(getScript(text.charAt(0)))).join('|')})`;
const FINAL_EIGHT = '(?:ぱ|パ)(?!っく|ック|ーせん|ーセン|ち|チ)[ーあぁアァ]?';
const SLANG_PATTERN = new RegExp(
  `^(?:${DIGIT}?${DIGIT} ?${KANA_DIGIT}|(きゅっ|キュッ))${FINAL_EIGHT}(まる|マル)?`,
);

/**
 * Reads the shop slang that starts `text`: いちきゅっぱ is 198 and きゅっぱ is 98. With three digits
 * before ぱ the value is NaN, because いちにーきゅっぱ means either 1,298 or 12,980.
 */
export function matchShopSlang(text: string): { text: string; value: number } | null {
  const match = SLANG_PATTERN.exec(text);
  if (match === null) return null;
  const [slang, thousands, hundreds, tens, loneNine, finalZero] = match;
  const digits = [hundreds, tens ?? loneNine].map((digit) => digitsBySpelling.get(digit ?? ''));
  const value = Number(`${digits.join('')}8${finalZero ? '0' : ''}`);
  return { text: slang, value: thousands ? NaN : value };
}
