import { createSelector } from '@reduxjs/toolkit';

import { createBudgetStatus } from '@/domain/cart/budget';
import {
  calculateAdjustments,
  calculateSavings,
  calculateTotalBeforeTax,
} from '@/domain/cart/calculateAdjustments';
import { calculateMaxAffordablePrice } from '@/domain/cart/calculateMaxAffordablePrice';
import { calculateTotals } from '@/domain/cart/calculateTotals';
import { listTaxRates } from '@/domain/cart/foodTaxRate';
import type { DiscountRules } from '@/domain/cart/types';

import type { RootState } from './createStore';

export const selectCart = (state: RootState) => state.cart;
export const selectItems = (state: RootState) => state.cart.items;
export const selectDisplayMode = (state: RootState) => state.cart.displayMode;
export const selectSettings = (state: RootState) => state.settings;
export const selectFoodTaxRate = (state: RootState) => state.settings.foodTaxRate;

export const selectItem = (state: RootState, itemId: string | null) =>
  state.cart.items.find(({ id }) => id === itemId) ?? null;

export const selectPurchase = (state: RootState, month: string, purchaseId: string) =>
  state.history.records[month]?.purchases.find(({ id }) => id === purchaseId) ?? null;

/** Keeps its identity while items change, so that unchanged rows do not render again. */
export const selectDiscountRules = createSelector(
  [
    (state: RootState) => state.cart.cartDiscount,
    (state: RootState) => state.cart.discountRounding,
  ],
  (cartDiscount, discountRounding): DiscountRules => ({ cartDiscount, discountRounding }),
);

export const selectTotals = createSelector([selectCart], calculateTotals);
export const selectTotalBeforeTax = createSelector([selectCart], calculateTotalBeforeTax);
export const selectSavings = createSelector([selectCart], calculateSavings);
export const selectAdjustments = createSelector(
  [selectCart, selectDisplayMode],
  calculateAdjustments,
);

export const selectBudgetStatus = createSelector(
  [(state: RootState) => selectTotals(state).totalYen, (state: RootState) => state.cart.budgetYen],
  createBudgetStatus,
);

export const selectMaxAffordablePrices = createSelector(
  [selectCart, selectFoodTaxRate],
  (cart, foodTaxRate) =>
    listTaxRates(foodTaxRate).map((taxRate) => ({
      taxRate,
      priceYen: calculateMaxAffordablePrice(cart, taxRate, cart.displayMode),
    })),
);

export const selectHasCartContent = ({ cart }: RootState) =>
  cart.items.length > 0 || cart.coupons.length > 0 || cart.cartDiscount !== null;
