import { createNextCart } from '@/domain/cart/createCart';
import type { Cart, PriceBasis } from '@/domain/cart/types';
import type { KeyValueStorage } from '@/services/types';

import type { HistoryRepository } from './historyRepository';
import { cartSchema } from './schemas';
import { readStoredValue, type StoredValue } from './storedValue';

/**
 * Reads the stored cart and settles a checkout that was interrupted: the cart is emptied if its
 * purchase reached the history, and kept if it did not.
 */
export async function readCart(
  storage: KeyValueStorage,
  history: HistoryRepository,
  defaultBasis: PriceBasis,
): Promise<StoredValue<Cart>> {
  const stored = await readStoredValue(storage, 'cart', cartSchema);
  if (stored.status !== 'valid' || stored.value.pendingCheckout === null) return stored;

  const { month, purchaseId } = stored.value.pendingCheckout;
  const record = await history.readMonth(month);
  const isRecorded =
    record.status === 'valid' && record.value.purchases.some(({ id }) => id === purchaseId);
  return {
    status: 'valid',
    value: isRecorded
      ? createNextCart(stored.value, defaultBasis)
      : { ...stored.value, pendingCheckout: null },
  };
}
