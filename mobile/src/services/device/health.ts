import type { Fix } from '@chipless/core';

/** Times are epoch milliseconds. */
export interface Workout {
  sourceId: string;
  startedAt: number;
  endedAt: number;
  /** Null when the health store has no distance for the workout. */
  distanceM: number | null;
  pauses: { startedAt: number; endedAt: number }[];
}

export interface HealthGateway {
  /** Requests access first. Resolves to an empty list when access is denied, as iOS hides a denial. */
  listRunningWorkouts(sinceEpochMs: number): Promise<Workout[]>;
  /** Resolves to an empty list for a workout without a route. */
  readRoute(sourceId: string): Promise<Fix[] | 'permissionDenied'>;
  openSettings(): Promise<void>;
}
