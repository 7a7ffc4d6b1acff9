import type { Ranking } from '@chipless/core';
import { useMemo } from 'react';

import { usePolling } from './usePolling';
import { type QueryResult, useQuery } from './useQuery';
import type { Query } from '../services/api/query';

const POLLING_INTERVAL_MS = 5000;

export function useRanking(slug: string): QueryResult<Ranking> {
  const query = useQuery(
    useMemo<Query<Ranking>>(() => ({ loadData: ({ api }) => api.getRanking(slug) }), [slug]),
  );
  usePolling(query.reloadIfIdle, POLLING_INTERVAL_MS);
  return query;
}
