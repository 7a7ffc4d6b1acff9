import type {
  LinePosition,
  RunOutcome,
  RunSource,
  RunStatus,
  RunTotals,
  Segment,
  TrackingState,
} from '@chipless/core';
import type { PoolClient } from 'pg';

import type { RunKey, TrackedRun } from '../types';
import { SELECT_TIMED_RACES } from './races';

/** Makes an account deletion wait. Returns false when the account is already deleted. */
export async function lockUserShared(client: PoolClient, userId: string): Promise<boolean> {
  const result = await client.query('SELECT 1 FROM users WHERE id = $1 FOR SHARE', [userId]);
  return result.rowCount === 1;
}

interface NewRun extends RunKey {
  raceId: string | null;
  source: RunSource;
  sourceId: string | null;
  importedDistanceM: number | null;
  startedAt: Date;
  localDate: string;
  rawTrackExpiresAt: Date;
  trackCreatedAt: Date;
}

/** Inserts the run with an empty track. Returns false when its `id` or `sourceId` is in use. */
export async function insertRun(client: PoolClient, run: NewRun): Promise<boolean> {
  const { rowCount } = await client.query(
    `WITH inserted AS (
       INSERT INTO runs (id, user_id, race_id, source, source_id, imported_distance_m, status,
         started_at, local_date, raw_track_expires_at)
       VALUES ($1, $2, $3, $4, $5, $6, 'recording', $7, $8, $9)
       ON CONFLICT DO NOTHING
       RETURNING id
     )
     INSERT INTO tracks (run_id, purge_at, created_at) SELECT id, $9, $10 FROM inserted`,
    [
      run.id,
      run.userId,
      run.raceId,
      run.source,
      run.sourceId,
      run.importedDistanceM,
      run.startedAt,
      run.localDate,
      run.rawTrackExpiresAt,
      run.trackCreatedAt,
    ],
  );
  return rowCount === 1;
}

export async function hasOtherRunWithSourceId(
  client: PoolClient,
  { id, userId }: RunKey,
  sourceId: string,
): Promise<boolean> {
  const { rowCount } = await client.query(
    'SELECT 1 FROM runs WHERE id <> $1 AND user_id = $2 AND source_id = $3',
    [id, userId, sourceId],
  );
  return rowCount === 1;
}

interface LockedRun {
  raceId: string | null;
  status: RunStatus;
  hasEnded: boolean;
}

/** Locks the run, whether or not it has a track. */
export async function lockOptionalRun(
  client: PoolClient,
  { id, userId }: RunKey,
): Promise<LockedRun | null> {
  const { rows } = await client.query<LockedRun>(
    `SELECT race_id AS "raceId", status, ended_at IS NOT NULL AS "hasEnded"
     FROM runs WHERE id = $1 AND user_id = $2 FOR NO KEY UPDATE`,
    [id, userId],
  );
  return rows[0] ?? null;
}

/**
 * Returns null when the run does not exist or its track is purged. The track is locked too,
 * because after waiting for a lock PostgreSQL reads again only the rows that it locks.
 *
 * Each statement of a point batch has a `name`, so that a connection plans it only once.
 */
export async function lockOptionalTrackedRun(
  client: PoolClient,
  { id, userId }: RunKey,
): Promise<TrackedRun | null> {
  const { rows } = await client.query<TrackedRun>({
    name: 'lockOptionalTrackedRun',
    text: `SELECT runs.id, runs.user_id AS "userId", runs.source, runs.segments,
       runs.ended_at IS NOT NULL AS "hasEnded", runs.imported_distance_m AS "importedDistanceM",
       (${SELECT_TIMED_RACES} AND races.id = runs.race_id) AS race,
       tracks.tracking_state AS "cachedState", tracks.created_at AS "trackCreatedAt",
       tracks.is_deletion_requested AS "isDeletionRequested"
     FROM runs JOIN tracks ON tracks.run_id = runs.id
     WHERE runs.id = $1 AND runs.user_id = $2
     FOR NO KEY UPDATE OF runs, tracks`,
    values: [id, userId],
  });
  return rows[0] ?? null;
}

interface RunUpdate {
  raceId: string | null;
  status: RunStatus;
  segments: Segment[];
  startedAt: Date;
  rawTrackExpiresAt: Date;
  totals: RunTotals;
  state: TrackingState;
  /** Null while the run is open. */
  ending: { endedAt: Date; outcome: RunOutcome; route: LinePosition[][] } | null;
}

export async function updateRun(
  client: PoolClient,
  runId: string,
  { totals, ending, ...run }: RunUpdate,
): Promise<void> {
  await client.query({
    name: 'updateRun',
    text: `WITH updated_track AS (
       UPDATE tracks
       SET tracking_state = $2, route = $3,
         purge_at = CASE WHEN is_deletion_requested THEN purge_at ELSE $4 END
       WHERE run_id = $1
     )
     UPDATE runs
     SET raw_track_expires_at = $4, race_id = $5, status = $6, segments = $7, started_at = $8,
       moving_seconds = $9, distance_m = $10, avg_pace_sec_per_km = $11, ended_at = $12,
       splits = $13, race_result = $14, rejection_reasons = $15, missing_checkpoint_orders = $16,
       gps_gap_seconds = $17
     WHERE id = $1`,
    values: [
      runId,
      run.state,
      ending && JSON.stringify(ending.route),
      run.rawTrackExpiresAt,
      run.raceId,
      run.status,
      JSON.stringify(run.segments),
      run.startedAt,
      totals.movingSeconds,
      totals.distanceM,
      totals.avgPaceSecPerKm,
      ending?.endedAt,
      JSON.stringify(ending?.outcome.splits ?? []),
      ending?.outcome.result,
      ending?.outcome.rejectionReasons ?? [],
      ending?.outcome.missingCheckpointOrders ?? [],
      ending?.outcome.gpsGapSeconds ?? 0,
    ],
  });
}

export async function deleteRunRow(client: PoolClient, runId: string): Promise<void> {
  await client.query('DELETE FROM runs WHERE id = $1', [runId]);
}

/** Removes every coordinate of the run. */
export async function deleteTrack(client: PoolClient, runId: string): Promise<void> {
  await client.query('DELETE FROM tracks WHERE run_id = $1', [runId]);
}
