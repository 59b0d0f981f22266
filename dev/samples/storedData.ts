import { createEmptyCart, createItemFields } from '@/domain/cart/createCart';
import type { Cart, CartItem } from '@/domain/cart/types';
import { addMonths } from '@/domain/history/months';
import { createPurchase, type Purchase } from '@/domain/history/purchase';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import { serializeValue } from '@/store/persistence/storedValue';

const TIMESTAMP = '2027-01-10T03:00:00.000Z';

type ItemSample = Pick<CartItem, 'priceYen'> & Partial<CartItem>;

/** Returns a cart whose items are, unless stated, one tax-excluded unit at 8%. */
export function createSampleCart(items: ItemSample[], changes: Partial<Cart> = {}): Cart {
  return {
    ...createEmptyCart('included', TIMESTAMP),
    items: items.map((item, index) => ({
      ...createItemFields({ taxRate: 8, basis: 'excluded', ...item }),
      id: `item-${index}`,
      source: item.source ?? 'keypad',
      createdAt: TIMESTAMP,
    })),
    ...changes,
  };
}

export function createSampleItems(itemCount: number): ItemSample[] {
  return Array.from({ length: itemCount }, (_, index) => ({
    priceYen: 88 + ((index * 137) % 510),
    taxRate: index % 5 === 4 ? 10 : 8,
    source: index % 3 === 2 ? 'keypad' : 'camera',
  }));
}

export function createGroceryItems(locale: Settings['locale']): ItemSample[] {
  const [milk, pork, detergent] =
    locale === 'ja' ? ['牛乳', '豚こま切れ', '洗剤'] : ['Milk', 'Pork slices', 'Detergent'];
  return [
    { priceYen: 248, quantity: 2, label: milk, source: 'camera' },
    { priceYen: 680, label: pork, source: 'camera', discount: { type: 'percent', percent: 20 } },
    { priceYen: 398, label: detergent, taxRate: 10 },
    { priceYen: 298, quantity: 3, source: 'voice' },
    { priceYen: 1573, basis: 'included', source: 'camera' },
  ];
}

/** Returns a purchase on each of `days`, newest first, in `monthCount` months up to `lastMonth`. */
export function createSampleHistory(
  lastMonth: string,
  monthCount: number,
  days: number[],
  getItemCount: (day: number, monthIndex: number) => number = (day, monthIndex) =>
    4 + ((day * 5 + monthIndex * 7) % 17),
): Record<string, Purchase[]> {
  const entries = Array.from({ length: monthCount }, (_, monthIndex) => {
    const month = addMonths(lastMonth, -monthIndex);
    const purchases = days.map((day) => {
      const cart = createSampleCart(createSampleItems(getItemCount(day, monthIndex)), {
        budgetYen: day % 2 === 0 ? 5000 : null,
      });
      const localDateTime = `${month}-${String(day).padStart(2, '0')}T18:24:00`;
      return createPurchase(cart, localDateTime, localDateTime);
    });
    return [month, purchases.reverse()] as const;
  });
  return Object.fromEntries(entries);
}

export interface StoredData {
  cart?: Cart;
  settings?: Partial<Settings>;
  history?: Record<string, Purchase[]>;
}

/** Returns the storage entries that the app would have written for `data`. */
export function serializeStoredData({
  cart,
  settings,
  history = {},
}: StoredData): Record<string, string> {
  const monthEntries = Object.entries(history).map(([month, purchases]) => [
    `history.${month}`,
    serializeValue({ purchases }),
  ]);
  return {
    ...(cart && { cart: serializeValue(cart) }),
    ...(settings && { settings: serializeValue({ ...createDefaultSettings(null), ...settings }) }),
    ...Object.fromEntries(monthEntries),
  };
}
