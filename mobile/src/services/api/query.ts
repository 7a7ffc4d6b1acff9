import type { Page } from '@chipless/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from './apiClient';
import { readCachedJson, writeCachedJson } from '../account/cache';
import type { KeyValueStorage } from '../device/storage';

export interface QueryContext {
  api: ApiClient;
  storage: KeyValueStorage;
}

/** How to get the data of a screen. */
export interface Query<Data> {
  loadData(context: QueryContext, previousData?: Data): Promise<Data>;
  /** What to show until `loadData` resolves, and when it fails. */
  readCache?(context: QueryContext): Promise<Data | undefined>;
}

export interface PagedQuery<Item> extends Query<Page<Item>> {
  loadPage(api: ApiClient, cursor?: string): Promise<Page<Item>>;
}

export interface QueryState<Data> {
  data: Data | undefined;
  /** The failure of the last load, or null. */
  error: unknown;
}

export interface QueryLoader<Data> {
  store: StoreApi<QueryState<Data>>;
  /** Never rejects. Supersedes a load that is in progress. */
  reload: () => Promise<void>;
  /** For polling, where a slow reply must not be superseded by the next tick. */
  reloadIfIdle: () => Promise<void>;
  /** Applies the reply of a write to the loaded data. */
  updateData: (update: (data: Data) => Data) => void;
}

/** A query whose last reply is kept on the phone, so that its screen opens offline. */
export function createCachedQuery<Data>(
  cacheKey: string,
  loadData: (api: ApiClient) => Promise<Data>,
): Query<Data> {
  return {
    readCache: ({ storage }) => readCachedJson<Data>(storage, cacheKey),
    async loadData({ api, storage }) {
      const data = await loadData(api);
      await writeCachedJson(storage, cacheKey, data);
      return data;
    },
  };
}

/** Caches the first page. A reload fetches as many items as were shown, to keep the scroll position. */
export function createPagedQuery<Item>(
  cacheKey: string,
  loadPage: PagedQuery<Item>['loadPage'],
): PagedQuery<Item> {
  const firstPageQuery = createCachedQuery(cacheKey, loadPage);
  return {
    ...firstPageQuery,
    loadPage,
    async loadData(context, previousData) {
      let { items, nextCursor } = await firstPageQuery.loadData(context);
      while (nextCursor && items.length < (previousData?.items.length ?? 0)) {
        const page = await loadPage(context.api, nextCursor);
        items = [...items, ...page.items];
        nextCursor = page.nextCursor;
      }
      return { items, nextCursor };
    },
  };
}

export function createQueryLoader<Data>(
  query: Query<Data>,
  context: QueryContext,
): QueryLoader<Data> {
  const store = createStore<QueryState<Data>>(() => ({ data: undefined, error: null }));
  let currentLoad: symbol | null = null;

  async function showCachedData(): Promise<void> {
    store.setState({ error: null });
    const cachedData = await query.readCache?.(context);
    store.setState(({ data }) => ({ data: data ?? cachedData }));
  }

  async function loadState(): Promise<Partial<QueryState<Data>>> {
    try {
      if (store.getState().data === undefined) await showCachedData();
      return { data: await query.loadData(context, store.getState().data), error: null };
    } catch (error) {
      return { error };
    }
  }

  async function reloadData(): Promise<void> {
    const load = Symbol();
    currentLoad = load;
    const state = await loadState();
    if (currentLoad !== load) return;
    currentLoad = null;
    store.setState(state);
  }

  return {
    store,
    reload: reloadData,
    async reloadIfIdle() {
      if (!currentLoad) await reloadData();
    },
    updateData(update) {
      const { data } = store.getState();
      if (data === undefined) return;
      // A load that began before the write would undo the update.
      currentLoad = null;
      store.setState({ data: update(data), error: null });
    },
  };
}
