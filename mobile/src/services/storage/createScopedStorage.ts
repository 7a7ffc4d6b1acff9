import type { KeyValueStorage } from '../device/storage';

/** A view of `storage` that contains only the keys under `prefix`, with the prefix removed. */
export function createScopedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    multiRemove: (keys) => storage.multiRemove(keys.map((key) => prefix + key)),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}
