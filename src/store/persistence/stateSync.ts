import type { KeyValueStorage } from '@/services/types';

import type { LoadProblem } from '../storageStatusSlice';

import { serializeValue, writeBackup, type StoredValue } from './storedValue';
import { createTaskQueue } from './taskQueue';

const RETRY_DELAY_MS = 2000;

interface StateSyncOptions<T> {
  storage: KeyValueStorage;
  key: string;
  read(): Promise<StoredValue<T>>;
  getState(): T;
  /** Puts the stored value into the state. Returns false if the state cannot take it. */
  applyStoredValue(value: T, isLate: boolean): boolean;
  onLoadProblem(problem: LoadProblem): void;
  onWriteSettled(hasFailed: boolean): void;
}

export interface StateSync {
  /** Reads the stored value into the state. Never rejects. */
  load(): Promise<void>;
  /** Writes the latest state if it changed, and resolves to whether it is now stored. */
  save(): Promise<boolean>;
}

/**
 * Keeps one storage key equal to one part of the state. The key is never overwritten before it has
 * been read, and an unreadable value is backed up first. A failed read or write is retried.
 */
export function createStateSync<T extends object>(options: StateSyncOptions<T>): StateSync {
  const { storage, key, getState } = options;
  const enqueueTask = createTaskQueue();
  let savedState = getState();
  let hasRead = false;
  let jsonToBackUp: string | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry() {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(save, RETRY_DELAY_MS);
  }

  async function readIntoState(isLate: boolean) {
    const stored = await options.read();
    hasRead = true;
    if (stored.status === 'missing') return;
    if (stored.status === 'valid' && options.applyStoredValue(stored.value, isLate)) return;
    jsonToBackUp = stored.status === 'valid' ? serializeValue(stored.value) : stored.json;
    options.onLoadProblem('unreadable');
  }

  async function writeState() {
    if (!hasRead) await readIntoState(true);
    const state = getState();
    if (state === savedState) return;
    if (jsonToBackUp !== null) await writeBackup(storage, key, jsonToBackUp);
    jsonToBackUp = null;
    await storage.setItem(key, serializeValue(state));
    savedState = state;
  }

  async function load() {
    try {
      await readIntoState(false);
    } catch {
      options.onLoadProblem('readFailed');
      scheduleRetry();
    }
  }

  function save(): Promise<boolean> {
    return enqueueTask(async () => {
      try {
        await writeState();
        options.onWriteSettled(false);
        return true;
      } catch {
        options.onWriteSettled(getState() !== savedState);
        scheduleRetry();
        return false;
      }
    });
  }

  return { load, save };
}
