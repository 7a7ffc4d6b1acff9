import type { PoolClient } from 'pg';

import { getOnlyRow } from '../db/getOnlyRow';
import type { Queryable } from '../db/pool';
import type { RunKey } from '../runs/types';

/** An arbitrary number that no other advisory lock on the database uses. */
const PURGE_LOCK_KEY = 7_304_118;

/** Returns false at once when another transaction holds the lock. */
export async function acquirePurgeLock(client: PoolClient): Promise<boolean> {
  const result = await client.query<{ isAcquired: boolean }>(
    'SELECT pg_try_advisory_xact_lock($1) AS "isAcquired"',
    [PURGE_LOCK_KEY],
  );
  return getOnlyRow(result).isAcquired;
}

/** Skips a run that is being written. The next purge finds it if it is still due. */
export async function lockExpiredRuns(
  client: PoolClient,
  nowMs: number,
  maxRowCount: number,
): Promise<RunKey[]> {
  const { rows } = await client.query<RunKey>(
    `SELECT runs.id, runs.user_id AS "userId"
     FROM tracks JOIN runs ON runs.id = tracks.run_id
     WHERE tracks.purge_at <= $1
     ORDER BY tracks.purge_at
     LIMIT $2
     FOR NO KEY UPDATE OF runs, tracks SKIP LOCKED`,
    [new Date(nowMs), maxRowCount],
  );
  return rows;
}

export async function selectTrackedRunKeys(db: Queryable, userId: string): Promise<RunKey[]> {
  const { rows } = await db.query<RunKey>(
    `SELECT runs.id, runs.user_id AS "userId"
     FROM runs JOIN tracks ON tracks.run_id = runs.id
     WHERE runs.user_id = $1`,
    [userId],
  );
  return rows;
}

/** The track is purged when its run ends, or at `deadlineMs` if that is sooner. */
export async function requestTrackDeletion(
  client: PoolClient,
  runId: string,
  deadlineMs: number,
): Promise<void> {
  await client.query(
    `UPDATE tracks SET is_deletion_requested = true, purge_at = least(purge_at, $2)
     WHERE run_id = $1`,
    [runId, new Date(deadlineMs)],
  );
}
