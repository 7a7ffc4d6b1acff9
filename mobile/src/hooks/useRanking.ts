import type { Ranking } from '@chipless/core';
import { useMemo } from 'react';

import { usePolling } from './usePolling';
import { type QueryResult, useQuery } from './useQuery';
import type { Query } from '../services/api/query';

const POLLING_INTERVAL_MS = 5000;

function createRankingQuery(slug: string): Query<Ranking> {
  return {
    async loadData({ api }) {
      const ranking = await api.getRanking(slug);
      // After a 304 the phone's HTTP cache returns an earlier body, with its earlier `updatedAt`.
      return { ...ranking, updatedAt: new Date().toISOString() };
    },
  };
}

export function useRanking(slug: string): QueryResult<Ranking> {
  const query = useQuery(useMemo(() => createRankingQuery(slug), [slug]));
  usePolling(query.reloadIfIdle, POLLING_INTERVAL_MS);
  return query;
}
