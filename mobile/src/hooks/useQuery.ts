import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';
import { useAccount } from './useSession';
import {
  createQueryLoader,
  type Query,
  type QueryLoader,
  type QueryState,
} from '../services/api/query';

export type QueryResult<Data> = QueryState<Data> & Omit<QueryLoader<Data>, 'store'>;

/**
 * Loads `query` when the screen gains focus. While it has focus, reloads when the app returns to the
 * foreground, the connection returns or a run finishes uploading. `query` must be referentially stable.
 */
export function useQuery<Data>(query: Query<Data>): QueryResult<Data> {
  const { device, uploadQueue } = useServices();
  const { api, storage } = useAccount();
  const { store, ...commands } = useMemo(
    () => createQueryLoader(query, { api, storage }),
    [query, api, storage],
  );
  const { reload } = commands;

  useFocusEffect(
    useCallback(() => {
      void reload();
      const unsubscribers = [
        device.lifecycle.onForeground(reload),
        device.network.onReconnect(reload),
        uploadQueue.onRunUploaded(reload),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [device, uploadQueue, reload]),
  );

  return { ...useStore(store), ...commands };
}
