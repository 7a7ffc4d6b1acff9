import type { Ranking } from '@chipless/core';
import { useMemo } from 'react';

import { usePolling } from './usePolling';
import { type QueryResult, useQuery } from './useQuery';
import { createRankingQuery } from '../services/races/raceQueries';

const POLLING_INTERVAL_MS = 5000;

export function useRanking(slug: string): QueryResult<Ranking> {
  const query = useQuery(useMemo(() => createRankingQuery(slug), [slug]));
  usePolling(query.reloadIfIdle, POLLING_INTERVAL_MS);
  return query;
}
