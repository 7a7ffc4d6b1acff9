import type { HomeSummary } from '@chipless/core';
import { useMemo } from 'react';

import { type QueryResult, useQuery } from './useQuery';
import { useServices } from './useServices';
import { createCachedQuery, type Query } from '../services/api/query';
import type { Device } from '../services/device';
import { synchronizeRaceCache } from '../services/races/raceCache';

function createHomeQuery(device: Device): Query<HomeSummary> {
  const query = createCachedQuery('home', (api) => api.getHomeSummary(device.getTimeZone()));
  return {
    ...query,
    async loadData(context) {
      const summary = await query.loadData(context);
      // Home does not wait for the courses. The next load fetches any that failed.
      synchronizeRaceCache(context, summary.upcomingRaces).catch(() => {});
      return summary;
    },
  };
}

/** Also caches the courses of the upcoming races, so that they can start offline. */
export function useHomeSummary(): QueryResult<HomeSummary> {
  const { device } = useServices();
  return useQuery(useMemo(() => createHomeQuery(device), [device]));
}
