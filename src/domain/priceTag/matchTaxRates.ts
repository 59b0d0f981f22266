import { TAX_RATES, type TaxRate } from '../cart/types';

import { isRightOf, measureGap } from './geometry';
import type { TagNumber } from './tagNumber';
import type { Token } from './tokenizeLines';

export const PAIR_RATES = TAX_RATES.filter((rate) => rate > 0);

/**
 * How the tax-included number relates to the base price, most reliable first:
 * - `exact`: equal to the sen, also with the decimals in their own box
 * - `rounded`: floored, rounded or ceiled to whole yen
 * - `lostPoint`: the exact digits without the decimal point
 * - `misreadDecimals`: the right yen, followed by other digits
 */
export const FITS = ['exact', 'rounded', 'lostPoint', 'misreadDecimals'] as const;
export type Fit = (typeof FITS)[number];

export interface RateMatch {
  rate: TaxRate;
  fit: Fit;
  includedSen: number;
}

function hasDecimalsBox(included: TagNumber, exactSen: number, tokens: readonly Token[]): boolean {
  const decimals = String(exactSen).slice(-2);
  return tokens.some(
    (token) =>
      measureGap(token, included) <= included.fontSize &&
      isRightOf(token, included) &&
      (token.text.startsWith(decimals) || /^[.,]\d/.test(token.text)),
  );
}

function matchRate(
  baseYen: number,
  included: TagNumber,
  rate: TaxRate,
  tokens: readonly Token[],
): RateMatch | null {
  const exactSen = baseYen * (100 + rate);
  const exactYen = Math.floor(exactSen / 100);
  const { valueSen, digits } = included;
  if (valueSen % 100 === 0 && Math.abs(valueSen - exactSen) < 100) {
    return valueSen < exactSen && hasDecimalsBox(included, exactSen, tokens)
      ? { rate, fit: 'exact', includedSen: exactSen }
      : { rate, fit: 'rounded', includedSen: valueSen };
  }
  if (valueSen === exactSen) return { rate, fit: 'exact', includedSen: exactSen };
  const yenDigits = String(exactYen);
  const extraDigitCount = digits.length - yenDigits.length;
  if (extraDigitCount < 1 || extraDigitCount > 3 || !digits.startsWith(yenDigits)) return null;
  // 1,080 is a well-formed price, and 1,080.50 has its point elsewhere.
  if (/,\d{3}円?$/.test(included.token.text)) return null;
  if (valueSen % 100 > 0 && Math.floor(valueSen / 100) !== exactYen) return null;
  const fit = digits === String(exactSen) ? 'lostPoint' : 'misreadDecimals';
  return { rate, fit, includedSen: exactSen };
}

/** Returns the tax rates that relate `included` to `baseYen`, keeping only the most reliable fit. */
export function matchTaxRates(
  baseYen: number,
  included: TagNumber,
  tokens: readonly Token[],
): RateMatch[] {
  const matches: RateMatch[] = [];
  for (const rate of PAIR_RATES) {
    const match = matchRate(baseYen, included, rate, tokens);
    if (match) matches.push(match);
  }
  if (matches.length < 2) return matches;
  const bestFit = FITS.find((fit) => matches.some((match) => match.fit === fit));
  return matches.filter((match) => match.fit === bestFit);
}
