import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';

const SLOW_DELAY_MS = 500;

/**
 * Wraps AsyncStorage's mock for one run of the app. `selectFault({ operation, key, isWrite })`
 * returns the fault of each call, or null:
 * - `reject`: rejects without taking effect
 * - `rejectAfterEffect`: takes effect, then rejects
 * - `slow`: takes effect after `SLOW_DELAY_MS`
 * - `crash`, `crashAfterEffect`: the process ends before or after the call takes effect
 */
export function createFaultyStorage(selectFault) {
  const calls = [];
  let isTerminated = false;

  async function callStorage(operation, key, value) {
    const call = { operation, key, isWrite: !operation.startsWith('get') };
    const fault = isTerminated ? null : selectFault(call);
    calls.push(call);
    if (fault === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    if (fault === 'crash') isTerminated = true;
    const hasEffect = !isTerminated && fault !== 'reject';
    const result = hasEffect ? await AsyncStorage[operation](key, value) : null;
    if (fault === 'crashAfterEffect') isTerminated = true;
    if (isTerminated) return new Promise(() => {});
    if (fault?.startsWith('reject')) throw new Error(`Simulated failure of ${operation}(${key})`);
    return result;
  }

  return {
    calls,
    getItem: (key) => callStorage('getItem', key),
    setItem: (key, value) => callStorage('setItem', key, value),
    removeItem: (key) => callStorage('removeItem', key),
    getAllKeys: () => callStorage('getAllKeys'),
    /** No later or pending call takes effect or settles. */
    terminate() {
      isTerminated = true;
    },
  };
}

/** Returns a fault selector that gives `fault` to each write of a key that starts with `prefix`. */
export function createWriteFault(fault, prefix = '') {
  return ({ key, isWrite }) => (isWrite && key.startsWith(prefix) ? fault : null);
}

/** Returns a fault selector that gives `fault` to each read of a key that starts with `prefix`. */
export function createReadFault(fault, prefix = '') {
  return ({ key = '', isWrite }) => (!isWrite && key.startsWith(prefix) ? fault : null);
}

/** Returns a fault selector that gives `fault` only to the write with `writeIndex`. */
export function createSingleWriteFault(fault, writeIndex) {
  let writeCount = 0;
  return ({ isWrite }) => (isWrite && writeCount++ === writeIndex ? fault : null);
}

export async function readEntries() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export function writeEntries(entries) {
  return AsyncStorage.multiSet(Object.entries(entries));
}

export async function readBackups(key) {
  const entries = Object.entries(await readEntries());
  return entries.filter(([name]) => name.startsWith(`${key}.backup.`)).map(([, json]) => json);
}

export function clearStorage() {
  return AsyncStorage.clear();
}
