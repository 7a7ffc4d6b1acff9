import type { Registration } from '@chipless/core';

import { createPagedQuery, type Query } from '../api/query';

export const organizedRacesQuery = createPagedQuery('organizedRaces', (api, cursor) =>
  api.listOrganizedRaces(cursor),
);

/** Not cached, because a stored copy would keep the name of an athlete whose account is deleted. */
export function createRegistrationsQuery(raceId: string): Query<Registration[]> {
  return { loadData: ({ api }) => api.listRegistrations(raceId) };
}
