import {
  createTimingPlan,
  createTrackingState,
  finishTracking,
  getMovingMs,
  getRaceProgress,
  getTrackedDistanceM,
  getVerdict,
  reduceTrackPoints,
  selectTrackPoints,
} from '@chipless/core';
import { z } from 'zod';

const checkpointSchema = z.object({
  order: z.int(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
  distanceFromStartM: z.number(),
});

export const traceSchema = z.object({
  course: z
    .object({
      line: z.array(z.tuple([z.number(), z.number()])).min(2),
      checkpoints: z.array(checkpointSchema).min(2),
    })
    .nullable(),
  segments: z.array(z.object({ startedAt: z.number(), endedAt: z.number() })),
  /** Each fix is [t, lat, lng, accuracyM]. */
  fixes: z.array(z.tuple([z.number(), z.number(), z.number(), z.number().nullable()])),
});

interface ReplayResult {
  distanceM: number;
  movingMs: number;
  isValid?: boolean;
  missingCheckpointOrders?: number[];
  finishElapsedMs?: number | null;
}

/** Feeds the fixes one at a time, as the location task does. Assumes a start inside the window. */
export function replayTrace({
  course,
  segments,
  fixes,
}: z.infer<typeof traceSchema>): ReplayResult {
  const plan = course && createTimingPlan(course);
  let state = createTrackingState();
  for (const [t, lat, lng, accuracyM] of fixes) {
    const points = selectTrackPoints([{ t, lat, lng, accuracyM }], segments, state.lastPointT);
    state = reduceTrackPoints(state, points, { segments, plan });
  }
  state = finishTracking(state, { segments, plan });

  const totals = {
    distanceM: getTrackedDistanceM(state),
    movingMs: getMovingMs(segments, Infinity),
  };
  if (!plan) return totals;
  const progress = getRaceProgress(state, plan);
  const { isValid, missingCheckpointOrders } = getVerdict(progress, plan, {
    hasStartedInWindow: true,
    hasFinishedAfterClosing: false,
  });
  return { ...totals, isValid, missingCheckpointOrders, finishElapsedMs: progress.finishElapsedMs };
}
