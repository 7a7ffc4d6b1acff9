import type { Race, RaceSummary } from '@chipless/core';

import { CACHE_KEY_PREFIX, readCachedJson, writeCachedJson } from '../account/cache';
import { createScopedStorage } from '../account/createScopedStorage';
import type { Query, QueryContext } from '../api/query';

const RACE_KEY_PREFIX = 'race/';

/** A course takes up to 170 KB, and Android's 6 MB must also hold a whole offline run. */
const MAX_PREFETCHED_RACE_COUNT = 8;

/** Keeps a race that the user is registered for on the phone, so that it can start offline. */
export function createRaceQuery(raceId: string): Query<Race> {
  return {
    readCache: ({ storage }) => readCachedJson<Race>(storage, RACE_KEY_PREFIX + raceId),
    async loadData({ api, storage }) {
      const race = await api.getRace(raceId);
      if (race.registration) await writeCachedJson(storage, RACE_KEY_PREFIX + raceId, race);
      return race;
    },
  };
}

/** Caches the first of `upcomingRaces`, which are in date order, and evicts every other race. */
export async function synchronizeRaceCache(
  context: QueryContext,
  upcomingRaces: RaceSummary[],
): Promise<void> {
  const cache = createScopedStorage(context.storage, CACHE_KEY_PREFIX + RACE_KEY_PREFIX);
  const cachedIds = await cache.getAllKeys();
  const upcomingIds = upcomingRaces.slice(0, MAX_PREFETCHED_RACE_COUNT).map(({ id }) => id);

  await cache.multiRemove(cachedIds.filter((id) => !upcomingIds.includes(id)));
  const missingIds = upcomingIds.filter((id) => !cachedIds.includes(id));
  await Promise.all(missingIds.map((id) => createRaceQuery(id).loadData(context)));
}
