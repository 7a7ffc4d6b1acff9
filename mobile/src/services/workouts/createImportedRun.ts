import type { Fix } from '@chipless/core';

import { getWorkoutSegments } from './workoutRules';
import type { QueryContext } from '../api/query';
import type { Workout } from '../device/health';
import { loadPublishedRace } from '../races/raceCache';
import type { ImportedRun } from '../upload/types';

interface ImportSelection {
  workout: Workout;
  fixes: Fix[];
  raceId: string | null;
}

export async function createImportedRun(
  { workout, fixes, raceId }: ImportSelection,
  context: QueryContext,
): Promise<ImportedRun> {
  return {
    sourceId: workout.sourceId,
    race: raceId === null ? null : await loadPublishedRace(context, raceId),
    segments: getWorkoutSegments(workout),
    fixes,
    distanceM: workout.distanceM,
  };
}
