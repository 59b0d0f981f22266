import { createSlice, current, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import { createEmptyCart, createNextCart } from '@/domain/cart/createCart';
import type { Cart, CartItem, Coupon, ItemFields, PriceBasis } from '@/domain/cart/types';

/** A deleted item and its position. Counting from the oldest end is stable while items are added. */
export interface RemovedItem {
  item: CartItem;
  olderItemCount: number;
}

type CartOptions = Pick<
  Cart,
  'displayMode' | 'pairBasis' | 'cartDiscount' | 'discountRounding' | 'pendingCheckout'
>;
export type CartBudget = Pick<Cart, 'budgetYen' | 'giftCertificates'>;

function isTimestampedAction(
  action: UnknownAction,
): action is UnknownAction & { updatedAt: string } {
  return typeof action.updatedAt === 'string';
}

/** Returns the items as a plain array. Iterating the draft would create a proxy for each item. */
function getItems(cartDraft: Cart): CartItem[] {
  return current(cartDraft).items;
}

/** Dispatch these actions through `changeCart`, which enforces the limits. */
export const cartSlice = createSlice({
  name: 'cart',
  initialState: createEmptyCart('excluded', new Date(0).toISOString()),
  reducers: {
    cartLoaded: (_cart, action: PayloadAction<Cart>) => action.payload,
    cartEmptied: (cart, action: PayloadAction<PriceBasis>) => createNextCart(cart, action.payload),
    itemAdded(cart, action: PayloadAction<CartItem>) {
      cart.items = [action.payload, ...getItems(cart)];
    },
    itemEdited(cart, action: PayloadAction<{ itemId: string; changes: Partial<ItemFields> }>) {
      const { itemId, changes } = action.payload;
      cart.items = getItems(cart).map((item) =>
        item.id === itemId ? { ...item, ...changes } : item,
      );
    },
    itemRemoved(cart, action: PayloadAction<string>) {
      cart.items = getItems(cart).filter(({ id }) => id !== action.payload);
    },
    itemRestored(cart, { payload: { item, olderItemCount } }: PayloadAction<RemovedItem>) {
      const items = getItems(cart);
      if (items.some(({ id }) => id === item.id)) return;
      const index = Math.max(0, items.length - olderItemCount);
      cart.items = [...items.slice(0, index), item, ...items.slice(index)];
    },
    couponAdded(cart, action: PayloadAction<Coupon>) {
      cart.coupons.push(action.payload);
    },
    couponRemoved(cart, action: PayloadAction<string>) {
      cart.coupons = cart.coupons.filter(({ id }) => id !== action.payload);
    },
    budgetChanged(cart, action: PayloadAction<CartBudget>) {
      Object.assign(cart, action.payload);
    },
    optionsChanged(cart, action: PayloadAction<Partial<CartOptions>>) {
      Object.assign(cart, action.payload);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isTimestampedAction, (cart, action) => {
      cart.updatedAt = action.updatedAt;
    }),
});

export const cartActions = cartSlice.actions;
