import { measureGap } from './geometry';
import { FITS, matchTaxRates, type RateMatch } from './matchTaxRates';
import {
  hasMarker,
  isBasisMarker,
  isNonPriceLabel,
  isPriceMarker,
  type TagNumber,
} from './tagNumber';
import type { Token } from './tokenizeLines';

export interface NumberPair {
  base: TagNumber;
  included: TagNumber;
  /** One match for each rate that fits. */
  matches: [RateMatch, ...RateMatch[]];
}

/** In font sizes of the larger number. */
const MAX_PAIR_GAP = 4;
/** Below this price, many unrelated numbers differ by a rounded tax: 12 and 13. */
const MIN_UNMARKED_BASE_YEN = 20;
/** Fonts within this ratio count as one size. */
export const SAME_SIZE_RATIO = 1.2;

function measurePairGap(base: TagNumber, included: TagNumber): number {
  return measureGap(base, included) / Math.max(base.fontSize, included.fontSize);
}

function getInlineBasis(number: TagNumber): Token['kind'] | undefined {
  return number.markers.find((marker) => isBasisMarker(marker) && marker.line === number.token.line)
    ?.kind;
}

function isContradicted(base: TagNumber, included: TagNumber): boolean {
  const includedBasis = getInlineBasis(included);
  // In 298円(税込)321円 the marker's owner is uncertain, but it is never the base price.
  if (getInlineBasis(base) === 'included' || (includedBasis && includedBasis !== 'included')) {
    return true;
  }
  if (included.markers.some(isNonPriceLabel)) return !base.markers.some(isNonPriceLabel);
  return base.markers.some(isNonPriceLabel) && included.fontSize > base.fontSize * SAME_SIZE_RATIO;
}

/** Adjacent tags often differ by a tax rate (298 and 328), but are set alike and apart. */
function looksLikeTwoTags(base: TagNumber, included: TagNumber): boolean {
  const sizeRatio = Math.max(base.fontSize / included.fontSize, included.fontSize / base.fontSize);
  const getBasis = (number: TagNumber) => number.markers.find(isBasisMarker)?.kind;
  return (
    sizeRatio <= SAME_SIZE_RATIO &&
    getBasis(base) === getBasis(included) &&
    base.token.line !== included.token.line &&
    measurePairGap(base, included) > 0.8
  );
}

function isCredible({ rate, fit }: RateMatch, base: TagNumber, included: TagNumber): boolean {
  if (fit === 'exact') return true;
  const isMarked = base.markers.some(isPriceMarker) || included.markers.some(isPriceMarker);
  if (!isMarked && base.valueSen < MIN_UNMARKED_BASE_YEN * 100) return false;
  if (fit !== 'rounded' && hasMarker(base, 'pointsLabel')) return false;
  if (fit === 'lostPoint') return true;
  if (rate === 1 && !isMarked && !/[.,]00円?$/.test(included.token.text)) return false;
  if (fit === 'misreadDecimals') return included.fontSize <= base.fontSize;
  return !looksLikeTwoTags(base, included);
}

function createPair(
  base: TagNumber,
  included: TagNumber,
  tokens: readonly Token[],
): NumberPair | null {
  if (base.digits === included.digits || measurePairGap(base, included) > MAX_PAIR_GAP) return null;
  const [match, ...otherMatches] = matchTaxRates(base.valueSen / 100, included, tokens).filter(
    (rateMatch) => isCredible(rateMatch, base, included),
  );
  if (!match || isContradicted(base, included)) return null;
  return { base, included, matches: [match, ...otherMatches] };
}

/** Where pairs share a number, the one with the lowest cost keeps it. */
function measurePairCost({ base, included, matches }: NumberPair): number {
  const isLabelled = base.markers.some(isNonPriceLabel) || hasMarker(base, 'pointsLabel');
  return (
    (isLabelled ? MAX_PAIR_GAP : 0) +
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
      const pair = included.valueSen <= base.valueSen ? null : createPair(base, included, tokens);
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
