/** The subset of AsyncStorage that the app uses. `multiSet` is left out: it is not atomic on iOS. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** One encrypted value that stays readable while the screen is locked. */
export interface CredentialStore {
  readCredentials(): Promise<string | null>;
  writeCredentials(value: string): Promise<void>;
  deleteCredentials(): Promise<void>;
}
