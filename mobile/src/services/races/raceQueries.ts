import type { Ranking } from '@chipless/core';

import { createPagedQuery, type Query } from '../api/query';

export const racesQuery = createPagedQuery('races', (api, cursor) => api.listRaces(cursor));

export function createRankingQuery(slug: string): Query<Ranking> {
  return {
    async loadData({ api }) {
      const ranking = await api.getRanking(slug);
      // After a 304 the phone's HTTP cache returns an earlier body, with its earlier `updatedAt`.
      return { ...ranking, updatedAt: new Date().toISOString() };
    },
  };
}
