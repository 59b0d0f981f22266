import { getLocalDateTime, getMonth } from '@/domain/history/months';
import {
  createPurchase,
  derivePurchaseId,
  upsertPurchase,
  type Purchase,
} from '@/domain/history/purchase';

import { cartActions } from './cartSlice';
import { changeCart } from './cartThunks';
import type { AppThunk } from './createStore';
import {
  historyReset,
  monthsListed,
  monthsLoaded,
  monthWritten,
  type MonthRecord,
} from './historySlice';
import { MonthFullError, type HistoryRepository } from './persistence/historyRepository';
import { unreadableMonthReplaced } from './storageStatusSlice';

export type HistoryWriteResult = 'saved' | 'failed' | 'monthFull';

async function readMonthRecord(history: HistoryRepository, month: string): Promise<MonthRecord> {
  try {
    const stored = await history.readMonth(month);
    if (stored.status === 'valid') return { purchases: stored.value.purchases, problem: null };
    return { purchases: [], problem: stored.status === 'unreadable' ? 'unreadable' : null };
  } catch {
    return { purchases: [], problem: 'readFailed' };
  }
}

/** Loads those of `months` that are not in the state yet, or whose last read failed. */
export function loadMonths(months: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { history }) => {
    const { records } = getState().history;
    const missingMonths = months.filter(
      (month) => !records[month] || records[month].problem === 'readFailed',
    );
    if (missingMonths.length === 0) return;
    const entries = await Promise.all(
      missingMonths.map(async (month) => [month, await readMonthRecord(history, month)] as const),
    );
    dispatch(monthsLoaded(Object.fromEntries(entries)));
  };
}

/** Resolves to whether the storage could list its months. */
export function listStoredMonths(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { history }) => {
    try {
      dispatch(monthsListed(await history.listMonths()));
      return true;
    } catch {
      return false;
    }
  };
}

/** Writes first and updates the state afterwards, so that the screens show only what is stored. */
function updateMonthOf(
  purchase: Purchase,
  update: (purchases: Purchase[]) => Purchase[],
): AppThunk<Promise<HistoryWriteResult>> {
  return async (dispatch, _getState, { history }) => {
    const month = getMonth(purchase.localDateTime);
    try {
      const { purchases, wasUnreadable } = await history.updateMonth(month, update);
      if (wasUnreadable) dispatch(unreadableMonthReplaced());
      dispatch(monthWritten({ month, purchases }));
      return 'saved';
    } catch (error) {
      return error instanceof MonthFullError ? 'monthFull' : 'failed';
    }
  };
}

export function savePurchase(purchase: Purchase): AppThunk<Promise<HistoryWriteResult>> {
  return updateMonthOf(purchase, (purchases) => upsertPurchase(purchases, purchase));
}

export function deletePurchase(purchase: Purchase): AppThunk<Promise<HistoryWriteResult>> {
  return async (dispatch, _getState, { saveCart }) => {
    // A stored cart that is still marked with this purchase would come back without its record.
    await saveCart();
    return dispatch(
      updateMonthOf(purchase, (purchases) => purchases.filter(({ id }) => id !== purchase.id)),
    );
  };
}

export function deleteAllHistory(): AppThunk<Promise<HistoryWriteResult>> {
  return async (dispatch, _getState, { history, saveCart }) => {
    await saveCart();
    try {
      await history.removeAll();
      return 'saved';
    } catch {
      return 'failed';
    } finally {
      dispatch(historyReset());
    }
  };
}

/**
 * Records the cart as a purchase and empties it, in three writes: the cart marked with the purchase's
 * ID, the purchase, and the empty cart. `readCart` settles an interruption between any two of them.
 */
export function checkOutCart(): AppThunk<Promise<HistoryWriteResult>> {
  return async (dispatch, getState, { clock, saveCart }) => {
    const { cart } = getState();
    const purchaseId = derivePurchaseId(cart);
    if (purchaseId === null) return 'failed';
    const localDateTime = getLocalDateTime(clock.getDate());
    const pendingCheckout = { purchaseId, month: getMonth(localDateTime) };
    const refusal = dispatch(changeCart(cartActions.optionsChanged({ pendingCheckout })));
    if (refusal !== null) return 'failed';

    const isMarkerSaved = await saveCart();
    // Saving can merge in a stored cart that loaded late, whose items the shopper has not confirmed.
    const hasSameItems = getState().cart.items.length === cart.items.length;
    const result =
      isMarkerSaved && hasSameItems
        ? await dispatch(savePurchase(createPurchase(cart, purchaseId, localDateTime)))
        : 'failed';
    dispatch(
      result === 'saved'
        ? cartActions.cartEmptied(getState().settings.defaultBasis)
        : cartActions.optionsChanged({ pendingCheckout: null }),
    );
    return result;
  };
}
