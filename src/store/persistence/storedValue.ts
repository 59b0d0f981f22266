import { nanoid } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { KeyValueStorage } from '@/services/types';

import type { StoredSchema } from './schemas';

const SCHEMA_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ schemaVersion: v.literal(SCHEMA_VERSION) }),
);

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
  const envelope = v.safeParse(envelopeSchema, json);
  if (!envelope.success) return { status: 'unreadable', json };
  const content = v.safeParse(schema, envelope.output, { abortEarly: true });
  return content.success
    ? { status: 'valid', value: content.output }
    : { status: 'unreadable', json };
}

export function serializeValue(value: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value });
}

/** Copies `json`, the content of `key`, to a new key so that `key` can be overwritten. */
export function writeBackup(storage: KeyValueStorage, key: string, json: string): Promise<void> {
  return storage.setItem(`${key}.backup.${nanoid(8)}`, json);
}
