import { MAX_DISCOUNT_PERCENT, MIN_MULTI_BUY_UNIT_COUNT } from '../cart/limits';
import { convertBasis } from '../cart/tax';
import type { ItemDiscount, PriceBasis, TaxRate } from '../cart/types';

import type { Candidate } from './createCandidates';
import { selectTallest } from './geometry';
import { readInteger, type Token } from './tokenizeLines';

function readSticker(token: Token): ItemDiscount | null {
  switch (token.kind) {
    case 'halfPrice':
      return { type: 'percent', percent: 50 };
    case 'tenthsOff':
      return { type: 'percent', percent: readInteger(token) * 10 };
    case 'percentOff':
      return { type: 'percent', percent: readInteger(token) };
    case 'amountOff':
      return { type: 'amount', amountYen: readInteger(token) };
    default:
      return null;
  }
}

/** An unmarked offer has the basis of the tag's largest price. */
function getOfferBasis(offer: Candidate, { anchor, basis, pair }: Candidate): PriceBasis | null {
  if (offer.basis) return offer.basis;
  if (!pair) return basis;
  return anchor.valueSen === pair.excludedYen * 100 ? 'excluded' : 'included';
}

/** Returns the price of `offer` in the basis of `price`, or null if it cannot be converted. */
function getOfferPrice(offer: Candidate, price: Candidate, taxRate: TaxRate | null): number | null {
  if (price.basis === null) return offer.pair?.excludedYen ?? offer.priceYen;
  if (getOfferBasis(offer, price) === price.basis) return offer.priceYen;
  if (price.basis === 'excluded') return offer.pair?.excludedYen ?? null;
  if (offer.pair) return Math.floor(offer.pair.includedSen / 100);
  return taxRate === null ? null : convertBasis(offer.priceYen, taxRate, 'excluded', 'included');
}

function isValidDiscount(discount: ItemDiscount, priceYen: number): boolean {
  switch (discount.type) {
    case 'percent':
      return discount.percent >= 1 && discount.percent <= MAX_DISCOUNT_PERCENT;
    case 'amount':
      return discount.amountYen >= 1 && discount.amountYen < priceYen;
    case 'multiBuy':
      return (
        discount.unitCount >= MIN_MULTI_BUY_UNIT_COUNT &&
        discount.priceYen > priceYen &&
        discount.priceYen < priceYen * discount.unitCount
      );
  }
}

/** Returns the largest sticker that is valid for `price`, or else a valid multi-buy offer. */
export function findDiscount(
  price: Candidate,
  taxRate: TaxRate | null,
  tagTokens: readonly Token[],
  offers: readonly Candidate[],
): ItemDiscount | null {
  if (tagTokens.some(({ kind }) => kind === 'reducedNotice')) return null;
  const stickers = selectTallest(tagTokens.filter(readSticker)).map(readSticker);
  const multiBuys = (price.unitCount === 1 ? offers : []).map((offer): ItemDiscount | null => {
    const priceYen = getOfferPrice(offer, price, taxRate);
    return priceYen === null ? null : { type: 'multiBuy', unitCount: offer.unitCount, priceYen };
  });
  return (
    [...stickers, ...multiBuys].find(
      (discount) => discount !== null && isValidDiscount(discount, price.priceYen),
    ) ?? null
  );
}
