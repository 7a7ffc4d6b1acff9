import type { HomeSummary } from '@chipless/core';

import { createCachedQuery, type Query } from '../api/query';
import type { Device } from '../device';
import { synchronizeRaceCache } from '../races/raceCache';

export function createHomeQuery(device: Device): Query<HomeSummary> {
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
