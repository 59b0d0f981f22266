import type { KeywordKind } from './vocabulary/keywords';

export type Script = 'arabic' | 'kanji' | 'hiragana' | 'katakana' | 'latin' | 'other';

interface TokenBase {
  text: string;
  /** What separates the token from the previous one. The first token has `punctuation`. */
  gap: 'none' | 'space' | 'punctuation';
}

export interface WordToken extends TokenBase {
  kind: KeywordKind | 'productName' | 'unknown';
}

/** One element of a numeral: a run of Arabic digits, 二, ひゃく or "ninety". */
export interface NumeralPart extends TokenBase {
  kind: 'digit' | 'multiplier' | 'decimalPoint';
  script: Script;
  /** NaN for a decimal point and for malformed Arabic digits, such as `1,98`. */
  value: number;
}

export interface NumeralToken extends TokenBase {
  kind: 'numeral';
  script: Script;
  /** NaN for a malformed or ambiguous numeral. */
  value: number;
}

export type Token = WordToken | NumeralPart | NumeralToken;

/**
 * `none` is a numeral without a unit, `name` is part of a product name, `unknown` has a unit that
 * the vocabulary lacks, and `invalid` makes the whole transcript unusable.
 */
export type AmountUnit =
  'yen' | 'count' | 'percent' | 'tenths' | 'size' | 'none' | 'name' | 'unknown' | 'invalid';

/** A numeral with its unit. */
export interface Amount extends Omit<NumeralToken, 'kind'> {
  kind: 'amount';
  unit: AmountUnit;
  /** The unit as spoken; empty when there is none. */
  unitText: string;
}

export type Term = Token | Amount;

export function isNumeralPart(term: Term | undefined): term is NumeralPart {
  return term?.kind === 'digit' || term?.kind === 'multiplier' || term?.kind === 'decimalPoint';
}

/** Returns whether `term` is a product name or a word that the vocabulary lacks. */
function isPlainWord(term: Term | undefined): term is WordToken {
  return term?.kind === 'unknown' || term?.kind === 'productName';
}

/** Returns whether a plain word starts with `term`, with no gap before it. */
export function isAttachedWord(term: Term | undefined): boolean {
  return isPlainWord(term) && term.gap === 'none';
}

/** Returns whether `terms[index]` follows a plain word with no gap. */
export function isWordEnding(terms: readonly Term[], index: number): boolean {
  return terms[index]?.gap === 'none' && isPlainWord(terms[index - 1]);
}

/** Returns whether `term` is an English word that the vocabulary lacks, such as a product. */
export function isEnglishWord(term: Term | undefined): term is WordToken {
  return isPlainWord(term) && /^[a-z]/.test(term.text);
}
