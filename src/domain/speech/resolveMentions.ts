import { MAX_QUANTITY } from '../cart/limits';
import { findRangeRefusal, PRICE_RANGE, QUANTITY_RANGE } from '../cart/refusals';
import type { FoodTaxRate } from '../cart/types';

import { filterMentions, type Mention, type MentionOf } from './mentions';
import type { SpokenPriceResult } from './types';

type PriceMention = MentionOf<'price' | 'bareNumber'>;

function hasConflict(values: readonly unknown[]): boolean {
  return new Set(values).size > 1;
}

/** Returns the one amount in yen, or else the one number without a unit; null when not unique. */
function resolvePrice(mentions: readonly Mention[]): PriceMention | null {
  const prices = filterMentions(mentions, 'price');
  const candidates = prices.length > 0 ? prices : filterMentions(mentions, 'bareNumber');
  return hasConflict(candidates.map(({ value }) => value)) ? null : (candidates[0] ?? null);
}

/** Returns whether `mention` leaves the reading in doubt, given the `price`. */
function isDoubtful(mention: Mention, price: PriceMention): boolean {
  if (mention.type === 'unknownAmount') return mention.index > price.index;
  if (mention.type !== 'bareNumber') return mention.type === 'ambiguity';
  // `100円 りんご12` may state a quantity, and `1 980円` may be ¥1,980.
  return mention.endsName
    ? mention.index > price.index && mention.value <= MAX_QUANTITY
    : mention.index < price.index;
}

/** Returns the counts, including a number without a unit after the price: `298円 3`. */
function listCounts(mentions: readonly Mention[], price: PriceMention): MentionOf<'count'>[] {
  return mentions.flatMap((mention) => {
    if (mention.type === 'count') return [mention];
    const isTrailingNumber =
      mention.type === 'bareNumber' &&
      !mention.endsName &&
      price.type === 'price' &&
      mention.index > price.index;
    return isTrailingNumber ? [{ ...mention, type: 'count', counter: '', isBundle: false }] : [];
  });
}

/**
 * Returns the quantity, or null when the counts conflict. With counts on both sides of the price,
 * the earlier one describes what the price buys: 1個100円を3つ, 3本100円を2袋.
 */
function resolveQuantity(mentions: readonly Mention[], price: PriceMention): number | null {
  const counts = listCounts(mentions, price);
  const countsBefore = counts.filter(({ index, value }) => index < price.index && value !== 1);
  const countsAfter = counts.filter(({ index }) => index > price.index);
  const isRecounted = countsBefore.some((before) =>
    countsAfter.some(
      (after) =>
        after.counter === before.counter && (before.isBundle || after.value !== before.value),
    ),
  );
  const quantities = (countsAfter.length > 0 ? countsAfter : countsBefore)
    .filter(({ isBundle }) => !isBundle)
    .map(({ value }) => value);
  return isRecounted || hasConflict(quantities) ? null : (quantities[0] ?? 1);
}

/** Combines `mentions` into one item, and refuses conflicts and out-of-range values. */
export function resolveMentions(
  mentions: readonly Mention[],
  foodTaxRate: FoodTaxRate,
): SpokenPriceResult {
  const price = resolvePrice(mentions);
  if (price === null || mentions.some((mention) => isDoubtful(mention, price))) {
    return { error: 'noPrice' };
  }

  const quantity = resolveQuantity(mentions, price);
  const bases = filterMentions(mentions, 'basis').map(({ basis }) => basis);
  const taxRates = filterMentions(mentions, 'rate').map(({ taxRate }) => taxRate);
  const discounts = filterMentions(mentions, 'discount').map(({ discount }) => discount);
  const isAmbiguous = hasConflict(bases) || hasConflict(taxRates) || discounts.length > 1;
  if (quantity === null || isAmbiguous || !Number.isInteger(price.value)) {
    return { error: 'noPrice' };
  }
  if (findRangeRefusal(price.value, PRICE_RANGE) !== null) return { error: 'priceOutOfRange' };
  if (findRangeRefusal(quantity, QUANTITY_RANGE) !== null) return { error: 'quantityOutOfRange' };

  const isReducedRate = filterMentions(mentions, 'reducedRate').length > 0;
  return {
    priceYen: price.value,
    quantity,
    basis: bases[0] ?? null,
    taxRate: taxRates[0] ?? (isReducedRate ? foodTaxRate : null),
    discount: discounts[0] ?? null,
  };
}
