import { attachMarkers } from './attachMarkers';
import { createCandidates } from './createCandidates';
import { findDiscount } from './findDiscount';
import { findPricePairs } from './findPricePairs';
import { findTaxRate } from './findTaxRate';
import { isValidBox } from './geometry';
import { isOnSameTag } from './isOnSameTag';
import { joinFragments } from './joinFragments';
import { normalizeText } from './normalizeText';
import { EVIDENCE_RULES, rankCandidates } from './rankCandidates';
import { readBareSize } from './readBareSize';
import { readNumbers } from './readNumbers';
import { tokenizeLines } from './tokenizeLines';
import type { PriceTagReading, Rect, TextLine } from './types';

function normalizeLine({ text, x, y, width, height }: TextLine): TextLine {
  return { text: normalizeText(text), x, y, width, height };
}

/**
 * Reads the price of the tag in `targetFrame`, or returns null if there is no credible price.
 * `lines` may extend beyond `targetFrame` and may be in any order.
 */
export function parsePriceTag(
  lines: readonly TextLine[],
  targetFrame: Rect,
): PriceTagReading | null {
  const joinedLines = joinFragments(lines.filter(isValidBox).map(normalizeLine));
  const tokens = tokenizeLines(joinedLines);
  const numbers = attachMarkers(readNumbers(tokens));
  const candidates = createCandidates(numbers, findPricePairs(numbers, tokens));
  const price = rankCandidates(candidates, joinedLines, targetFrame);
  if (!price) return readBareSize(tokens, targetFrame);

  const tagTokens = tokens.filter((token) => isOnSameTag(token, price, candidates));
  const offers = candidates.filter(
    ({ anchor, unitCount }) => unitCount > 1 && isOnSameTag(anchor, price, candidates),
  );
  const taxRate = findTaxRate(price, tagTokens);
  return {
    priceYen: price.priceYen,
    basis: price.basis,
    taxRate,
    confidence: EVIDENCE_RULES[price.evidence].confidence,
    pair: price.pair,
    suggestedDiscount: findDiscount(price, taxRate, tagTokens, offers),
  };
}
