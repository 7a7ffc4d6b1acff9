import * as SecureStore from 'expo-secure-store';

import type { CredentialStore } from '../services/device/storage';

const KEY = 'credentials';

/** The default is unreadable on a locked iPhone, and overwriting a value keeps its old setting. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const credentialStore: CredentialStore = {
  readCredentials: () => SecureStore.getItemAsync(KEY, OPTIONS),
  writeCredentials: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
  deleteCredentials: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
