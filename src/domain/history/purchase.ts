import {
  calculateAdjustments,
  calculateSavings,
  type Adjustments,
} from '../cart/calculateAdjustments';
import { calculateLineTotal } from '../cart/calculateLine';
import { calculateTotals, type Totals } from '../cart/calculateTotals';
import type { Cart, CartItem } from '../cart/types';
import { sumBy } from '../sumBy';

export interface PurchaseRow extends Omit<CartItem, 'id' | 'createdAt'> {
  /** The tax-included total of the row. */
  totalYen: number;
}

/** A recorded cart. It stores every amount, so later changes of rules or rates do not alter it. */
export interface Purchase extends Totals, Adjustments {
  id: string;
  /** YYYY-MM-DDTHH:mm:ss in the device's time zone at checkout. */
  localDateTime: string;
  rows: PurchaseRow[];
  cartDiscount: Cart['cartDiscount'];
  savedYen: number;
  budgetYen: number | null;
  /** The amount actually paid, if the shopper corrected `totalYen`. */
  correctedYen: number | null;
}

/**
 * Returns an ID that stays the same until `cart` changes, so that repeating a checkout whose outcome
 * was unknown replaces its record. Returns null if `cart` has no item.
 */
export function derivePurchaseId(cart: Cart): string | null {
  const [newestItem] = cart.items;
  return newestItem ? `${newestItem.id}.${calculateTotals(cart).totalYen}` : null;
}

export function createPurchase(cart: Cart, id: string, localDateTime: string): Purchase {
  return {
    id,
    localDateTime,
    rows: cart.items.map((item) => {
      const { id: _id, createdAt: _createdAt, ...fields } = item;
      return { ...fields, totalYen: calculateLineTotal(item, cart, 'included') };
    }),
    ...calculateTotals(cart),
    ...calculateAdjustments(cart, 'included'),
    cartDiscount: cart.cartDiscount,
    savedYen: calculateSavings(cart),
    budgetYen: cart.budgetYen,
    correctedYen: null,
  };
}

export function getPaidAmount(purchase: Purchase): number {
  return purchase.correctedYen ?? purchase.totalYen;
}

export function sumPaidAmounts(purchases: readonly Purchase[]): number {
  return sumBy(purchases, getPaidAmount);
}

export function countUnits(rows: readonly { quantity: number }[]): number {
  return sumBy(rows, (row) => row.quantity);
}

/** Returns `purchases`, newest first, with `purchase` added or replacing the one with its ID. */
export function upsertPurchase(purchases: readonly Purchase[], purchase: Purchase): Purchase[] {
  const otherPurchases = purchases.filter(({ id }) => id !== purchase.id);
  const newerPurchases = otherPurchases.filter(
    (other) => other.localDateTime > purchase.localDateTime,
  );
  return [...newerPurchases, purchase, ...otherPurchases.slice(newerPurchases.length)];
}
