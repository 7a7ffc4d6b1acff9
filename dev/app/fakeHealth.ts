import { type Fix, measureLine, MS_PER_DAY } from '@chipless/core';
import type { HealthGateway, Workout } from '@chipless/mobile/src/services/device/health';

import { createLoopLine, createSimulatedFixes } from '../demo/simulatedTrack';

function createWorkout(daysAgo: number, distanceM: number): Workout & { route: Fix[] } {
  const startedAt = new Date().setHours(7, 30, 0, 0) - daysAgo * MS_PER_DAY;
  const line = measureLine(createLoopLine(distanceM, daysAgo));
  const route = createSimulatedFixes({ line, startedAt, speedMps: 3, surgePhase: 0 });
  const endedAt = route.at(-1)?.t ?? startedAt;
  return { sourceId: `dev-workout-${startedAt}`, startedAt, endedAt, distanceM, pauses: [], route };
}

const treadmillWorkout = { ...createWorkout(5, 4000), route: [] };
const workouts = [createWorkout(2, 8300), treadmillWorkout, createWorkout(12, 5100)];

export const fakeHealth: HealthGateway = {
  requestAccess: async () => {},
  listRunningWorkouts: async (sinceEpochMs) =>
    workouts.filter(({ startedAt }) => startedAt >= sinceEpochMs),
  readRoute: async (sourceId) =>
    workouts.find((workout) => workout.sourceId === sourceId)?.route ?? [],
  openSettings: async () => console.info('Settings page: health'),
};
