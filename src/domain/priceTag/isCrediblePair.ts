import { measureGap, SAME_SIZE_RATIO } from './geometry';
import type { RateMatch } from './matchTaxRates';
import {
  getBasisKind,
  hasMarker,
  isBasisMarker,
  isEmbedded,
  isNonPriceLabel,
  isPriceMarker,
  type TagNumber,
} from './tagNumber';
import type { TokenKind } from './vocabulary';

/** In font sizes of the larger number. Markers between the numbers set them further apart. */
const MAX_PAIR_GAP = 4;
const MAX_MARKED_PAIR_GAP = 8;
/** Below this price, many unrelated numbers differ by a rounded tax: 12 and 13. */
const SMALL_PRICE_YEN = 20;

export function measurePairGap(base: TagNumber, included: TagNumber): number {
  return measureGap(base, included) / Math.max(base.fontSize, included.fontSize);
}

export function areNearby(base: TagNumber, included: TagNumber): boolean {
  const gap = measurePairGap(base, included);
  if (gap <= MAX_PAIR_GAP) return true;
  return (
    gap <= MAX_MARKED_PAIR_GAP &&
    base.markers.some(isPriceMarker) &&
    included.markers.some(isPriceMarker)
  );
}

/** Returns the basis of a marker that can belong to no other number: 税込298円 or 298円(税込). */
function getCertainBasis(number: TagNumber): TokenKind | undefined {
  return number.markers.find(
    (marker) =>
      isBasisMarker(marker) &&
      marker.line === number.token.line &&
      (marker.x < number.x || marker.textAfter.startsWith(')') || marker.text.startsWith('+')),
  )?.kind;
}

function hasOpposingMarkers(base: TagNumber, included: TagNumber): boolean {
  const includedBasis = getCertainBasis(included);
  const isBaseOpposed = getCertainBasis(base) === 'included';
  const isIncludedOpposed = includedBasis === 'excluded' || includedBasis === 'base';
  // Within one line, a marker between the numbers can belong to either: 298円(税込)321円.
  return base.token.line === included.token.line
    ? (isBaseOpposed || isIncludedOpposed) && getCertainBasis(base) === includedBasis
    : isBaseOpposed || isIncludedOpposed;
}

/** A former price or unit price pairs only with its own tax-included figure, which is no larger. */
function hasOpposingLabels(base: TagNumber, included: TagNumber): boolean {
  if (included.markers.some(isNonPriceLabel)) return !base.markers.some(isNonPriceLabel);
  return base.markers.some(isNonPriceLabel) && included.fontSize > base.fontSize * SAME_SIZE_RATIO;
}

/** Adjacent tags often differ by a tax rate (298 and 328), but are set alike and apart. */
function looksLikeTwoTags(base: TagNumber, included: TagNumber): boolean {
  const sizeRatio = Math.max(base.fontSize / included.fontSize, included.fontSize / base.fontSize);
  if (sizeRatio > SAME_SIZE_RATIO || base.token.line === included.token.line) return false;
  const [baseBasis, includedBasis] = [getBasisKind(base), getBasisKind(included)];
  if (baseBasis === includedBasis) return measurePairGap(base, included) > 0.8;
  const areComplementary = baseBasis && includedBasis === 'included';
  return !areComplementary && measurePairGap(base, included) > 1.5;
}

/** The looser the fit, the more else must show that the two numbers belong together. */
function isCredibleFit({ rate, fit }: RateMatch, base: TagNumber, included: TagNumber): boolean {
  if (fit === 'exact') return true;
  if (base.valueSen === included.valueSen) return false;
  const isMarked = base.markers.some(isPriceMarker) || included.markers.some(isPriceMarker);
  const isSmall = base.valueSen < SMALL_PRICE_YEN * 100;
  const isPoints = hasMarker(base, 'pointsLabel');
  if (fit === 'lostPoint') return !isPoints && (!isSmall || getBasisKind(base) !== undefined);
  if (rate === 1 && !isMarked) return false;
  const isAdjacent = measurePairGap(base, included) <= 1;
  if (fit === 'rounded') {
    if (isSmall && !(isMarked && base.hasYenSign)) return false;
    if (isPoints && !(isMarked && isAdjacent)) return false;
    const isInProductName =
      (isEmbedded(base) && base.fontSize < included.fontSize) ||
      (isEmbedded(included) && getBasisKind(base) === 'included');
    return !isInProductName && !looksLikeTwoTags(base, included);
  }
  const isSetAsPair = included.fontSize <= base.fontSize || getBasisKind(base) !== undefined;
  return !isPoints && !isSmall && isSetAsPair && isAdjacent;
}

/** Whether the markers and layout allow two numbers that fit a tax rate to be one tag's prices. */
export function isCrediblePair(match: RateMatch, base: TagNumber, included: TagNumber): boolean {
  return (
    isCredibleFit(match, base, included) &&
    !hasOpposingMarkers(base, included) &&
    !hasOpposingLabels(base, included)
  );
}
