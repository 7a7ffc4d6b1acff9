import type { HomeSummary } from '@chipless/core';

import { getWeeklySummary } from './weeklySummary';
import { listActiveChallenges } from '../challenges/service';
import type { AppContext } from '../context';
import { listRegisteredRaces } from '../races/listRaces';

export async function getHomeSummary(
  { pool, clock }: AppContext,
  userId: string,
  today: string,
): Promise<HomeSummary> {
  const [week, registeredRaces, activeChallenges] = await Promise.all([
    getWeeklySummary(pool, userId, today),
    listRegisteredRaces(pool, userId, clock.getNowMs()),
    listActiveChallenges(pool, userId, today),
  ]);
  const upcomingRaces = registeredRaces.filter((race) => race.status !== 'closed');
  return { week, upcomingRaces, activeChallenges };
}
