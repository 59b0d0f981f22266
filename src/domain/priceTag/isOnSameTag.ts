import type { Candidate } from './createCandidates';
import { measureGap } from './geometry';
import type { Rect } from './types';

/** The extent of a tag around its price, in font sizes of the larger of the two texts. */
const MAX_TAG_GAP = 4;

/** Whether `box` is near `price`, and no nearer to the main price of another tag. */
export function isOnSameTag(
  box: Rect,
  price: Candidate,
  candidates: readonly Candidate[],
): boolean {
  const gap = measureGap(box, price.anchor);
  if (gap > Math.max(price.anchor.fontSize, box.height) * MAX_TAG_GAP) return false;
  return !candidates.some(
    (other) =>
      other.unitCount === 1 &&
      other.anchor.fontSize >= price.anchor.fontSize * 0.7 &&
      other.priceYen !== price.priceYen &&
      measureGap(box, other.anchor) < gap,
  );
}
