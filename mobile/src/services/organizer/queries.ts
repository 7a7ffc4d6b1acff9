import type { Registration } from '@chipless/core';

import { createPagedQuery, type Query } from '../api/query';

export const organizedRacesQuery = createPagedQuery('organizedRaces', (api, cursor) =>
  api.listOrganizedRaces(cursor),
);

/** Not cached, so that no athlete's name stays on the phone after their account is deleted. */
export function createRegistrationsQuery(raceId: string): Query<Registration[]> {
  return { loadData: ({ api }) => api.listRegistrations(raceId) };
}
