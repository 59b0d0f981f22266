import type { Candidate, Evidence } from './createCandidates';
import {
  findMinimum,
  isInFrame,
  isInside,
  measureCenterOffset,
  measureGap,
  SAME_SIZE_RATIO,
} from './geometry';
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
      ({ unitCount, priceYen }) =>
        unitCount === 1 &&
        priceYen < offer.priceYen &&
        priceYen * offer.unitCount * 2 > offer.priceYen,
    )
  );
}

/** Returns a test of whether a candidate's type is large enough for the evidence that it has. */
function createProminenceTest(lines: readonly TextLine[]): (candidate: Candidate) => boolean {
  const sizes = lines.map(getFontSize).sort((first, second) => second - first);
  const maxSize = sizes[0] ?? 0;
  const medianSize = sizes[Math.floor(sizes.length / 2)] ?? 0;
  // A headline may be larger than a price that still stands out from the rest of the text.
  const headlineSize = Math.min(maxSize, Math.max(medianSize * 2, maxSize / 2));
  return (candidate) =>
    candidate.anchor.fontSize >=
    (isUnsigned(candidate) ? headlineSize : maxSize) * EVIDENCE_RULES[candidate.evidence].minScale;
}

/** A price at the frame's edge loses to a separate price in the middle, unless that is tiny. */
function isOnAdjacentTag(
  { anchor }: Candidate,
  candidates: readonly Candidate[],
  frame: Rect,
): boolean {
  const minSize = anchor.fontSize / (isInside(anchor, frame) ? 2 : 4);
  return (
    measureCenterOffset(anchor, frame) > PERIPHERAL_OFFSET &&
    candidates.some(
      (other) =>
        measureCenterOffset(other.anchor, frame) < CENTRAL_OFFSET &&
        !isUnsigned(other) &&
        other.anchor.fontSize >= minSize &&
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
  const isProminent = createProminenceTest(lines.filter((line) => isInFrame(line, frame)));
  const inFrame = candidates.filter(({ anchor }) => isInFrame(anchor, frame));
  const aimedAt = inFrame.filter((candidate) => !isOnAdjacentTag(candidate, inFrame, frame));
  const eligible = aimedAt.filter(
    (candidate) => isProminent(candidate) && !isOfferBesideSinglePrice(candidate, aimedAt),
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
