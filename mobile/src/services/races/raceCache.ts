import type { Race, RaceSummary } from '@chipless/core';

import { CACHE_KEY_PREFIX, readCachedJson, writeCachedJson } from '../account/cache';
import type { Query, QueryContext } from '../api/query';
import { createScopedStorage } from '../storage/createScopedStorage';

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

/** The course of a published race never changes, so only a race that is not cached is requested. */
export async function loadPublishedRace(context: QueryContext, raceId: string): Promise<Race> {
  const query = createRaceQuery(raceId);
  return (await query.readCache?.(context)) ?? query.loadData(context);
}

async function updateCachedRace(context: QueryContext, summary: RaceSummary): Promise<void> {
  const race = await loadPublishedRace(context, summary.id);
  const updatedRace = { ...race, ...summary };
  if (JSON.stringify(updatedRace) === JSON.stringify(race)) return;
  await writeCachedJson(context.storage, RACE_KEY_PREFIX + summary.id, updatedRace);
}

/** Caches the first of `upcomingRaces`, which are in date order, and evicts every other race. */
export async function synchronizeRaceCache(
  context: QueryContext,
  upcomingRaces: RaceSummary[],
): Promise<void> {
  const cache = createScopedStorage(context.storage, CACHE_KEY_PREFIX + RACE_KEY_PREFIX);
  const cachedIds = await cache.getAllKeys();
  const races = upcomingRaces.slice(0, MAX_PREFETCHED_RACE_COUNT);

  await cache.multiRemove(cachedIds.filter((id) => !races.some((race) => race.id === id)));
  await Promise.all(races.map((race) => updateCachedRace(context, race)));
}
