import type { KeyValueStorage } from '../device/storage';
import { readJson } from '../storage/json';

/** Keys with this prefix hold copies of server data, so a failure to read or write one is harmless. */
export const CACHE_KEY_PREFIX = 'cache/';

export async function readCachedJson<Value>(
  storage: KeyValueStorage,
  cacheKey: string,
): Promise<Value | undefined> {
  const value = await readJson<Value>(storage, CACHE_KEY_PREFIX + cacheKey).catch(() => null);
  return value ?? undefined;
}

export async function writeCachedJson(
  storage: KeyValueStorage,
  cacheKey: string,
  value: unknown,
): Promise<void> {
  await storage.setItem(CACHE_KEY_PREFIX + cacheKey, JSON.stringify(value)).catch(() => {});
}
