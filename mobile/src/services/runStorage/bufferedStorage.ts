import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from '../device/storage';

/**
 * Storage whose writes never reject. A change that cannot be stored stays in memory, where reads
 * see it, and is retried before the next change. Writes reach the device in their original order,
 * so process death leaves a state that existed earlier.
 */
export interface BufferedStorage extends KeyValueStorage {
  hasWriteFailure(): boolean;
  /** Retries the changes held in memory, and rejects if one fails again. */
  flushChanges(): Promise<void>;
}

export function createBufferedStorage(storage: KeyValueStorage): BufferedStorage {
  const mutex = new Mutex();
  const pendingRemovals: (readonly string[])[] = [];
  let pendingWrites: { key: string; value: string }[] = [];
  let hasWriteFailure = false;

  async function storePendingChanges(): Promise<void> {
    try {
      // Removals go first, because they can free the space that the writes need.
      for (const keys of [...pendingRemovals]) {
        await storage.multiRemove(keys);
        pendingRemovals.shift();
      }
      for (const { key, value } of [...pendingWrites]) {
        await storage.setItem(key, value);
        pendingWrites.shift();
      }
    } finally {
      hasWriteFailure = pendingRemovals.length + pendingWrites.length > 0;
    }
  }

  function isRemoved(key: string): boolean {
    return pendingRemovals.some((keys) => keys.includes(key));
  }

  return {
    hasWriteFailure: () => hasWriteFailure,
    flushChanges: () => mutex.runExclusive(storePendingChanges),
    getItem: (key) =>
      mutex.runExclusive(async () => {
        const pendingWrite = pendingWrites.findLast((write) => write.key === key);
        if (pendingWrite) return pendingWrite.value;
        return isRemoved(key) ? null : storage.getItem(key);
      }),
    getAllKeys: () =>
      mutex.runExclusive(async () => {
        const storedKeys = await storage.getAllKeys();
        if (!hasWriteFailure) return storedKeys;
        const pendingKeys = pendingWrites.map(({ key }) => key);
        return [...new Set([...storedKeys.filter((key) => !isRemoved(key)), ...pendingKeys])];
      }),
    setItem: (key, value) =>
      mutex.runExclusive(async () => {
        if (pendingWrites.at(-1)?.key === key) pendingWrites.pop();
        pendingWrites.push({ key, value });
        await storePendingChanges().catch(() => {});
      }),
    multiRemove: (keys) =>
      mutex.runExclusive(async () => {
        pendingWrites = pendingWrites.filter(({ key }) => !keys.includes(key));
        pendingRemovals.push(keys);
        await storePendingChanges().catch(() => {});
      }),
  };
}
