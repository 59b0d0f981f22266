import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import {
  emitVolumeEvent,
  pressVolumeKey,
  resetVolumeState,
  VolumeManager,
  volumeState,
} from '../testing/volumeManagerMock';

import { captureKeys } from './captureKeys';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('react-native-volume-manager', () => jest.requireActual('../testing/volumeManagerMock'));

const onKeyEvent = jest.fn();
let unsubscribe;

const runTimers = () => jest.runAllTimersAsync();

async function subscribeToKeys(initialState) {
  resetVolumeState(initialState);
  unsubscribe = captureKeys.subscribe(onKeyEvent);
  await runTimers();
}

async function pressKey(direction) {
  pressVolumeKey(direction);
  await runTimers();
}

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  unsubscribe?.();
  await runTimers();
  jest.restoreAllMocks();
  onKeyEvent.mockClear();
  requireOptionalNativeModule.mockReset();
});

describe.each([0, 0.4, 1])('at volume level %s', (level) => {
  test('subscribing causes no key event', async () => {
    await subscribeToKeys({ level });
    expect(onKeyEvent).not.toHaveBeenCalled();
  });

  test.each(['up', 'down'])('each volume-%s press is one key event', async (direction) => {
    await subscribeToKeys({ level });
    for (let count = 0; count < 20; count++) await pressKey(direction);
    expect(onKeyEvent).toHaveBeenCalledTimes(20);
  });

  test('unsubscribing restores the level', async () => {
    await subscribeToKeys({ level });
    await pressKey('up');
    unsubscribe();
    await runTimers();
    expect(volumeState.level).toBe(level);
  });

  test('an immediate second subscription gets no event from the first one', async () => {
    await subscribeToKeys({ level });
    unsubscribe();
    unsubscribe = captureKeys.subscribe(onKeyEvent);
    await runTimers();
    expect(onKeyEvent).not.toHaveBeenCalled();
  });

  test('an immediate second subscription restores the original level', async () => {
    await subscribeToKeys({ level });
    unsubscribe();
    unsubscribe = captureKeys.subscribe(onKeyEvent);
    await runTimers();
    unsubscribe();
    await runTimers();
    expect(volumeState.level).toBe(level);
  });
});

test('the volume indicator is hidden only during the subscription', async () => {
  await subscribeToKeys();
  expect(volumeState.isIndicatorVisible).toBe(false);
  unsubscribe();
  await runTimers();
  expect(volumeState.isIndicatorVisible).toBe(true);
});

test('a change of another stream is no key event', async () => {
  await subscribeToKeys();
  emitVolumeEvent({ volume: 0.9, type: 'ring' });
  expect(onKeyEvent).not.toHaveBeenCalled();
});

test('no key event follows unsubscribing', async () => {
  await subscribeToKeys();
  unsubscribe();
  emitVolumeEvent({ volume: 0.9 });
  expect(onKeyEvent).not.toHaveBeenCalled();
});

test.each([0, 1, 2, 4, 8])('unsubscribing after %i microtasks restores all', async (count) => {
  resetVolumeState({ level: 0 });
  unsubscribe = captureKeys.subscribe(onKeyEvent);
  for (let index = 0; index < count; index++) await Promise.resolve();
  unsubscribe();
  await runTimers();
  expect(volumeState).toMatchObject({ level: 0, isIndicatorVisible: true, listeners: new Set() });
});

test('a failed subscription does not block the next one', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(VolumeManager, 'getVolume').mockRejectedValueOnce(new Error('No audio service'));
  await subscribeToKeys();
  unsubscribe();
  await subscribeToKeys();
  await pressKey('up');
  expect(onKeyEvent).toHaveBeenCalledTimes(1);
});

test('importing the adapter does not load the volume library', () => {
  const loadLibrary = jest.fn(() => ({ VolumeManager }));
  jest.isolateModules(() => {
    jest.doMock('react-native-volume-manager', loadLibrary);
    jest.requireActual('./captureKeys');
  });
  expect(loadLibrary).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test.each([15, 25, 30, 100])('every level of %i steps works and is restored', async (count) => {
    for (let step = 0; step <= count; step++) {
      await subscribeToKeys({ level: step / count, stepCount: count });
      await pressKey('down');
      unsubscribe();
      await runTimers();
      expect(volumeState.level).toBe(step / count);
    }
    expect(onKeyEvent).toHaveBeenCalledTimes(count + 1);
  });
}

test('the shutter key is observed only during the subscription', async () => {
  const listeners = new Map();
  const addListener = (eventName, listener) => {
    listeners.set(eventName, listener);
    return { remove: () => listeners.delete(eventName) };
  };
  requireOptionalNativeModule.mockImplementation(
    (name) => name === 'ShutterKey' && { addListener },
  );
  await subscribeToKeys();
  listeners.get('onPress')({});
  unsubscribe();
  expect(onKeyEvent).toHaveBeenCalledTimes(1);
  expect(listeners.size).toBe(0);
});
