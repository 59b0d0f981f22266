import type { TaxRate } from '../cart/types';

import type { Candidate } from './createCandidates';
import { PAIR_RATES } from './matchTaxRates';
import { readInteger, type Token } from './tokenizeLines';

function getOnlyRate(rates: readonly TaxRate[]): TaxRate | null {
  return rates.length === 1 ? (rates[0] ?? null) : null;
}

/** Returns the rate that the tag prints, or else the only rate that fits its pair. */
export function findTaxRate({ matches }: Candidate, tagTokens: readonly Token[]): TaxRate | null {
  const readRates = (isRateToken: (token: Token) => boolean) => {
    const values = tagTokens.filter(isRateToken).map(readInteger);
    return PAIR_RATES.filter((rate) => values.includes(rate));
  };
  const fittingRates = matches.map(({ rate }) => rate);
  // Exact decimals identify the rate, so a printed rate that differs is a misread or a footnote.
  if (matches[0]?.fit === 'exact') return getOnlyRate(fittingRates);
  const printedRate = getOnlyRate(readRates(({ kind }) => kind === 'printedRate'));
  const possibleRates = readRates(({ kind }) => kind === 'possibleRate');
  return (
    printedRate ??
    getOnlyRate(fittingRates) ??
    getOnlyRate(possibleRates.filter((rate) => fittingRates.includes(rate)))
  );
}
