import { TAX_RATES, type TaxRate } from '../cart/types';

import { isRightOf, measureGap } from './geometry';
import type { TagNumber } from './tagNumber';
import type { Token } from './tokenizeLines';

export const PAIR_RATES = TAX_RATES.filter((rate) => rate > 0);

/** Returns the rates at which a whole-yen base price gives exactly `includedSen`. */
export function findExactRates(includedSen: number): TaxRate[] {
  return PAIR_RATES.filter((rate) => includedSen % (100 + rate) === 0);
}

/**
 * How the tax-included number relates to the base price, most reliable first:
 * - `exact`: equal to the sen, also with the decimals in their own box
 * - `rounded`: floored, rounded or ceiled to whole yen
 * - `lostPoint`: the exact digits without the decimal point
 * - `misreadDecimals`: the right yen, followed by other digits
 */
export const FITS = ['exact', 'rounded', 'lostPoint', 'misreadDecimals'] as const;
type Fit = (typeof FITS)[number];

export interface RateMatch {
  rate: TaxRate;
  fit: Fit;
  includedSen: number;
}

/** Returns the fit of a whole number of yen whose decimals are in a token of their own, if any. */
function matchSplitDecimals(
  included: TagNumber,
  exactSen: number,
  tokens: readonly Token[],
): Fit | null {
  const texts = tokens
    .filter(
      (token) => measureGap(token, included) <= included.fontSize && isRightOf(token, included),
    )
    .map((token) => token.text);
  const decimals = String(exactSen).slice(-2);
  if (texts.some((text) => text.replace(/^[.,]/, '').startsWith(decimals))) return 'exact';
  return texts.some((text) => /^[.,]\d/.test(text)) ? 'misreadDecimals' : null;
}

function findFit(included: TagNumber, exactSen: number, tokens: readonly Token[]): Fit | null {
  const { valueSen, digits, hasDecimals } = included;
  const exactYen = Math.floor(exactSen / 100);
  if (hasDecimals && valueSen === exactSen) return 'exact';
  if (valueSen % 100 === 0 && Math.abs(valueSen - exactSen) < 100) {
    const isFloored = valueSen <= exactSen;
    return (isFloored ? matchSplitDecimals(included, exactSen, tokens) : null) ?? 'rounded';
  }
  if (hasDecimals && !Number.isNaN(valueSen)) {
    if (Math.floor(valueSen / 100) !== exactYen) return null;
    // Decimals that are exact for another base price show that the base price was misread.
    return findExactRates(valueSen).length === 0 ? 'misreadDecimals' : null;
  }
  const yenDigits = String(exactYen);
  const extraDigitCount = digits.length - yenDigits.length;
  if (extraDigitCount < 1 || extraDigitCount > 3 || !digits.startsWith(yenDigits)) return null;
  // A thousands separator in its place shows that no point was lost.
  if (/,\d{3}円?$/.test(included.token.text)) return null;
  return digits === String(exactSen) ? 'lostPoint' : 'misreadDecimals';
}

/** Returns the tax rates that relate `included` to `baseYen`, keeping only the most reliable fit. */
export function matchTaxRates(
  baseYen: number,
  included: TagNumber,
  tokens: readonly Token[],
): RateMatch[] {
  const matches: RateMatch[] = [];
  for (const rate of PAIR_RATES) {
    const exactSen = baseYen * (100 + rate);
    const fit = findFit(included, exactSen, tokens);
    if (fit)
      matches.push({ rate, fit, includedSen: fit === 'rounded' ? included.valueSen : exactSen });
  }
  if (matches.length < 2) return matches;
  const bestFit = FITS.find((fit) => matches.some((match) => match.fit === fit));
  return matches.filter((match) => match.fit === bestFit);
}
