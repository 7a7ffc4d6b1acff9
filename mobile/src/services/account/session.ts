import type { SignInReply, UpdateUserRequest, User } from '@chipless/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiClient, createApiClient } from '../api/apiClient';
import type { Device } from '../device';
import type { KeyValueStorage } from '../device/storage';
import { createScopedStorage } from '../storage/createScopedStorage';
import { readJson } from '../storage/json';

const PROFILE_KEY = 'profile';

/** A user with the API client and the storage that belong to them alone. */
export interface Account {
  user: User;
  api: ApiClient;
  storage: KeyValueStorage;
}

export type SessionState =
  /** `unavailable` means that storage could not be read, which is not the same as signed out. */
  | { status: 'loading' | 'unavailable' | 'signedOut'; account: null }
  /** `expired` follows a 401: Sign-in is shown, but the account's run and upload queue are kept. */
  | { status: 'signedIn' | 'expired'; account: Account };

export interface Session {
  store: StoreApi<SessionState>;
  /** For the sign-in routes. */
  anonymousApi: ApiClient;
  /** Returns the current account, and throws when there is none. */
  requireAccount(): Account;
  isCurrentUser(userId: string): boolean;
  /** Reads the stored session unless it is loaded. Never rejects and never uses the network. */
  restoreSession(): Promise<SessionState>;
  openSession(reply: SignInReply): Promise<void>;
  /** Forgets the token and the profile. Screens call `AccountActions.signOut` instead. */
  closeSession(): Promise<void>;
  updateUser(changes: UpdateUserRequest): Promise<void>;
  refreshUser(): Promise<void>;
}

/** One secure-store value, so that a token is never paired with another user's id. */
interface Credentials {
  userId: string;
  token: string | null;
}

export function getAccountStorage(deviceStorage: KeyValueStorage, userId: string): KeyValueStorage {
  return createScopedStorage(deviceStorage, `${userId}/`);
}

export function createSession(
  device: Pick<Device, 'apiUrl' | 'storage' | 'credentialStore'>,
): Session {
  const { apiUrl, storage, credentialStore } = device;
  const store = createStore<SessionState>(() => ({ status: 'loading', account: null }));
  const mutex = new Mutex();

  function isCurrentUser(userId: string): boolean {
    return store.getState().account?.user.id === userId;
  }

  function writeCredentials(credentials: Credentials): Promise<void> {
    return credentialStore.writeCredentials(JSON.stringify(credentials));
  }

  async function expireSession(api: ApiClient): Promise<void> {
    const { status, account } = store.getState();
    if (status !== 'signedIn' || account.api !== api) return;
    store.setState({ status: 'expired', account });
    // If this write fails, the next launch receives the same 401.
    await writeCredentials({ userId: account.user.id, token: null }).catch(() => {});
  }

  /** Ignores a write after the account has closed, such as a late reply that fills a cache. */
  function createAccountStorage(userId: string): KeyValueStorage {
    const accountStorage = getAccountStorage(storage, userId);
    return {
      ...accountStorage,
      async setItem(key, value) {
        if (isCurrentUser(userId)) await accountStorage.setItem(key, value);
      },
    };
  }

  function createAccountState(user: User, token: string | null): SessionState {
    const api: ApiClient = createApiClient({
      baseUrl: apiUrl,
      token,
      onUnauthorized: () => void mutex.runExclusive(() => expireSession(api)),
    });
    return {
      status: token === null ? 'expired' : 'signedIn',
      account: { user, api, storage: createAccountStorage(user.id) },
    };
  }

  async function readStoredState(): Promise<SessionState> {
    const credentialsJson = await credentialStore.readCredentials();
    if (credentialsJson === null) return { status: 'signedOut', account: null };
    const { userId, token }: Credentials = JSON.parse(credentialsJson);
    const user = await readJson<User>(getAccountStorage(storage, userId), PROFILE_KEY);
    // The iOS keychain outlives an uninstall, and the profile does not.
    if (user === null) return { status: 'signedOut', account: null };
    return createAccountState(user, token);
  }

  function requireAccount(): Account {
    const { status, account } = store.getState();
    if (!account) throw new Error(`There is no account while the session is ${status}`);
    return account;
  }

  function replaceUser(user: User): Promise<void> {
    return mutex.runExclusive(async () => {
      const { account } = store.getState();
      if (account?.user.id !== user.id) return;
      store.setState({ account: { ...account, user } });
      await account.storage.setItem(PROFILE_KEY, JSON.stringify(user));
    });
  }

  return {
    store,
    anonymousApi: createApiClient({ baseUrl: apiUrl }),
    requireAccount,
    isCurrentUser,
    restoreSession: () =>
      mutex.runExclusive(async () => {
        const { status } = store.getState();
        if (status === 'loading' || status === 'unavailable') {
          store.setState(
            await readStoredState().catch((): SessionState => ({
              status: 'unavailable',
              account: null,
            })),
          );
        }
        return store.getState();
      }),
    openSession: ({ token, user }) =>
      mutex.runExclusive(async () => {
        await getAccountStorage(storage, user.id).setItem(PROFILE_KEY, JSON.stringify(user));
        await writeCredentials({ userId: user.id, token });
        store.setState(createAccountState(user, token));
      }),
    closeSession: () =>
      mutex.runExclusive(async () => {
        const { account } = store.getState();
        await credentialStore.deleteCredentials();
        store.setState({ status: 'signedOut', account: null });
        await account?.storage.multiRemove([PROFILE_KEY]);
      }),
    async updateUser(changes) {
      await replaceUser(await requireAccount().api.updateUser(changes));
    },
    async refreshUser() {
      const { api, user: cachedUser } = requireAccount();
      const user = await api.getUser();
      // A slow reply must not undo an update, such as a withdrawal of consent, that completed first.
      const isStale = store.getState().account?.user !== cachedUser;
      if (!isStale && JSON.stringify(user) !== JSON.stringify(cachedUser)) await replaceUser(user);
    },
  };
}
