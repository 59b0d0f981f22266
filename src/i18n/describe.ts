// Turns domain values into the text that the shopper reads or hears.

import type { BudgetStatus } from '@/domain/cart/budget';
import { isInCartDiscount } from '@/domain/cart/calculateLine';
import * as limits from '@/domain/cart/limits';
import type { Refusal } from '@/domain/cart/refusals';
import type { CartDiscount, ItemDiscount, PricedItem, TaxRate } from '@/domain/cart/types';
import { formatYen } from '@/domain/formatYen';

import type { Translate } from './translate';

const LIMIT_VALUES = {
  maxPrice: formatYen(limits.MAX_PRICE_YEN),
  maxBudget: formatYen(limits.MAX_BUDGET_YEN),
  maxTotal: formatYen(limits.MAX_TOTAL_YEN),
  maxQuantity: limits.MAX_QUANTITY,
  maxLabelLength: limits.MAX_LABEL_LENGTH,
  maxPercent: limits.MAX_DISCOUNT_PERCENT,
  maxItemCount: limits.MAX_ITEM_COUNT,
  maxCouponCount: limits.MAX_COUPON_COUNT,
  maxCertificateCount: limits.MAX_CERTIFICATE_COUNT,
  minMultiBuyCount: limits.MIN_MULTI_BUY_UNIT_COUNT,
};

export function describeRefusal(t: Translate, refusal: Refusal): string {
  return t(`refusal.${refusal}`, LIMIT_VALUES);
}

export function describeTaxRate(t: Translate, taxRate: TaxRate): string {
  return taxRate === 0 ? t('tax.nonTaxable') : `${taxRate}%`;
}

export function describeSubtotal(t: Translate, taxRate: TaxRate): string {
  return taxRate === 0 ? t('tax.nonTaxable') : t('tax.subtotal', { rate: taxRate });
}

export function describeDiscount(t: Translate, discount: ItemDiscount): string {
  switch (discount.type) {
    case 'percent':
      return discount.percent === 50
        ? t('discount.halfBadge')
        : t('discount.percentBadge', discount);
    case 'amount':
      return t('discount.amountBadge', { amount: formatYen(discount.amountYen) });
    case 'multiBuy':
      return t('discount.multiBuyBadge', {
        count: discount.unitCount,
        amount: formatYen(discount.priceYen),
      });
  }
}

export function describeFraction({ numerator, denominator }: Omit<CartDiscount, 'scope'>): string {
  return denominator === 100 ? `${numerator}%` : `${numerator}/${denominator}`;
}

export function describeCartDiscount(t: Translate, cartDiscount: CartDiscount): string {
  return t(`cartDiscount.${cartDiscount.scope}Summary`, { rate: describeFraction(cartDiscount) });
}

/** Returns what `cartDiscount` does to `item`, or null if there is no cart discount. */
export function describeCartDiscountOf(
  t: Translate,
  item: PricedItem,
  cartDiscount: CartDiscount | null,
): string | null {
  if (cartDiscount === null) return null;
  return isInCartDiscount(item, cartDiscount)
    ? t('cartDiscount.applied', { rate: describeFraction(cartDiscount) })
    : t('cartDiscount.notApplied');
}

/** Returns "¥902 left" or "Over by ¥1". */
export function describeRemainder(t: Translate, totalYen: number, budgetYen: number): string {
  const amount = formatYen(Math.abs(budgetYen - totalYen));
  return t(totalYen > budgetYen ? 'total.overBy' : 'total.remaining', { amount });
}

export function describeBudgetStatus(
  t: Translate,
  { totalYen, budgetYen, state }: BudgetStatus,
): string {
  return joinDetails(t, [
    `${t('total.short')} ${formatYen(totalYen)}`,
    state === 'warning' && t('total.warningState'),
    budgetYen !== null && describeRemainder(t, totalYen, budgetYen),
  ]);
}

/** Joins the parts that are present into one line of details. */
export function joinDetails(t: Translate, parts: readonly (string | null | false)[]): string {
  return parts.filter(Boolean).join(t('common.separator'));
}
