import type { ItemDiscount, PriceBasis, TaxRate } from '../cart/types';

/** What one term of the transcript states. */
export type Statement =
  | { type: 'price'; value: number }
  /** A number without a unit. `endsName` is true for the 350 of ビール350. */
  | { type: 'bareNumber'; value: number; endsName: boolean }
  /** `isBundle` is true when the price covers all the units: 3個で298円. */
  | { type: 'count'; value: number; counter: string; isBundle: boolean }
  /** Part of the product name before the price; possibly a quantity or a rate after it. */
  | { type: 'unknownAmount' }
  | { type: 'basis'; basis: PriceBasis }
  | { type: 'rate'; taxRate: TaxRate }
  | { type: 'reducedRate' }
  | { type: 'discount'; discount: ItemDiscount }
  | { type: 'ambiguity' };

/** A statement with the index of its term. */
export type Mention = Statement & { index: number };

export type MentionOf<Type extends Mention['type']> = Extract<Mention, { type: Type }>;

export const AMBIGUITY: Statement = { type: 'ambiguity' };
export const UNKNOWN_AMOUNT: Statement = { type: 'unknownAmount' };

export function filterMentions<Type extends Mention['type']>(
  mentions: readonly Mention[],
  type: Type,
): MentionOf<Type>[] {
  return mentions.filter((mention): mention is MentionOf<Type> => mention.type === type);
}
