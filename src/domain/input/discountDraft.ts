import {
  findDiscountRefusal,
  MULTI_BUY_COUNT_RANGE,
  PERCENT_RANGE,
  PRICE_RANGE,
} from '../cart/refusals';
import type { ItemDiscount } from '../cart/types';

import { acceptValue, parseIntegerInput, refuseValue, type Parsed } from './parseIntegerInput';

export const PRESET_PERCENTS = [20, 30, 50];

/** The state of the discount form. The text fields apply while `choice` is 'custom'. */
export interface DiscountDraft {
  /** A number is one of `PRESET_PERCENTS`. */
  choice: 'none' | 'custom' | number;
  customType: ItemDiscount['type'];
  percentText: string;
  amountText: string;
  unitCountText: string;
  groupPriceText: string;
}

const EMPTY_DRAFT: DiscountDraft = {
  choice: 'none',
  customType: 'percent',
  percentText: '',
  amountText: '',
  unitCountText: '',
  groupPriceText: '',
};

export function createDiscountDraft(discount: ItemDiscount | null): DiscountDraft {
  if (discount === null) return EMPTY_DRAFT;
  const customDraft: DiscountDraft = {
    ...EMPTY_DRAFT,
    choice: 'custom',
    customType: discount.type,
  };
  switch (discount.type) {
    case 'percent':
      return PRESET_PERCENTS.includes(discount.percent)
        ? { ...EMPTY_DRAFT, choice: discount.percent }
        : { ...customDraft, percentText: String(discount.percent) };
    case 'amount':
      return { ...customDraft, amountText: String(discount.amountYen) };
    case 'multiBuy':
      return {
        ...customDraft,
        unitCountText: String(discount.unitCount),
        groupPriceText: String(discount.priceYen),
      };
  }
}

function parseCustomDiscount(draft: DiscountDraft): Parsed<ItemDiscount> {
  switch (draft.customType) {
    case 'percent': {
      const percent = parseIntegerInput(draft.percentText, PERCENT_RANGE);
      if (percent.refusal !== null) return percent;
      return acceptValue({ type: 'percent', percent: percent.value });
    }
    case 'amount': {
      const amount = parseIntegerInput(draft.amountText, PRICE_RANGE);
      if (amount.refusal !== null) return amount;
      return acceptValue({ type: 'amount', amountYen: amount.value });
    }
    case 'multiBuy': {
      const unitCount = parseIntegerInput(draft.unitCountText, MULTI_BUY_COUNT_RANGE);
      const groupPrice = parseIntegerInput(draft.groupPriceText, PRICE_RANGE);
      if (unitCount.refusal !== null) return unitCount;
      if (groupPrice.refusal !== null) return groupPrice;
      return acceptValue({
        type: 'multiBuy',
        unitCount: unitCount.value,
        priceYen: groupPrice.value,
      });
    }
  }
}

/** Reads the form, and checks the discount against `priceYen` if that is known. */
export function parseDiscountDraft(
  draft: DiscountDraft,
  priceYen: number | null,
): Parsed<ItemDiscount | null> {
  if (draft.choice === 'none') return acceptValue(null);
  if (draft.choice !== 'custom') return acceptValue({ type: 'percent', percent: draft.choice });
  const discount = parseCustomDiscount(draft);
  if (discount.refusal !== null || priceYen === null) return discount;
  const refusal = findDiscountRefusal(discount.value, priceYen);
  return refusal === null ? discount : refuseValue(refusal);
}

/** Returns the number of units that a new item needs for `discount` to take effect. */
export function getInitialQuantity(discount: ItemDiscount | null): number {
  return discount?.type === 'multiBuy' ? discount.unitCount : 1;
}
