import type { Fix } from '@chipless/core';

/** Epoch milliseconds. */
export interface Interval {
  startedAt: number;
  endedAt: number;
}

export interface Workout extends Interval {
  sourceId: string;
  /** Null when the health store has no distance for the workout. */
  distanceM: number | null;
  /** In any order, and possibly overlapping. */
  pauses: Interval[];
}

/** Empty for a workout without a route. */
export type WorkoutRoute = Fix[] | 'permissionDenied';

export interface HealthGateway {
  /** Shows the system's permission prompt if necessary. Must resolve before the first read. */
  requestAccess(): Promise<void>;
  /** Never prompts. Resolves to an empty list when access is denied, as iOS hides a denial. */
  listRunningWorkouts(sinceEpochMs: number): Promise<Workout[]>;
  /** Android may prompt for each route. */
  readRoute(sourceId: string): Promise<WorkoutRoute>;
  openSettings(): Promise<void>;
}
