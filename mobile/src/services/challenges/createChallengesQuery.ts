import type { Challenge } from '@chipless/core';

import { createCachedQuery, type Query } from '../api/query';
import type { Device } from '../device';

export function createChallengesQuery(device: Pick<Device, 'getTimeZone'>): Query<Challenge[]> {
  return createCachedQuery('challenges', (api) => api.listChallenges(device.getTimeZone()));
}
