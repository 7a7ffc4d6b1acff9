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

export interface HealthGateway {
  /** Shows the system's permission prompt if necessary. Must resolve before the first read. */
  requestAccess(): Promise<void>;
  /** Never prompts. Resolves to an empty list when access is denied, as iOS hides a denial. */
  listRunningWorkouts(sinceEpochMs: number): Promise<Workout[]>;
  /** Resolves to an empty list for a workout without a route. Android may prompt for each route. */
  readRoute(sourceId: string): Promise<Fix[] | 'permissionDenied'>;
  openSettings(): Promise<void>;
}
