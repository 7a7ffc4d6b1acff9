import {
  getDistanceM,
  getLastAcceptedPoint,
  getMovingMs,
  MS_PER_SECOND,
  type RaceProgress,
  type TimingPlan,
  type TrackingState,
} from '@chipless/core';

import type { OpenRun } from '../tracking/types';

const MAX_GOOD_FIX_AGE_MS = 10 * MS_PER_SECOND;
const MAX_WEAK_FIX_AGE_MS = 30 * MS_PER_SECOND;

/** `unused` applies outside a segment, where fixes are discarded and their quality is unknown. */
export type GpsState = 'waiting' | 'good' | 'weak' | 'lost' | 'unused';

export function getGpsState(run: OpenRun, deviceNowMs: number): GpsState {
  if (run.status !== 'recording') return 'unused';
  if (run.isInterrupted) return 'lost';
  const point = getLastAcceptedPoint(run.tracking);
  if (point?.segment !== run.segments.length - 1) return 'waiting';
  const ageMs = deviceNowMs + run.clockOffsetMs - point.t;
  if (ageMs < MAX_GOOD_FIX_AGE_MS) return 'good';
  return ageMs < MAX_WEAK_FIX_AGE_MS ? 'weak' : 'lost';
}

/** Returns the time of the last Start, Pause or Resume. */
export function getLastTransitionMs({ segments }: OpenRun): number {
  const segment = segments.at(-1);
  return segment?.endedAt ?? segment?.startedAt ?? 0;
}

/** An interrupted run shows its time at the last point, until the runner decides what the gap is. */
export function getShownMovingSeconds(run: OpenRun, deviceNowMs: number): number {
  const untilMs = run.isInterrupted ? run.lastActivityT : deviceNowMs + run.clockOffsetMs;
  return Math.floor(getMovingMs(run.segments, untilMs) / MS_PER_SECOND);
}

/**
 * Returns the rest of the leg along the course, which on laps exceeds the straight line. A detour makes
 * that estimate too small, so the straight line is its lower bound.
 */
export function getDistanceToNextCheckpointM(
  tracking: TrackingState,
  { checkpoints }: TimingPlan,
  { nextOrder, legCoveredM }: RaceProgress,
): number {
  const next = checkpoints.find(({ order }) => order === nextOrder);
  if (!next) return 0;
  const legM = next.distanceFromStartM - (checkpoints[next.order - 1]?.distanceFromStartM ?? 0);
  const point = getLastAcceptedPoint(tracking);
  return Math.max(legM - legCoveredM, point ? getDistanceM(point, next) : 0);
}

/** Returns null before the finish, and after one that cannot make a result. */
export function getValidFinishMs(progress: RaceProgress): number | null {
  const isValid = progress.skippedOrders.length === 0 && !progress.hasMovedWhilePaused;
  return isValid ? progress.finishElapsedMs : null;
}
