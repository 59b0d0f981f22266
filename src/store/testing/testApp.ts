import { setImmediate } from 'node:timers/promises';

import { createFields } from '@/domain/testing/carts';

import { addItem } from '../cartThunks';
import { loadStore } from '../createStore';
import { loadMonths } from '../historyThunks';

import { clearStorage, createFaultyStorage } from './faultyStorage';

export const MONTH = '2027-01';
const RETRY_WINDOW_SECONDS = 5;

/** Registers hooks that give each test an empty storage and fake timers. */
export function setUpStorageTests() {
  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    await clearStorage();
  });
  afterEach(() => jest.useRealTimers());
}

/** Resolves when all work that does not wait for a timer is done. */
export function flushPromises() {
  return setImmediate();
}

/** Advances the timers far enough for slow calls and retries to run. */
export async function runRetries() {
  await flushPromises();
  for (let second = 0; second < RETRY_WINDOW_SECONDS; second++) {
    jest.advanceTimersByTime(1000);
    await flushPromises();
  }
}

/** Returns the real store on a faulty storage. Assign `selectFault` and `date` at any time. */
export function createTestApp() {
  const app = {
    selectFault: () => null,
    date: new Date(2027, 0, 10, 12),
    storage: null,
    store: null,
    dispatch: (action) => app.store.dispatch(action),
    getState: () => app.store.getState(),
    listPrices: () => app.getState().cart.items.map(({ priceYen }) => priceYen),

    /** Ends the previous run, if any, without waiting for its writes, and loads a new store. */
    async start(selectFault = () => null) {
      app.storage?.terminate();
      app.selectFault = selectFault;
      app.storage = createFaultyStorage((call) => app.selectFault(call));
      app.store = await loadStore({
        storage: app.storage,
        clock: { getDate: () => app.date },
        device: { getLanguageCode: () => 'ja' },
      });
    },

    async restart(selectFault) {
      await flushPromises();
      await app.start(selectFault);
    },

    async recoverStorage() {
      app.selectFault = () => null;
      await runRetries();
    },

    async addPrices(...prices) {
      for (const priceYen of prices) app.dispatch(addItem(createFields(priceYen), 'keypad'));
      await flushPromises();
    },

    async loadMonth(month = MONTH) {
      await app.dispatch(loadMonths([month]));
      return app.getState().history.records[month];
    },

    async listPurchaseTotals(month = MONTH) {
      return (await app.loadMonth(month)).purchases.map(({ totalYen }) => totalYen);
    },
  };
  return app;
}

/** Returns a started app whose saved cart has one tax-excluded 8% item for each of `prices`. */
export async function startTestApp(...prices) {
  const app = createTestApp();
  await app.start();
  await app.addPrices(...prices);
  return app;
}
