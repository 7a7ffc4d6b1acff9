import {
  getRaceProgress,
  hasNewPassage,
  type PointBatch,
  type Segment,
  type TrackingState,
} from '@chipless/core';
import type { Pool, PoolClient } from 'pg';

import { saveAttempt } from './attempts';
import { extendPointLog, loadTrackingState } from './pointLog';
import { lockOptionalRun, lockOptionalTrackedRun } from './queries/runs';
import { saveEndedRun, saveOpenRun } from './saveRun';
import { mergeSegments } from './segments';
import type { RunKey, TrackedRun } from './types';
import { runTransaction } from '../db/runTransaction';
import { createNotFoundError } from '../http/HttpError';

/** Calls `operation` with the run locked. A run whose track is purged is final, so it is skipped. */
async function updateTrackedRun(
  pool: Pool,
  key: RunKey,
  operation: (client: PoolClient, run: TrackedRun) => Promise<void>,
): Promise<void> {
  await runTransaction(pool, async (client) => {
    const run = await lockOptionalTrackedRun(client, key);
    if (run) await operation(client, run);
    else if (!(await lockOptionalRun(client, key))) throw createNotFoundError('Run');
  });
}

function getUpdatedSegments(run: TrackedRun, state: TrackingState, received: Segment[]): Segment[] {
  if (run.hasEnded) return run.segments;
  // The points that made a result must stay inside the run, or the result would be lost with them.
  const hasPassedFinish =
    run.race && getRaceProgress(state, run.race.plan).finishElapsedMs !== null;
  return mergeSegments(run.segments, received, hasPassedFinish ? state.lastPointT : null);
}

export async function storePointBatch(pool: Pool, key: RunKey, batch: PointBatch): Promise<void> {
  await updateTrackedRun(pool, key, async (client, run) => {
    const previousState = await loadTrackingState(client, run);
    const segments = getUpdatedSegments(run, previousState, batch.segments);
    const { state, hasNewPoints, wasReplayed } = await extendPointLog(client, run, {
      state: previousState,
      segments,
      fixes: batch.points,
    });
    if (run.hasEnded) {
      if (hasNewPoints) await saveEndedRun(client, run, state);
      return;
    }

    await saveOpenRun(client, { ...run, segments }, state);
    const canChangeRanking =
      wasReplayed ||
      hasNewPassage(previousState, state) ||
      state.pausedMovementM > previousState.pausedMovementM;
    if (run.race && canChangeRanking) {
      await saveAttempt(client, { ...run, race: run.race, segments }, state);
    }
  });
}

export async function finishRun(pool: Pool, key: RunKey, received: Segment[]): Promise<void> {
  await updateTrackedRun(pool, key, async (client, run) => {
    if (run.hasEnded) return;
    const state = await loadTrackingState(client, run);
    const segments = getUpdatedSegments(run, state, received);
    const update = await extendPointLog(client, run, { state, segments, fixes: [] });
    await saveEndedRun(client, { ...run, segments }, update.state);
  });
}
