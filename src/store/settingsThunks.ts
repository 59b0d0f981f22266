import { findLatestFoodRateChange, getJapanDate } from '@/domain/cart/foodTaxRate';
import type { FoodTaxRate, PriceBasis } from '@/domain/cart/types';

import { cartActions } from './cartSlice';
import { changeCart } from './cartThunks';
import type { AppThunk } from './createStore';
import { settingsChanged } from './settingsSlice';

export function setDefaultBasis(defaultBasis: PriceBasis): AppThunk {
  return (dispatch) => {
    dispatch(settingsChanged({ defaultBasis }));
    dispatch(changeCart(cartActions.optionsChanged({ displayMode: defaultBasis })));
  };
}

/** Sets the food rate. This also answers the question about the rate change that is in force. */
export function setFoodTaxRate(foodTaxRate: FoodTaxRate): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const change = findLatestFoodRateChange(getJapanDate(clock.getDate()));
    dispatch(settingsChanged({ foodTaxRate, answeredFoodRateDate: change?.date ?? null }));
  };
}
