import type { Candidate, Evidence } from './createCandidates';
import { SAME_SIZE_RATIO } from './findPricePairs';
import { findMinimum, isInFrame, measureCenterOffset, measureGap } from './geometry';
import { getFontSize } from './tokenizeLines';
import type { Rect, TextLine } from './types';

interface EvidenceRule {
  /** A higher tier wins at any font size. */
  tier: number;
  /** The smallest accepted font, as a fraction of the largest text in the target frame. */
  minScale: number;
  confidence: number;
}

export const EVIDENCE_RULES: Record<Evidence, EvidenceRule> = {
  pair: { tier: 3, minScale: 0.15, confidence: 0.98 },
  decimals: { tier: 2, minScale: 0.2, confidence: 0.9 },
  taxMarker: { tier: 1, minScale: 0.2, confidence: 0.85 },
  priceSign: { tier: 0, minScale: 0.25, confidence: 0.7 },
  alone: { tier: 0, minScale: 0.65, confidence: 0.5 },
  unreadableGlyph: { tier: 0, minScale: 0.9, confidence: 0.4 },
};

/** Center offsets at which a price is clearly aimed at, or clearly not. */
const CENTRAL_OFFSET = 0.5;
const PERIPHERAL_OFFSET = 0.7;

function getTier(candidate: Candidate): number {
  return EVIDENCE_RULES[candidate.evidence].tier;
}

function isUnsigned({ evidence }: Candidate): boolean {
  return evidence === 'alone' || evidence === 'unreadableGlyph';
}

/** A small round number without 円 is often a points award, printed larger than the price. */
function getWeightedSize(candidate: Candidate): number {
  const { anchor, priceYen } = candidate;
  const mayBePoints = isUnsigned(candidate) && priceYen % 5 === 0 && priceYen <= 300;
  return mayBePoints ? anchor.fontSize / 3 : anchor.fontSize;
}

/** The price of one unit wins over a multi-buy offer. */
function isOfferBesideSinglePrice(offer: Candidate, candidates: readonly Candidate[]): boolean {
  return (
    offer.unitCount > 1 &&
    candidates.some(
      (other) => other.unitCount === 1 && other.priceYen < offer.priceYen && !isUnsigned(other),
    )
  );
}

/** A price at the frame's edge loses to a separate price of its size in the middle. */
function isOnAdjacentTag(
  { anchor }: Candidate,
  candidates: readonly Candidate[],
  frame: Rect,
): boolean {
  return (
    measureCenterOffset(anchor, frame) > PERIPHERAL_OFFSET &&
    candidates.some(
      (other) =>
        measureCenterOffset(other.anchor, frame) < CENTRAL_OFFSET &&
        !isUnsigned(other) &&
        other.anchor.fontSize * 1.5 >= anchor.fontSize &&
        measureGap(other.anchor, anchor) > anchor.fontSize,
    )
  );
}

/** A 税込 price beside a base price that no rate relates to it means that one was misread. */
function isContradicted(best: Candidate, candidates: readonly Candidate[]): boolean {
  if (best.pair || !best.basis) return false;
  return candidates.some(
    ({ anchor, basis, pair, priceYen }) =>
      !pair &&
      basis !== null &&
      basis !== best.basis &&
      priceYen !== best.priceYen &&
      measureGap(anchor, best.anchor) <= Math.max(anchor.fontSize, best.anchor.fontSize) * 1.5,
  );
}

/** Returns the best candidate in `frame`: by evidence, then font size, then distance to the center. */
export function rankCandidates(
  candidates: readonly Candidate[],
  lines: readonly TextLine[],
  frame: Rect,
): Candidate | null {
  const maxFontSize = lines.reduce(
    (size, line) => (isInFrame(line, frame) ? Math.max(size, getFontSize(line)) : size),
    0,
  );
  const visible = candidates.filter(
    ({ anchor, evidence }) =>
      isInFrame(anchor, frame) &&
      anchor.fontSize >= maxFontSize * EVIDENCE_RULES[evidence].minScale,
  );
  const eligible = visible.filter(
    (candidate) =>
      !isOfferBesideSinglePrice(candidate, visible) && !isOnAdjacentTag(candidate, visible, frame),
  );
  const topTier = Math.max(...eligible.map(getTier));
  const strongest = eligible.filter((candidate) => getTier(candidate) === topTier);
  const topSize = Math.max(...strongest.map(getWeightedSize));
  const largest = strongest.filter(
    (candidate) => getWeightedSize(candidate) * SAME_SIZE_RATIO >= topSize,
  );
  const best = findMinimum(largest, ({ anchor }) => measureCenterOffset(anchor, frame));
  return best && !isContradicted(best, eligible) ? best : null;
}
