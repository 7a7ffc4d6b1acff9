import { MS_PER_DAY, type RaceSummary } from '@chipless/core';

import { createCachedQuery, type Query } from '../api/query';
import type { HealthGateway, Workout } from '../device/health';

export const IMPORT_PERIOD_DAYS = 30;

/**
 * Lists the workouts newest first. Access is requested once for each query: closing Android's prompt
 * returns the app to the foreground, and that reloads the query.
 */
export function createWorkoutsQuery(health: HealthGateway): Query<Workout[]> {
  let accessRequest: Promise<void> | null = null;
  return {
    async loadData() {
      accessRequest ??= health.requestAccess().catch((error: unknown) => {
        accessRequest = null;
        throw error;
      });
      await accessRequest;
      const sinceEpochMs = Date.now() - IMPORT_PERIOD_DAYS * MS_PER_DAY;
      const workouts = await health.listRunningWorkouts(sinceEpochMs);
      return [...workouts].sort((first, second) => second.startedAt - first.startedAt);
    },
  };
}

interface ImportState {
  importedSourceIds: string[];
  registeredRaces: RaceSummary[];
}

export const importStateQuery = createCachedQuery<ImportState>('importState', async (api) => {
  const [importedSourceIds, registeredRaces] = await Promise.all([
    api.listImportedSourceIds(),
    api.listRegisteredRaces(),
  ]);
  return { importedSourceIds, registeredRaces };
});
