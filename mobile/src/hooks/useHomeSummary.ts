import type { HomeSummary } from '@chipless/core';
import { useMemo } from 'react';

import { type QueryResult, useQuery } from './useQuery';
import { useServices } from './useServices';
import { createHomeQuery } from '../services/home/createHomeQuery';

/** Also caches the courses of the upcoming races, so that they can start offline. */
export function useHomeSummary(): QueryResult<HomeSummary> {
  const { device } = useServices();
  return useQuery(useMemo(() => createHomeQuery(device), [device]));
}
