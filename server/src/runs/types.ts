import type { RaceTiming, RunSource, Segment, TrackingState } from '@chipless/core';

/** Queries match both fields, so another user's run is never found. */
export interface RunKey {
  id: string;
  userId: string;
}

export interface TimedRace extends RaceTiming {
  id: string;
}

/** A run whose track has not been purged. Only such a run can change. */
export interface TrackedRun extends RunKey {
  source: RunSource;
  hasEnded: boolean;
  /** Empty until the first upload. */
  segments: Segment[];
  importedDistanceM: number | null;
  race: TimedRace | null;
  /** Null when the state must be rebuilt from the point log. */
  cachedState: TrackingState | null;
  trackCreatedAt: Date;
  isDeletionRequested: boolean;
}
