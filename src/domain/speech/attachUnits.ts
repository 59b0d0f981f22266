import { MAX_QUANTITY } from '../cart/limits';

import {
  type Amount,
  type AmountUnit,
  isAttachedWord,
  isEnglishWord,
  type NumeralToken,
  type Term,
  type Token,
} from './tokens';
import { COUNTER_HOMOPHONES, GENERIC_COUNTERS, PACKAGE_COUNTERS } from './vocabulary/keywords';

const UNITS_BY_KEYWORD: Partial<Record<Token['kind'], AmountUnit>> = {
  yen: 'yen',
  counter: 'count',
  percent: 'percent',
  tenths: 'tenths',
  sizeUnit: 'size',
  packageUnit: 'unknown',
  foreignCurrency: 'invalid',
  vagueNumber: 'invalid',
};
const ENGLISH_PLURAL = /^[a-z]{2,}[^su']s$/;
/** Up to this value, 割引 after a numeral is a number of tenths and not a label: 2割引, 50割引. */
const MAX_TENTHS = 20;

/** A numeral and the two tokens after it. `word` is undefined after punctuation. */
interface Context {
  numeral: NumeralToken;
  word: Token | undefined;
  nextWord: Token | undefined;
}

function findKeywordUnit({ word, nextWord }: Context): AmountUnit | null {
  if (word === undefined) return null;
  if (word.kind === 'yenSign') return nextWord?.kind === 'numeral' ? null : 'yen';
  if (COUNTER_HOMOPHONES.includes(word.text)) return 'count';
  if (word.kind === 'unknown' && ENGLISH_PLURAL.test(word.text)) return 'count';
  return UNITS_BY_KEYWORD[word.kind] ?? null;
}

/** Returns the unit that `word` names, given the word after it; null when it names none. */
function findSpokenUnit(context: Context): AmountUnit | null {
  const { numeral, word, nextWord } = context;
  const unit = findKeywordUnit(context);
  if (word === undefined || (unit !== 'count' && unit !== 'tenths')) return unit;

  const isPackage = nextWord?.gap === 'none' && PACKAGE_COUNTERS.includes(nextWord.text);
  if (unit === 'count' && (isPackage || nextWord?.kind === 'sizeSuffix')) return 'size';
  if (!isAttachedWord(nextWord) || GENERIC_COUNTERS.includes(word.text)) return unit;
  // The counter is the first letter of a word: A4コピー用紙, マルコメ.
  if (/^[ァ-ヺ][ァ-ー]/.test(`${word.text}${nextWord?.text}`) && word.text.length === 1)
    return 'name';
  // 三玉うどん and 十割そば are names, but 三本もらう has the same form.
  return numeral.script === 'arabic' ? unit : 'unknown';
}

/** Returns the unit of a numeral whose next word is not a unit. */
function inferUnit({ numeral, word, nextWord }: Context): AmountUnit {
  if (word?.kind === 'sizeSuffix') return 'size';
  if (word?.kind === 'discountLabel' && /^[割わ]/.test(word.text)) {
    return numeral.value <= MAX_TENTHS ? 'tenths' : 'none';
  }
  if (isAttachedWord(word)) return numeral.script === 'arabic' ? 'unknown' : 'name';
  if (isEnglishWord(word) && numeral.value <= MAX_QUANTITY) return 'unknown';
  // One kanji, a particle and a word: 一の蔵, 千と千尋.
  const startsName = numeral.script === 'kanji' && /^.[のと]$/.test(`${numeral.text}${word?.text}`);
  return startsName && nextWord?.gap === 'none' ? 'name' : 'none';
}

/** Returns whether `prefix` makes `numeral` inexact or foreign: 数百円, $5. */
function isInvalidPrefix(prefix: Term | undefined, numeral: NumeralToken): boolean {
  if (prefix?.kind === 'foreignCurrency') return /^[$€£]$/.test(prefix.text);
  return prefix?.kind === 'vagueNumber' && numeral.gap !== 'punctuation';
}

/** Returns the unit of a numeral after a yen sign. `¥2983個` and `¥2k` are invalid. */
function getPrefixedUnit({ word }: Context, spokenUnit: AmountUnit | null): AmountUnit {
  if (spokenUnit === 'yen' || word?.gap !== 'none') return 'yen';
  return spokenUnit !== null || isEnglishWord(word) ? 'invalid' : 'yen';
}

/** Removes the yen and minus signs at the end of `terms` and returns them. */
function popSigns(terms: Term[]): Term[] {
  let start = terms.length;
  while (terms[start - 1]?.kind === 'yenSign' || terms[start - 1]?.kind === 'minus') start -= 1;
  return terms.splice(start);
}

function createAmount(context: Context, signs: readonly Term[], prefix: Term | undefined): Amount {
  const { numeral, word } = context;
  const spokenUnit = findSpokenUnit(context);
  const unit = signs.some(({ kind }) => kind === 'yenSign')
    ? getPrefixedUnit(context, spokenUnit)
    : (spokenUnit ?? inferUnit(context));
  return {
    ...numeral,
    kind: 'amount',
    value: signs.some(({ kind }) => kind === 'minus') ? -numeral.value : numeral.value,
    gap: (signs[0] ?? numeral).gap,
    unit: isInvalidPrefix(prefix, numeral) ? 'invalid' : unit,
    unitText: unit === spokenUnit ? (word?.text ?? '') : '',
  };
}

/** Replaces each numeral, with its signs and unit, by one amount. */
export function attachUnits(tokens: readonly Token[]): Term[] {
  const terms: Term[] = [];
  let unitIndex = -1;
  tokens.forEach((token, index) => {
    if (token.kind !== 'numeral') {
      if (index !== unitIndex) terms.push(token);
      return;
    }
    const word = tokens[index + 1]?.gap === 'punctuation' ? undefined : tokens[index + 1];
    const context = { numeral: token, word, nextWord: tokens[index + 2] };
    const signs = popSigns(terms);
    const amount = createAmount(context, signs, terms[terms.length - 1]);
    if (amount.unitText !== '') unitIndex = index + 1;
    terms.push(amount.unit === 'name' ? { ...token, kind: 'unknown' } : amount);
  });
  return terms;
}
