import { MAX_PRICE_YEN } from '../cart/limits';

import { isInFrame } from './geometry';
import { readInteger, type Token } from './tokenizeLines';
import type { PriceTagReading, Rect } from './types';

const BARE_SIZE_CONFIDENCE = 0.2;

/** The last resort: a size or count (500g, 3個, 20%) that is the only number in `frame`. */
export function readBareSize(tokens: readonly Token[], frame: Rect): PriceTagReading | null {
  const [token, otherToken] = tokens.filter(
    (item) => /\d/.test(item.text) && isInFrame(item, frame),
  );
  if (!token || otherToken || token.text !== token.line.text) return null;
  const priceYen = readInteger(token);
  const isSize = token.kind === 'size' || token.kind === 'possibleRate';
  if (!isSize || !(priceYen >= 1 && priceYen <= MAX_PRICE_YEN)) return null;
  return {
    priceYen,
    basis: null,
    taxRate: null,
    confidence: BARE_SIZE_CONFIDENCE,
    pair: null,
    suggestedDiscount: null,
  };
}
