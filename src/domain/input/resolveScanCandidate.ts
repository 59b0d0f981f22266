import { isMixedTagPeriod } from '../cart/foodTaxRate';
import { MAX_PRICE_YEN } from '../cart/limits';
import { isFoodRate } from '../cart/tax';
import type { FoodTaxRate, ItemDiscount, PriceBasis, TaxRate } from '../cart/types';
import type { ScanCandidate } from '../priceTag/types';

export interface ScanContext {
  pairBasis: PriceBasis | null;
  foodTaxRate: FoodTaxRate;
  japanDate: string;
}

interface BasisPrice {
  priceYen: number;
  basis: PriceBasis;
}

/** The price that a capture adds. A null `basis` or `taxRate` is not stated by the tag. */
interface SelectedPrice {
  priceYen: number;
  basis: PriceBasis | null;
  taxRate: TaxRate | null;
  /** The other price of a whole-yen pair, which the shopper can select instead. */
  otherPrice: BasisPrice | null;
  /** Whether the setting's food rate replaced the other food rate that the tag shows. */
  isRateReplaced: boolean;
}

export interface ScannedPrice extends SelectedPrice {
  suggestedDiscount: ItemDiscount | null;
}

function selectPrice(candidate: ScanCandidate, context: ScanContext): SelectedPrice {
  const { valueYen, basis, taxRate, pair } = candidate;
  const printedPrice = {
    priceYen: valueYen,
    basis,
    taxRate,
    otherPrice: null,
    isRateReplaced: false,
  };
  if (pair === null) return printedPrice;

  const excludedPrice: BasisPrice = { priceYen: pair.excludedYen, basis: 'excluded' };
  const hasOtherFoodRate = isFoodRate(taxRate) && taxRate !== context.foodTaxRate;
  if (hasOtherFoodRate && isMixedTagPeriod(context.japanDate)) {
    return {
      ...printedPrice,
      ...excludedPrice,
      taxRate: context.foodTaxRate,
      isRateReplaced: true,
    };
  }

  const includedPrice: BasisPrice = { priceYen: pair.includedSen / 100, basis: 'included' };
  const isWholeYenPair = pair.includedSen % 100 === 0 && includedPrice.priceYen <= MAX_PRICE_YEN;
  if (!isWholeYenPair) return printedPrice;
  return (context.pairBasis ?? basis) === 'included'
    ? { ...printedPrice, ...includedPrice, otherPrice: excludedPrice }
    : { ...printedPrice, ...excludedPrice, otherPrice: includedPrice };
}

/** Applies the shopper's choice between a pair's prices, and the dated food rate, to `candidate`. */
export function resolveScanCandidate(candidate: ScanCandidate, context: ScanContext): ScannedPrice {
  const price = selectPrice(candidate, context);
  // A multi-buy price is in the candidate's basis, so it does not fit the pair's other price.
  const isOfferInOtherBasis =
    candidate.suggestedDiscount?.type === 'multiBuy' && price.basis !== candidate.basis;
  return { ...price, suggestedDiscount: isOfferInOtherBasis ? null : candidate.suggestedDiscount };
}
