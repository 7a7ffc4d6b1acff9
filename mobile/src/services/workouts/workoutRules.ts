import {
  createRoute,
  type Fix,
  getMovingMs,
  getRunTotals,
  getStartWindowPhase,
  type RaceSummary,
  type RegistrationStatus,
  type RunTotals,
  selectTrackPoints,
} from '@chipless/core';

import type { Interval, Workout } from '../device/health';

/** The first valid result stands, and only the organizer clears a disqualification. */
const ELIGIBLE_STATUSES: RegistrationStatus[] = ['registered', 'started', 'dnf'];

/** Returns the intervals of `workout` that no pause covers. */
export function getWorkoutSegments({ startedAt, endedAt, pauses }: Workout): Interval[] {
  const segments: Interval[] = [];
  let resumedAt = startedAt;
  for (const pause of [...pauses].sort((first, second) => first.startedAt - second.startedAt)) {
    segments.push({ startedAt: resumedAt, endedAt: Math.min(pause.startedAt, endedAt) });
    resumedAt = Math.max(resumedAt, pause.endedAt);
  }
  segments.push({ startedAt: resumedAt, endedAt });
  return segments.filter((segment) => segment.startedAt < segment.endedAt);
}

/** The figures as the health store has them. An import with a route is measured again from it. */
export function getWorkoutTotals(workout: Workout): RunTotals {
  const movingMs = getMovingMs(getWorkoutSegments(workout), workout.endedAt);
  return getRunTotals(workout.distanceM ?? 0, movingMs);
}

/** A route with no accepted point would import as 0 km, so it counts as no route. */
export function isUsableRoute(fixes: Fix[], workout: Workout): boolean {
  return createRoute(selectTrackPoints(fixes, getWorkoutSegments(workout), null)).length > 0;
}

/** Returns those of `registeredRaces` for which `workout` can still make a result. */
export function getEligibleRaces(workout: Workout, registeredRaces: RaceSummary[]): RaceSummary[] {
  const { startedAt } = getWorkoutSegments(workout)[0] ?? workout;
  return registeredRaces.filter(
    (race) =>
      race.registration !== null &&
      ELIGIBLE_STATUSES.includes(race.registration.status) &&
      getStartWindowPhase(race, startedAt) === 'open',
  );
}
