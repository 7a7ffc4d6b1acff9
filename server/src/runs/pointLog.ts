import {
  createTrackingState,
  type Fix,
  isCurrentTrackingState,
  isNewFix,
  reduceTrackPoints,
  type Segment,
  selectTrackPoints,
  type TrackingContext,
  type TrackingState,
  type TrackPoint,
} from '@chipless/core';
import type { PoolClient } from 'pg';

import {
  deletePointsAfter,
  insertPoints,
  readPointChunks,
  selectNeighborTimes,
} from './queries/points';
import { assertDurationWithinLimit } from './segments';
import type { TrackedRun } from './types';

interface PointLogUpdate {
  state: TrackingState;
  hasNewPoints: boolean;
  /** After a replay, any earlier passage can have changed. */
  wasReplayed: boolean;
}

/** Reduces the run's whole log from its first point. */
export async function replayPointLog(
  client: PoolClient,
  runId: string,
  context: TrackingContext,
): Promise<TrackingState> {
  let state = createTrackingState();
  for await (const points of readPointChunks(client, runId)) {
    state = reduceTrackPoints(state, points, context);
  }
  return state;
}

export async function loadTrackingState(
  client: PoolClient,
  { id, cachedState, segments, race }: TrackedRun,
): Promise<TrackingState> {
  if (segments.length === 0) return createTrackingState();
  if (cachedState && isCurrentTrackingState(cachedState)) return cachedState;
  return replayPointLog(client, id, { segments, plan: race?.plan ?? null });
}

/** Returns the points that fit between the stored ones, so a repeated point is left out. */
async function findMissingPoints(
  client: PoolClient,
  runId: string,
  points: TrackPoint[],
): Promise<TrackPoint[]> {
  return (await selectNeighborTimes(client, runId, points))
    .filter(({ point, previousT }) => isNewFix(point, previousT))
    .filter(({ point, nextT }) => nextT === null || isNewFix({ ...point, t: nextT }, point.t))
    .map(({ point }) => point);
}

/**
 * Stores the `fixes` that the log lacks. `segments` replaces the run's list, and `state` covers its
 * log so far. The cost is independent of the log's length unless its earlier part changes.
 */
export async function extendPointLog(
  client: PoolClient,
  run: TrackedRun,
  { state, segments, fixes }: { state: TrackingState; segments: Segment[]; fixes: Fix[] },
): Promise<PointLogUpdate> {
  const { lastPointT } = state;
  const newPoints = selectTrackPoints(fixes, segments, lastPointT);
  assertDurationWithinLimit(segments, newPoints.at(-1)?.t ?? lastPointT);

  // When the fix clock is ahead of the phone's, a segment can close before its last stored points.
  // They are selected again, into the next segment or not at all.
  const closedAt = segments[run.segments.length - 1]?.endedAt ?? Infinity;
  const removedPoints =
    closedAt < (lastPointT ?? 0) ? await deletePointsAfter(client, run.id, closedAt) : [];
  const lateFixes = [...removedPoints, ...fixes.filter(({ t }) => t < (lastPointT ?? 0))];
  const latePoints = selectTrackPoints(lateFixes, segments, null);
  const missingPoints = await findMissingPoints(client, run.id, latePoints);
  await insertPoints(client, run.id, [...missingPoints, ...newPoints]);

  const needsReplay = removedPoints.length > 0 || missingPoints.length > 0;
  const context = { segments, plan: run.race?.plan ?? null };
  return {
    state: needsReplay
      ? await replayPointLog(client, run.id, context)
      : reduceTrackPoints(state, newPoints, context),
    hasNewPoints: missingPoints.length > 0 || newPoints.length > 0,
    wasReplayed: needsReplay,
  };
}
