import type { Purchase } from '@/domain/history/purchase';
import type { KeyValueStorage } from '@/services/types';

import { monthSchema } from './schemas';
import { readStoredValue, serializeValue, writeBackup } from './storedValue';
import { createTaskQueue } from './taskQueue';

const KEY_PREFIX = 'history.';
const MONTH_KEY_PATTERN = /^history\.\d{4}-\d\d$/;
/** Android stores a value above about 2 MB but cannot read it back. */
const MAX_MONTH_BYTES = 1_900_000;

export class MonthFullError extends Error {}

export type HistoryRepository = ReturnType<typeof createHistoryRepository>;

/** Stores purchases under one key a month. Operations run in order and reject if the storage fails. */
export function createHistoryRepository(storage: KeyValueStorage) {
  const enqueueTask = createTaskQueue();
  const readMonth = (month: string) => readStoredValue(storage, KEY_PREFIX + month, monthSchema);

  /** Removes `key` if `json` is null. A write can take effect and still reject, so it is read back. */
  async function writeMonth(key: string, json: string | null) {
    try {
      await (json === null ? storage.removeItem(key) : storage.setItem(key, json));
    } catch (error) {
      if ((await storage.getItem(key)) !== json) throw error;
    }
  }

  async function updateMonth(month: string, update: (purchases: Purchase[]) => Purchase[]) {
    const key = KEY_PREFIX + month;
    const stored = await readMonth(month);
    const purchases = update(stored.status === 'valid' ? stored.value.purchases : []);
    // One invalid purchase would make the whole month unreadable.
    monthSchema.parse({ purchases }, { mode: 'strip' });
    const json = serializeValue({ purchases });
    const byteCount = new TextEncoder().encode(json).length;
    if (byteCount > MAX_MONTH_BYTES) {
      throw new MonthFullError(`${key} needs ${byteCount} bytes; the limit is ${MAX_MONTH_BYTES}`);
    }
    if (stored.status === 'unreadable') await writeBackup(storage, key, stored.json);
    await writeMonth(key, purchases.length > 0 ? json : null);
    return { purchases, wasUnreadable: stored.status === 'unreadable' };
  }

  async function listMonths() {
    const monthKeys = (await storage.getAllKeys()).filter((key) => MONTH_KEY_PATTERN.test(key));
    return monthKeys.map((key) => key.slice(KEY_PREFIX.length)).sort();
  }

  /** Also removes the backups of unreadable months. */
  async function removeAll() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    for (const key of keys) await storage.removeItem(key);
  }

  return {
    readMonth: (month: string) => enqueueTask(() => readMonth(month)),
    updateMonth: (month: string, update: (purchases: Purchase[]) => Purchase[]) =>
      enqueueTask(() => updateMonth(month, update)),
    listMonths: () => enqueueTask(listMonths),
    removeAll: () => enqueueTask(removeAll),
  };
}
