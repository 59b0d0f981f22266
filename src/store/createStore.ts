import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { createDefaultSettings } from '@/domain/settings';
import type { Clock, Services } from '@/services/types';

import { cartSlice } from './cartSlice';
import { historySlice } from './historySlice';
import { createHistoryRepository, type HistoryRepository } from './persistence/historyRepository';
import { startPersistence } from './persistence/startPersistence';
import { settingsSlice } from './settingsSlice';
import { storageStatusSlice } from './storageStatusSlice';

const rootReducer = combineSlices(cartSlice, settingsSlice, historySlice, storageStatusSlice);

interface ThunkDependencies {
  clock: Clock;
  history: HistoryRepository;
  /** Resolves to whether the current cart is stored. */
  saveCart(): Promise<boolean>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

function createStore(languageCode: string | null, dependencies: ThunkDependencies) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { settings: createDefaultSettings(languageCode) },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks walk the whole state, which holds thousands of history rows.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

/** Resolves to a store that holds the saved cart and settings. Never rejects. */
export async function loadStore(
  services: Pick<Services, 'storage' | 'clock' | 'device'>,
): Promise<AppStore> {
  const history = createHistoryRepository(services.storage);
  const store = createStore(services.device.getLanguageCode(), {
    clock: services.clock,
    history,
    saveCart: (): Promise<boolean> => cartSync.save(),
  });
  const cartSync = await startPersistence(store, services, history);
  return store;
}
