import type { ItemDiscount, PriceBasis, TaxRate } from '../cart/types';

/** A rectangle whose origin is its top left corner. */
export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One recognized line of text, in upright image pixels. */
export interface TextLine extends Rect {
  text: string;
}

/** The result of one text recognition. `targetFrame` uses the coordinates of `lines`. */
export interface TextFrame {
  lines: TextLine[];
  targetFrame: Rect;
}

/** The two prices of a tag that prints both. */
export interface PricePair {
  excludedYen: number;
  /** The tax-included price in sen (1/100 yen): 321.84円 is 32184. */
  includedSen: number;
}

export interface PriceTagReading {
  priceYen: number;
  /** Null when the tag does not state it. */
  basis: PriceBasis | null;
  /** Null when the tag does not state it. */
  taxRate: TaxRate | null;
  /** From 0 to 1. */
  confidence: number;
  pair: PricePair | null;
  /** A sticker or multi-buy offer beside the price. `priceYen` does not include it. */
  suggestedDiscount: ItemDiscount | null;
}

/** A reading that repeated in two successive frames. It is never stored. */
export interface ScanCandidate extends Omit<PriceTagReading, 'priceYen'> {
  valueYen: number;
  frameTimestamp: number;
}
