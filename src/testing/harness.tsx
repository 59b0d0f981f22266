// Renders the whole app on simulated hardware. Importing this module also installs fake timers and
// fails any test that writes to the console.
import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services/types';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createSimulator, type Simulator, type SimulatorSettings } from '../../dev/fakes/simulator';
import { serializeStoredData, type StoredData } from '../../dev/samples/storedData';

const FIXED_DATE = '2027-01-10T12:00:00+09:00';

// React's development build captures a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 8;

export interface LaunchOptions extends StoredData {
  device?: Partial<SimulatorSettings>;
  /** Storage entries as they are, for corrupt values. */
  rawStorage?: Record<string, string>;
  /** Changes the fake services before the app receives them. */
  prepareServices?(services: Services): void;
}

/** The running app: its simulated device, and the number of React commits so far. */
export const app = {} as { simulator: Simulator; services: Services; commitCount: number };

const appStateListeners = new Set<(state: string) => void>();
let consoleSpies = [];

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  consoleSpies = ['error', 'warn', 'log'].map((method) => jest.spyOn(console, method));
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

afterEach(() => {
  jest.clearAllTimers();
  const consoleCalls = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(consoleCalls).toEqual([]);
});

/** Runs `action` and every promise callback and render that follows from it. */
export function runAction(action: () => unknown) {
  return act(async () => void (await action()));
}

export function advanceTime(durationMs: number) {
  return runAction(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderApp(
  settings: Partial<SimulatorSettings>,
  prepareServices?: LaunchOptions['prepareServices'],
) {
  app.simulator = createSimulator(settings);
  app.services = createFakeServices(app.simulator, AsyncStorage);
  app.commitCount = 0;
  prepareServices?.(app.services);
  render(
    <Profiler id="app" onRender={() => app.commitCount++}>
      <App services={app.services} />
    </Profiler>,
  );
  await advanceTime(0);
}

/** Starts the app in English on `FIXED_DATE`, with `data` already in the storage. */
export async function launchApp({
  device,
  rawStorage,
  prepareServices,
  ...data
}: LaunchOptions = {}) {
  await AsyncStorage.multiSet(Object.entries({ ...serializeStoredData(data), ...rawStorage }));
  await renderApp({ languageCode: 'en', date: FIXED_DATE, ...device }, prepareServices);
}

/** Ends the process, with its pending timers, and starts the app again on the same storage. */
export async function restartApp(deviceChanges: Partial<SimulatorSettings> = {}) {
  screen.unmount();
  jest.clearAllTimers();
  await renderApp({ ...app.simulator.getSettings(), ...deviceChanges });
}

export function changeDevice(changes: Partial<SimulatorSettings>) {
  return runAction(() => app.simulator.changeSettings(changes));
}

export function changeAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  return runAction(() => appStateListeners.forEach((listener) => listener(state)));
}

/** Returns what the app has done to the simulated device. */
export function getOutput() {
  return app.simulator.output;
}

export function getStorageKeys() {
  return AsyncStorage.getAllKeys();
}

export async function getStoredValue(key: string) {
  return JSON.parse(await AsyncStorage.getItem(key));
}

export async function getStoredItems() {
  return (await getStoredValue('cart'))?.items ?? [];
}
