import * as v from '@badrap/valita';

import { BUDGET_RANGE, findCartRefusal, findRangeRefusal } from '@/domain/cart/refusals';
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

export type StoredSchema<T> = v.Type<T>;

function createEnumSchema<const Value extends string | number>(values: readonly Value[]) {
  return v.union(...values.map((value) => v.literal(value)));
}

const wholeNumber = v.number().assert((value) => Number.isInteger(value) && value >= 0);
const budget = v
  .number()
  .assert((value) => findRangeRefusal(value, BUDGET_RANGE) === null)
  .nullable();
const taxRate = createEnumSchema(TAX_RATES);
const basis = createEnumSchema(PRICE_BASES);

const itemEntries = {
  priceYen: wholeNumber,
  quantity: wholeNumber,
  taxRate,
  basis,
  source: createEnumSchema(ITEM_SOURCES),
  label: v.string().nullable(),
  discount: v
    .union(
      v.object({ type: v.literal('percent'), percent: wholeNumber }),
      v.object({ type: v.literal('amount'), amountYen: wholeNumber }),
      v.object({ type: v.literal('multiBuy'), unitCount: wholeNumber, priceYen: wholeNumber }),
    )
    .nullable(),
  isCartDiscountExempt: v.boolean(),
};

const cartDiscount = v
  .object({
    numerator: wholeNumber,
    denominator: wholeNumber,
    scope: createEnumSchema(['all', 'food']),
  })
  .nullable();

export const cartSchema: StoredSchema<Cart> = v
  .object({
    items: v.array(v.object({ ...itemEntries, id: v.string(), createdAt: v.string() })),
    budgetYen: budget,
    giftCertificates: v.object({ faceValueYen: wholeNumber, count: wholeNumber }).nullable(),
    displayMode: basis,
    cartDiscount,
    coupons: v.array(v.object({ id: v.string(), amountYen: wholeNumber, taxRate })),
    discountRounding: createEnumSchema(DISCOUNT_ROUNDINGS),
    pairBasis: basis.nullable(),
    pendingCheckout: v.object({ purchaseId: v.string(), month: v.string() }).nullable(),
    updatedAt: v.string(),
  })
  .assert((cart) => findCartRefusal(cart) === null);

export const settingsSchema: StoredSchema<Settings> = v.object({
  defaultRate: createEnumSchema(DEFAULT_RATES),
  defaultBasis: basis,
  foodTaxRate: createEnumSchema(FOOD_TAX_RATES),
  answeredFoodRateDate: v.string().nullable(),
  volumeCapture: v.boolean(),
  haptics: v.boolean(),
  locale: createEnumSchema(LOCALES),
  theme: createEnumSchema(THEME_PREFERENCES),
  lastBudgetYen: budget,
  monthlyBudgetYen: budget,
});

export const monthSchema: StoredSchema<{ purchases: Purchase[] }> = v.object({
  purchases: v.array(
    v.object({
      id: v.string(),
      localDateTime: v.string().assert((text) => /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/.test(text)),
      rows: v.array(v.object({ ...itemEntries, totalYen: wholeNumber })),
      totalYen: wholeNumber,
      taxYen: wholeNumber,
      subtotals: v.array(v.object({ taxRate, totalYen: wholeNumber, taxYen: wholeNumber })),
      roundingYen: wholeNumber,
      couponYen: wholeNumber,
      cartDiscount,
      savedYen: wholeNumber,
      budgetYen: budget,
      correctedYen: wholeNumber.nullable(),
    }),
  ),
});
