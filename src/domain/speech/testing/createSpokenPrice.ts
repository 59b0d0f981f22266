import type { SpokenPrice } from '../types';

/** Returns the result for a transcript that states only `priceYen` and `fields`. */
export function createSpokenPrice(
  priceYen: number,
  fields: Partial<SpokenPrice> = {},
): SpokenPrice {
  return { priceYen, quantity: 1, basis: null, taxRate: null, discount: null, ...fields };
}
