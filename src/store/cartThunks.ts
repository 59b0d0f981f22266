import { nanoid, type UnknownAction } from '@reduxjs/toolkit';

import { findCartRefusal, type Refusal } from '@/domain/cart/refusals';
import type { CartItem, Coupon, ItemFields, ItemSource } from '@/domain/cart/types';
import { acceptValue, refuseValue, type Parsed } from '@/domain/input/parseIntegerInput';

import { cartActions, cartSlice, type CartBudget, type RemovedItem } from './cartSlice';
import type { AppThunk } from './createStore';
import { settingsChanged } from './settingsSlice';

/** Dispatches a cart action, unless the resulting cart would break a limit. */
export function changeCart(action: UnknownAction): AppThunk<Refusal | null> {
  return (dispatch, getState, { clock }) => {
    const { cart } = getState();
    if (cart.pendingCheckout !== null) return 'checkoutInProgress';
    const refusal = findCartRefusal(cartSlice.reducer(cart, action));
    if (refusal === null) dispatch({ ...action, updatedAt: clock.getDate().toISOString() });
    return refusal;
  };
}

export function addItem(fields: ItemFields, source: ItemSource): AppThunk<Parsed<CartItem>> {
  return (dispatch, _getState, { clock }) => {
    const item = { ...fields, id: nanoid(), source, createdAt: clock.getDate().toISOString() };
    const refusal = dispatch(changeCart(cartActions.itemAdded(item)));
    return refusal === null ? acceptValue(item) : refuseValue(refusal);
  };
}

export function editItem(itemId: string, changes: Partial<ItemFields>): AppThunk<Refusal | null> {
  return changeCart(cartActions.itemEdited({ itemId, changes }));
}

/** Returns what `itemRestored` needs to undo the removal, or null if nothing was removed. */
export function removeItem(itemId: string): AppThunk<RemovedItem | null> {
  return (dispatch, getState) => {
    const { items } = getState().cart;
    const index = items.findIndex(({ id }) => id === itemId);
    const item = items[index];
    if (item === undefined) return null;
    const refusal = dispatch(changeCart(cartActions.itemRemoved(itemId)));
    return refusal === null ? { item, olderItemCount: items.length - 1 - index } : null;
  };
}

export function addCoupon(coupon: Omit<Coupon, 'id'>): AppThunk<Refusal | null> {
  return changeCart(cartActions.couponAdded({ ...coupon, id: nanoid() }));
}

export function emptyCart(): AppThunk {
  return (dispatch, getState) => {
    dispatch(changeCart(cartActions.cartEmptied(getState().settings.defaultBasis)));
  };
}

export function setBudget(budget: CartBudget): AppThunk {
  return (dispatch) => {
    const refusal = dispatch(changeCart(cartActions.budgetChanged(budget)));
    if (refusal === null && budget.budgetYen !== null) {
      dispatch(settingsChanged({ lastBudgetYen: budget.budgetYen }));
    }
  };
}
