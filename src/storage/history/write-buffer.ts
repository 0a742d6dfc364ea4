import type { KeyValueStore } from '../key-value-store';

/** Holds each write in memory until storage has accepted it, so reads stay correct on a full disk. */
export interface WriteBuffer {
  /** The value of a missing or unreadable key is null. */
  readValues: (keys: string[]) => Promise<(string | null)[]>;
  /** A null `value` removes `key`. */
  setValue: (key: string, value: string | null) => void;
  /** Resolves to false if storage refused. The next flush then tries again. */
  flush: () => Promise<boolean>;
  /** Prevents all further writes, and resolves when none is in progress. */
  close: () => Promise<void>;
}

export function createWriteBuffer(storage: KeyValueStore): WriteBuffer {
  const pendingValues = new Map<string, string | null>();
  let lastFlush = Promise.resolve(true);
  let isClosed = false;

  async function writePendingValues(): Promise<boolean> {
    if (isClosed) return false;
    const entries = [...pendingValues];
    const removedKeys = entries.filter(([, value]) => value === null).map(([key]) => key);
    const writtenEntries = entries.filter((entry): entry is [string, string] => entry[1] !== null);
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    if (writtenEntries.length > 0) await storage.multiSet(writtenEntries);
    for (const [key, value] of entries) {
      if (pendingValues.get(key) === value) pendingValues.delete(key);
    }
    return true;
  }

  return {
    async readValues(keys) {
      // A flush may remove these values from the buffer while storage is being read.
      const bufferedValues = keys.map((key) => pendingValues.get(key));
      const storedKeys = keys.filter((key) => !pendingValues.has(key));
      const storedValues = new Map(
        storedKeys.length > 0 ? await storage.multiGet(storedKeys).catch(() => []) : [],
      );
      return keys.map((key, index) => bufferedValues[index] ?? storedValues.get(key) ?? null);
    },
    setValue(key, value) {
      pendingValues.set(key, value);
    },
    flush() {
      lastFlush = lastFlush.then(writePendingValues).catch(() => false);
      return lastFlush;
    },
    async close() {
      isClosed = true;
      await lastFlush;
    },
  };
}
