import { findLabelRefusal, PRICE_RANGE, type Refusal } from '../cart/refusals';
import type { ItemFields } from '../cart/types';

import { createDiscountDraft, parseDiscountDraft, type DiscountDraft } from './discountDraft';
import { parseIntegerInput } from './parseIntegerInput';

/** The state of the Item edit form. */
export interface ItemDraft extends Omit<ItemFields, 'priceYen' | 'label' | 'discount'> {
  priceText: string;
  labelText: string;
  discountDraft: DiscountDraft;
}

export interface ParsedItemDraft {
  /** Null if any field is refused. */
  fields: ItemFields | null;
  refusals: Record<'price' | 'label' | 'discount', Refusal | null>;
}

export function createItemDraft(item: ItemFields): ItemDraft {
  return {
    priceText: String(item.priceYen),
    quantity: item.quantity,
    taxRate: item.taxRate,
    basis: item.basis,
    labelText: item.label ?? '',
    discountDraft: createDiscountDraft(item.discount),
    isCartDiscountExempt: item.isCartDiscountExempt,
  };
}

export function parseItemDraft(draft: ItemDraft): ParsedItemDraft {
  const { priceText, labelText, discountDraft, ...selections } = draft;
  const price = parseIntegerInput(priceText, PRICE_RANGE);
  const discount = parseDiscountDraft(discountDraft, price.value);
  const label = labelText.trim() || null;
  const refusals = {
    price: price.refusal,
    label: findLabelRefusal(label),
    discount: discount.refusal,
  };
  if (price.refusal !== null || refusals.label !== null || refusals.discount !== null) {
    return { fields: null, refusals };
  }
  return {
    fields: { ...selections, priceYen: price.value, label, discount: discount.value },
    refusals,
  };
}
