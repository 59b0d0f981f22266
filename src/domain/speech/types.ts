import type { ItemDiscount, PriceBasis, TaxRate } from '../cart/types';

export interface SpokenPrice {
  priceYen: number;
  quantity: number;
  /** Null when the transcript does not state it. */
  basis: PriceBasis | null;
  /** Null when the transcript does not state it. */
  taxRate: TaxRate | null;
  discount: ItemDiscount | null;
}

export type SpokenPriceError = 'noPrice' | 'priceOutOfRange' | 'quantityOutOfRange';

export type SpokenPriceResult = SpokenPrice | { error: SpokenPriceError };
