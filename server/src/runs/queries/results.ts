import type { ResultStatus, Run } from '@chipless/core';
import type { PoolClient } from 'pg';

import type { RunKey } from '../types';

export interface AttemptResult {
  status: ResultStatus;
  rankedElapsedMs: number[];
  pausedSeconds: number;
}

/**
 * A run can always update its own result. It replaces that of another run only if that one is not
 * finished, and this one is either finished or the later attempt.
 */
export async function upsertResult(
  client: PoolClient,
  { id, userId }: RunKey,
  raceId: string,
  { status, rankedElapsedMs, pausedSeconds }: AttemptResult,
): Promise<void> {
  await client.query(
    `INSERT INTO results (registration_id, run_id, status, ranked_elapsed_ms, paused_seconds)
     SELECT id, $1, $4, $5, $6 FROM registrations WHERE user_id = $2 AND race_id = $3
     FOR NO KEY UPDATE
     ON CONFLICT (registration_id) DO UPDATE
     SET run_id = excluded.run_id, status = excluded.status,
       ranked_elapsed_ms = excluded.ranked_elapsed_ms, paused_seconds = excluded.paused_seconds
     WHERE results.run_id = $1 OR (
       results.status <> 'finished' AND (excluded.status = 'finished' OR NOT EXISTS (
         SELECT 1 FROM runs AS other, runs AS own
         WHERE other.id = results.run_id AND own.id = $1 AND other.started_at > own.started_at
       ))
     )`,
    [id, userId, raceId, status, rankedElapsedMs, pausedSeconds],
  );
}

/** Unlinks a run from its result. A finished result stands, and any other becomes DNF. */
export async function detachResult(client: PoolClient, runId: string): Promise<void> {
  await client.query(
    `UPDATE results
     SET run_id = NULL, status = CASE status WHEN 'finished' THEN status ELSE 'dnf' END
     WHERE run_id = $1`,
    [runId],
  );
}

/** Makes `passages` the run's only ones, and rewrites no row that is unchanged. */
export async function replacePassages(
  client: PoolClient,
  runId: string,
  raceId: string,
  passages: Run['passages'],
): Promise<void> {
  await client.query(
    `WITH passages AS (
       SELECT checkpoints.id AS checkpoint_id, "passedAt", "elapsedSeconds"
       FROM json_to_recordset($3)
         AS received ("order" integer, "passedAt" timestamptz, "elapsedSeconds" integer)
       JOIN checkpoints ON checkpoints.race_id = $2 AND checkpoint_order = received."order"
     ), deleted AS (
       DELETE FROM checkpoint_passages
       WHERE run_id = $1 AND checkpoint_id NOT IN (SELECT checkpoint_id FROM passages)
     )
     INSERT INTO checkpoint_passages AS stored (run_id, checkpoint_id, passed_at, elapsed_seconds)
     SELECT $1, checkpoint_id, "passedAt", "elapsedSeconds" FROM passages
     ON CONFLICT (run_id, checkpoint_id) DO UPDATE
     SET passed_at = excluded.passed_at, elapsed_seconds = excluded.elapsed_seconds
     WHERE stored.passed_at <> excluded.passed_at`,
    [runId, raceId, JSON.stringify(passages)],
  );
}
