import * as v from 'valibot';

import { BUDGET_RANGE, findCartRefusal } from '@/domain/cart/refusals';
import {
  DISCOUNT_ROUNDINGS,
  FOOD_TAX_RATES,
  ITEM_SOURCES,
  PRICE_BASES,
  TAX_RATES,
  type Cart,
} from '@/domain/cart/types';
import type { Purchase } from '@/domain/history/purchase';
import { DEFAULT_RATES, LOCALES, THEME_PREFERENCES, type Settings } from '@/domain/settings';

export type StoredSchema<T> = v.GenericSchema<unknown, T>;

const wholeNumber = v.pipe(v.number(), v.integer(), v.minValue(0));
const budget = v.nullable(
  v.pipe(wholeNumber, v.minValue(BUDGET_RANGE.min), v.maxValue(BUDGET_RANGE.max)),
);
const taxRate = v.picklist(TAX_RATES);
const basis = v.picklist(PRICE_BASES);

const itemEntries = {
  priceYen: wholeNumber,
  quantity: wholeNumber,
  taxRate,
  basis,
  source: v.picklist(ITEM_SOURCES),
  label: v.nullable(v.string()),
  discount: v.nullable(
    v.variant('type', [
      v.object({ type: v.literal('percent'), percent: wholeNumber }),
      v.object({ type: v.literal('amount'), amountYen: wholeNumber }),
      v.object({ type: v.literal('multiBuy'), unitCount: wholeNumber, priceYen: wholeNumber }),
    ]),
  ),
  isCartDiscountExempt: v.boolean(),
};

const cartDiscount = v.nullable(
  v.object({
    numerator: wholeNumber,
    denominator: wholeNumber,
    scope: v.picklist(['all', 'food']),
  }),
);

export const cartSchema: StoredSchema<Cart> = v.pipe(
  v.object({
    items: v.array(v.object({ ...itemEntries, id: v.string(), createdAt: v.string() })),
    budgetYen: budget,
    giftCertificates: v.nullable(v.object({ faceValueYen: wholeNumber, count: wholeNumber })),
    displayMode: basis,
    cartDiscount,
    coupons: v.array(v.object({ id: v.string(), amountYen: wholeNumber, taxRate })),
    discountRounding: v.picklist(DISCOUNT_ROUNDINGS),
    pairBasis: v.nullable(basis),
    pendingCheckout: v.nullable(v.object({ purchaseId: v.string(), month: v.string() })),
    updatedAt: v.string(),
  }),
  v.check((cart) => findCartRefusal(cart) === null),
);

export const settingsSchema: StoredSchema<Settings> = v.object({
  defaultRate: v.picklist(DEFAULT_RATES),
  defaultBasis: basis,
  foodTaxRate: v.picklist(FOOD_TAX_RATES),
  answeredFoodRateDate: v.nullable(v.string()),
  volumeCapture: v.boolean(),
  haptics: v.boolean(),
  locale: v.picklist(LOCALES),
  theme: v.picklist(THEME_PREFERENCES),
  lastBudgetYen: budget,
  monthlyBudgetYen: budget,
});

export const monthSchema: StoredSchema<{ purchases: Purchase[] }> = v.object({
  purchases: v.array(
    v.object({
      id: v.string(),
      localDateTime: v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/)),
      rows: v.array(v.object({ ...itemEntries, totalYen: wholeNumber })),
      totalYen: wholeNumber,
      taxYen: wholeNumber,
      subtotals: v.array(v.object({ taxRate, totalYen: wholeNumber, taxYen: wholeNumber })),
      roundingYen: wholeNumber,
      couponYen: wholeNumber,
      cartDiscount,
      savedYen: wholeNumber,
      budgetYen: budget,
      correctedYen: v.nullable(wholeNumber),
    }),
  ),
});
