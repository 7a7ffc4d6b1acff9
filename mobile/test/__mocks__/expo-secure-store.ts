import type { SecureStoreOptions } from 'expo-secure-store';
import { Platform } from 'react-native';

import { os } from '../os';

// The value in `SecureStoreAccessible.swift`.
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function assertAvailable({ isAvailableWhileLocked }: { isAvailableWhileLocked: boolean }) {
  if (Platform.OS === 'ios' && os.isLocked && !isAvailableWhileLocked) {
    throw new Error('User interaction is not allowed.');
  }
}

export function getItemAsync(key: string) {
  return os.process.callNative(() => {
    const item = os.keychain.get(key);
    if (!item) return null;
    assertAvailable(item);
    return item.value;
  });
}

export function setItemAsync(key: string, value: string, options: SecureStoreOptions = {}) {
  return os.process.callNative(() => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
    // Overwriting an item keeps the accessibility of its first write.
    const isAvailableWhileLocked =
      os.keychain.get(key)?.isAvailableWhileLocked ??
      options.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    assertAvailable({ isAvailableWhileLocked });
    os.keychain.set(key, { value, isAvailableWhileLocked });
  });
}

export function deleteItemAsync(key: string) {
  return os.process.callNative(() => {
    os.keychain.delete(key);
  });
}
