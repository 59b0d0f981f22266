import { findRangeRefusal, PRICE_RANGE } from '../cart/refusals';

import { isInFrame } from './geometry';
import { readInteger, type Token } from './tokenizeLines';
import type { PriceTagReading, Rect } from './types';

const BARE_SIZE_CONFIDENCE = 0.2;
const BARE_SIZE = /^[\d,]+(?:g|m[lL]|個|%)$/;

/** The last resort: a size or count (500g, 3個, 20%) that is the only number in `frame`. */
export function readBareSize(tokens: readonly Token[], frame: Rect): PriceTagReading | null {
  const [token, otherToken] = tokens.filter(
    (item) => /\d/.test(item.text) && isInFrame(item, frame),
  );
  if (!token || otherToken || !BARE_SIZE.test(token.line.text)) return null;
  const priceYen = readInteger(token);
  if (findRangeRefusal(priceYen, PRICE_RANGE) !== null) return null;
  return {
    priceYen,
    basis: null,
    taxRate: null,
    confidence: BARE_SIZE_CONFIDENCE,
    pair: null,
    suggestedDiscount: null,
  };
}
