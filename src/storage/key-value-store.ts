import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export type KeyValueStore = Pick<
  typeof AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export const deviceStore: KeyValueStore = AsyncStorage;

/** Raise it with a migration whenever an existing record would no longer parse. */
const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), value: z.unknown() });

export function serializeRecord(value: unknown): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, value });
}

/** Returns null for a record that is missing, is not JSON or does not match `schema`. */
export function parseRecord<Schema extends z.ZodType>(
  json: string | null,
  schema: Schema,
): z.output<Schema> | null {
  if (json === null) return null;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
  } catch {
    return null;
  }
}

export interface RecordRepository<Value> {
  /** Resolves to null when the record is missing or unreadable. */
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

export function createRecordRepository<Schema extends z.ZodType>(
  store: KeyValueStore,
  key: string,
  schema: Schema,
): RecordRepository<z.output<Schema>> {
  return {
    read: async () => parseRecord(await store.getItem(key).catch(() => null), schema),
    write: (value) => store.setItem(key, serializeRecord(value)),
    remove: () => store.removeItem(key),
  };
}
