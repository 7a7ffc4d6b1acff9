import { MAX_RUN_DURATION_MS } from '@chipless/core';
import type { PoolClient } from 'pg';

import {
  acquirePurgeLock,
  lockExpiredRuns,
  requestTrackDeletion,
  selectTrackedRunKeys,
} from './queries';
import type { AppContext } from '../context';
import { runTransaction } from '../db/runTransaction';
import { deleteLockedRun } from '../runs/deleteRun';
import { loadTrackingState } from '../runs/pointLog';
import { deleteTrack, lockOptionalTrackedRun } from '../runs/queries/runs';
import { saveEndedRun } from '../runs/saveRun';
import type { TrackedRun } from '../runs/types';

/** Bounds the rows that one transaction deletes, and so the time that it holds its locks. */
export const PURGE_BATCH_RUN_COUNT = 10;

/**
 * A run cannot continue without its track. One that was never finished therefore ends at its last
 * point, and one that has no point is deleted.
 */
async function purgeTrack(client: PoolClient, run: TrackedRun): Promise<void> {
  if (!run.hasEnded) {
    const state = await loadTrackingState(client, run);
    if (state.lastPointT === null) return deleteLockedRun(client, run.id);
    await saveEndedRun(client, run, state);
  }
  await deleteTrack(client, run.id);
}

/** Returns the number of tracks purged, which is 0 while another process is purging. */
async function purgeBatch(client: PoolClient, nowMs: number): Promise<number> {
  if (!(await acquirePurgeLock(client))) return 0;
  const keys = await lockExpiredRuns(client, nowMs, PURGE_BATCH_RUN_COUNT);
  for (const key of keys) {
    const run = await lockOptionalTrackedRun(client, key);
    if (run) await purgeTrack(client, run);
  }
  return keys.length;
}

/** Purges batch after batch until none is due or `signal` aborts. Returns the number of tracks. */
export async function purgeExpiredTracks(
  { pool, clock }: AppContext,
  signal?: AbortSignal,
): Promise<number> {
  let totalCount = 0;
  let batchCount: number;
  do {
    batchCount = await runTransaction(pool, (client) => purgeBatch(client, clock.getNowMs()));
    totalCount += batchCount;
  } while (batchCount === PURGE_BATCH_RUN_COUNT && !signal?.aborted);
  return totalCount;
}

/** The track of a run that can still be recording is needed to judge it, so it is purged later. */
export async function purgeUserTracks({ pool, clock }: AppContext, userId: string): Promise<void> {
  for (const key of await selectTrackedRunKeys(pool, userId)) {
    await runTransaction(pool, async (client) => {
      const run = await lockOptionalTrackedRun(client, key);
      if (!run) return;
      const latestEndMs = run.trackCreatedAt.getTime() + MAX_RUN_DURATION_MS;
      if (run.hasEnded || clock.getNowMs() >= latestEndMs) await purgeTrack(client, run);
      else await requestTrackDeletion(client, run.id, latestEndMs);
    });
  }
}
