import type { KeyValueStorage, PermissionService, Services } from '@/services/types';

import { createFakeCameraPreview } from './createFakeCameraPreview';
import { createFakeDevice } from './createFakeDevice';
import { createFakeRecognizer } from './createFakeRecognizer';
import type { PermissionAnswer, Simulator } from './simulator';

function createFakePermission(getAnswer: () => PermissionAnswer): PermissionService {
  return {
    hasPermission: async () => getAnswer() === 'granted',
    requestPermission: () =>
      new Promise((resolve) => {
        if (getAnswer() !== 'pending') resolve(getAnswer() === 'granted');
      }),
  };
}

function createFaultyStorage(
  { getSettings }: Simulator,
  storage: KeyValueStorage,
): KeyValueStorage {
  async function runUnless<T>(setting: 'failsReads' | 'failsWrites', operation: () => Promise<T>) {
    if (getSettings()[setting]) throw new Error(`Simulated storage error: ${setting} is true`);
    return operation();
  }
  return {
    getItem: (key) => runUnless('failsReads', () => storage.getItem(key)),
    getAllKeys: () => runUnless('failsReads', () => storage.getAllKeys()),
    setItem: (key, value) => runUnless('failsWrites', () => storage.setItem(key, value)),
    removeItem: (key) => runUnless('failsWrites', () => storage.removeItem(key)),
  };
}

/** Replaces only the hardware: tag lines and transcripts go through the app's real parsers. */
export function createFakeServices(simulator: Simulator, storage: KeyValueStorage): Services {
  const { getSettings } = simulator;
  return {
    camera: {
      ...createFakePermission(() => getSettings().cameraPermission),
      Preview: createFakeCameraPreview(simulator),
    },
    speechInput: {
      ...createFakePermission(() => getSettings().microphonePermission),
      ...createFakeRecognizer(simulator),
    },
    captureKeys: { subscribe: simulator.subscribeToKeys },
    haptics: { vibrate: (pattern) => simulator.output.vibrations.push(pattern) },
    storage: createFaultyStorage(simulator, storage),
    clock: { getDate: () => new Date(getSettings().date ?? Date.now()) },
    device: createFakeDevice(simulator),
  };
}
