import {
  type AmountUnit,
  isAttachedWord,
  isPlainWord,
  type NumeralToken,
  type Term,
  type Token,
} from './tokens';
import { GENERIC_COUNTERS, PACKAGE_COUNTERS } from './vocabulary/keywords';

const UNITS_BY_KEYWORD: Partial<Record<Token['kind'], AmountUnit>> = {
  yen: 'yen',
  counter: 'count',
  percent: 'percent',
  tenths: 'tenths',
  sizeUnit: 'size',
  foreignCurrency: 'invalid',
  vagueNumber: 'invalid',
};
const ENGLISH_PLURAL = /^[a-z]{2,}[^su']s$/;

/** Returns the unit that `word`, the token after `numeral`, names; null when it names none. */
function getSpokenUnit(numeral: NumeralToken, word?: Token, nextWord?: Token): AmountUnit | null {
  if (word === undefined || word.gap === 'punctuation') return null;
  if (word.kind === 'yenSign') return nextWord?.kind === 'numeral' ? null : 'yen';
  if (word.kind === 'unknown' && ENGLISH_PLURAL.test(word.text)) return 'count';
  const unit = UNITS_BY_KEYWORD[word.kind] ?? null;
  if (unit !== 'count' && unit !== 'tenths') return unit;

  const isPackage = nextWord?.gap === 'none' && PACKAGE_COUNTERS.includes(nextWord.text);
  if (unit === 'count' && (isPackage || nextWord?.kind === 'sizeSuffix')) return 'size';
  // 五本指 and 十割そば are names, but 三本買う has the same form.
  const mayBeName =
    numeral.script !== 'arabic' &&
    isAttachedWord(nextWord) &&
    !GENERIC_COUNTERS.includes(word.text);
  return mayBeName ? 'unknown' : unit;
}

/** Returns the unit of a `numeral` that is followed by `word`, which is not a unit. */
function getImpliedUnit(numeral: NumeralToken, word: Token | undefined): AmountUnit {
  if (word?.kind === 'sizeSuffix' && word.gap !== 'punctuation') return 'size';
  if (word?.kind === 'discountLabel' && /^[割わ]/.test(word.text) && word.gap !== 'punctuation') {
    return numeral.value <= 20 ? 'tenths' : 'none';
  }
  if (!isPlainWord(word)) return 'none';
  if (word.gap === 'space' && /^[a-z]/.test(word.text) && numeral.value < 100) return 'unknown';
  if (word.gap !== 'none') return 'none';
  return numeral.script === 'arabic' ? 'unknown' : 'name';
}

/** Returns the unit of an amount after a yen sign. `¥2983個` and `¥2k` are invalid. */
function getPrefixedUnit(spokenUnit: AmountUnit | null, word: Token | undefined): AmountUnit {
  if (spokenUnit === 'yen' || word?.gap !== 'none') return 'yen';
  const hasLatinSuffix = word.kind === 'unknown' && /^[a-z]/.test(word.text);
  return spokenUnit !== null || hasLatinSuffix ? 'invalid' : 'yen';
}

/** Replaces each numeral, with its sign and unit, by one amount. */
export function attachUnits(tokens: readonly Token[]): Term[] {
  const terms: Term[] = [];
  let consumedIndex = -1;
  tokens.forEach((token, index) => {
    if (index === consumedIndex) return;
    if (token.kind !== 'numeral') {
      terms.push(token);
      return;
    }

    const prefixes: Term[] = [];
    while (['yenSign', 'minus'].includes(terms[terms.length - 1]?.kind ?? '')) {
      prefixes.unshift(...terms.splice(-1));
    }
    const word = tokens[index + 1];
    const spokenUnit = getSpokenUnit(token, word, tokens[index + 2]);
    let unit = spokenUnit ?? getImpliedUnit(token, word);
    if (prefixes.some(({ kind }) => kind === 'yenSign')) unit = getPrefixedUnit(spokenUnit, word);
    if (isInvalidPrefix(terms[terms.length - 1], token)) unit = 'invalid';
    if (unit === spokenUnit) consumedIndex = index + 1;

    terms.push({
      ...token,
      kind: 'amount',
      value: prefixes.some(({ kind }) => kind === 'minus') ? -token.value : token.value,
      gap: (prefixes[0] ?? token).gap,
      unit,
      unitText: unit === spokenUnit ? (word?.text ?? '') : '',
    });
  });
  return terms;
}

/** Returns whether `previous` makes `numeral` inexact or foreign: 数百円, $5. */
function isInvalidPrefix(previous: Term | undefined, numeral: NumeralToken): boolean {
  if (previous?.kind === 'foreignCurrency') return /^[$€£]$/.test(previous.text);
  return previous?.kind === 'vagueNumber' && numeral.gap !== 'punctuation';
}
