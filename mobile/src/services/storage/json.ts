import type { KeyValueStorage } from '../device/storage';

/** iOS keeps shorter values in one manifest, which lists every key and is rewritten whole. */
const MIN_VALUE_LENGTH = 1025;

/**
 * Resolves to null for a missing key, and for a corrupt value, which no retry can repair. A read error
 * rejects, since it does not mean "no value".
 */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  const json = await storage.getItem(key);
  try {
    return json === null ? null : JSON.parse(json);
  } catch {
    return null;
  }
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify(value).padEnd(MIN_VALUE_LENGTH));
}
