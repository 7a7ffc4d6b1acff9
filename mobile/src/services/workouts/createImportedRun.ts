import type { Fix, Race } from '@chipless/core';

import { getWorkoutSegments } from './workoutRules';
import type { QueryContext } from '../api/query';
import type { Workout } from '../device/health';
import { createRaceQuery } from '../races/raceCache';
import type { ImportedRun } from '../upload/types';

interface ImportSelection {
  workout: Workout;
  fixes: Fix[];
  raceId: string | null;
}

/** A published course never changes, so a cached race needs no request. */
async function loadRace(raceId: string, context: QueryContext): Promise<Race> {
  const query = createRaceQuery(raceId);
  return (await query.readCache?.(context)) ?? query.loadData(context);
}

export async function createImportedRun(
  { workout, fixes, raceId }: ImportSelection,
  context: QueryContext,
): Promise<ImportedRun> {
  return {
    sourceId: workout.sourceId,
    race: raceId === null ? null : await loadRace(raceId, context),
    segments: getWorkoutSegments(workout),
    fixes,
    distanceM: workout.distanceM,
  };
}
