import { createEmptyCart, mergeCarts } from '@/domain/cart/createCart';
import { findCartRefusal } from '@/domain/cart/refusals';
import { mergeSettings } from '@/domain/settings';
import type { Services } from '@/services/types';

import { cartActions } from '../cartSlice';
import type { AppStore } from '../createStore';
import { settingsChanged } from '../settingsSlice';
import {
  loadProblemFound,
  writeSettled,
  type LoadProblem,
  type StateKey,
} from '../storageStatusSlice';

import type { HistoryRepository } from './historyRepository';
import { readCart } from './readCart';
import { settingsSchema } from './schemas';
import { createStateSync, type StateSync } from './stateSync';
import { readStoredValue } from './storedValue';

/** Loads the settings and the cart into `store`, then saves each of them after every change. */
export async function startPersistence(
  store: AppStore,
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
  history: HistoryRepository,
): Promise<StateSync> {
  const { dispatch, getState } = store;
  const defaultSettings = getState().settings;

  function createKeyOptions<Key extends StateKey>(key: Key) {
    return {
      storage,
      key,
      getState: () => getState()[key],
      onLoadProblem: (problem: LoadProblem) => dispatch(loadProblemFound({ key, problem })),
      onWriteSettled: (hasFailed: boolean) => {
        if (hasFailed !== getState().storageStatus.hasWriteFailed[key])
          dispatch(writeSettled({ key, hasFailed }));
      },
    };
  }

  const settingsSync = createStateSync({
    ...createKeyOptions('settings'),
    read: () => readStoredValue(storage, 'settings', settingsSchema),
    applyStoredValue(stored) {
      dispatch(settingsChanged(mergeSettings(stored, getState().settings, defaultSettings)));
      return true;
    },
  });
  await settingsSync.load();

  const { defaultBasis } = getState().settings;
  dispatch(cartActions.cartLoaded(createEmptyCart(defaultBasis, clock.getDate().toISOString())));
  const cartSync = createStateSync({
    ...createKeyOptions('cart'),
    read: () => readCart(storage, history, defaultBasis),
    applyStoredValue(stored, isLate) {
      const cart = isLate ? mergeCarts(stored, getState().cart) : stored;
      const isWithinLimits = findCartRefusal(cart) === null;
      if (isWithinLimits) dispatch(cartActions.cartLoaded(cart));
      return isWithinLimits;
    },
  });
  await cartSync.load();

  let previousState = getState();
  store.subscribe(() => {
    const state = getState();
    if (state.cart !== previousState.cart) void cartSync.save();
    if (state.settings !== previousState.settings) void settingsSync.save();
    previousState = state;
  });
  return cartSync;
}
