import * as v from '@badrap/valita';
import { nanoid } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/services/types';

import type { StoredSchema } from './schemas';

const SCHEMA_VERSION = 1;

const envelopeSchema = v.object({ schemaVersion: v.literal(SCHEMA_VERSION) }).rest(v.unknown());

export type StoredValue<T> =
  | { status: 'missing' }
  | { status: 'valid'; value: T }
  /** Corrupt, or written by a newer version of the app. */
  | { status: 'unreadable'; json: string };

/** Rejects if the storage fails. */
export async function readStoredValue<T>(
  storage: KeyValueStorage,
  key: string,
  schema: StoredSchema<T>,
): Promise<StoredValue<T>> {
  const json = await storage.getItem(key);
  if (json === null) return { status: 'missing' };
  try {
    return {
      status: 'valid',
      value: schema.parse(envelopeSchema.parse(JSON.parse(json)), { mode: 'strip' }),
    };
  } catch {
    return { status: 'unreadable', json };
  }
}

export function serializeValue(value: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value });
}

/** Copies `json`, the content of `key`, to a new key so that `key` can be overwritten. */
export function writeBackup(storage: KeyValueStorage, key: string, json: string): Promise<void> {
  return storage.setItem(`${key}.backup.${nanoid(8)}`, json);
}
