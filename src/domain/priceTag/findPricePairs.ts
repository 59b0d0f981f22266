import { areNearby, isCrediblePair, measurePairGap } from './isCrediblePair';
import { FITS, matchTaxRates, type RateMatch } from './matchTaxRates';
import { hasMarker, isNonPriceLabel, type TagNumber } from './tagNumber';
import type { Token } from './tokenizeLines';

export interface NumberPair {
  base: TagNumber;
  included: TagNumber;
  /** One match for each rate that fits. */
  matches: [RateMatch, ...RateMatch[]];
}

function createPair(
  base: TagNumber,
  included: TagNumber,
  tokens: readonly Token[],
): NumberPair | null {
  if (base === included || !areNearby(base, included)) return null;
  const [match, ...otherMatches] = matchTaxRates(base.valueSen / 100, included, tokens).filter(
    (rateMatch) => isCrediblePair(rateMatch, base, included),
  );
  return match ? { base, included, matches: [match, ...otherMatches] } : null;
}

/** Where pairs share a number, the one with the lowest cost keeps it. */
function measurePairCost({ base, included, matches }: NumberPair): number {
  const isLabelled = base.markers.some(isNonPriceLabel) || hasMarker(base, 'pointsLabel');
  return (
    (isLabelled ? 1 : 0) +
    (hasMarker(included, 'included') ? 0 : 1) +
    FITS.indexOf(matches[0].fit) +
    measurePairGap(base, included)
  );
}

/** Returns the pairs of nearby numbers that a tax rate relates. No number is in two pairs. */
export function findPricePairs(
  numbers: readonly TagNumber[],
  tokens: readonly Token[],
): NumberPair[] {
  const pairs: NumberPair[] = [];
  for (const base of numbers.filter((number) => number.valueSen % 100 === 0)) {
    for (const included of numbers) {
      const pair = included.valueSen < base.valueSen ? null : createPair(base, included, tokens);
      if (pair) pairs.push(pair);
    }
  }
  const pairedNumbers = new Set<TagNumber>();
  return pairs
    .sort((first, second) => measurePairCost(first) - measurePairCost(second))
    .filter(({ base, included }) => {
      if (pairedNumbers.has(base) || pairedNumbers.has(included)) return false;
      pairedNumbers.add(base).add(included);
      return true;
    });
}
