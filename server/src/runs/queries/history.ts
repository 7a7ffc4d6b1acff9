import type { Run, RunSummary } from '@chipless/core';

import type { Queryable } from '../../db/pool';
import type { RunKey } from '../types';

const SUMMARY_COLUMNS = `
  runs.id, runs.race_id AS "raceId", races.name AS "raceName", runs.source, runs.status,
  runs.started_at AS "startedAt", runs.ended_at AS "endedAt",
  runs.moving_seconds AS "movingSeconds", runs.distance_m AS "distanceM",
  runs.avg_pace_sec_per_km AS "avgPaceSecPerKm"`;

interface SummaryRow extends Omit<RunSummary, 'startedAt' | 'endedAt'> {
  startedAt: Date;
  endedAt: Date | null;
}

type StoredRun = Omit<Run, 'eligibleRaces'>;

interface RunRow extends SummaryRow, Omit<StoredRun, keyof RunSummary | 'rawTrackExpiresAt'> {
  rawTrackExpiresAt: Date;
}

function toRunSummary(row: SummaryRow): RunSummary {
  return {
    ...row,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
  };
}

export async function selectOptionalRun(
  db: Queryable,
  { id, userId }: RunKey,
): Promise<StoredRun | null> {
  const { rows } = await db.query<RunRow>(
    `SELECT ${SUMMARY_COLUMNS}, races.public_slug AS "raceSlug",
       runs.raw_track_expires_at AS "rawTrackExpiresAt", coalesce(tracks.route, '[]') AS route,
       runs.splits, runs.race_result AS result, runs.rejection_reasons AS "rejectionReasons",
       runs.missing_checkpoint_orders AS "missingCheckpointOrders",
       runs.gps_gap_seconds AS "gpsGapSeconds",
       (SELECT max(checkpoint_order) FROM checkpoints WHERE race_id = races.id) AS "finishOrder",
       ARRAY(
         SELECT json_build_object(
           'order', checkpoint_order, 'passedAt', passed_at, 'elapsedSeconds', elapsed_seconds
         )
         FROM checkpoint_passages JOIN checkpoints ON checkpoints.id = checkpoint_id
         WHERE run_id = runs.id
         ORDER BY checkpoint_order
       ) AS passages
     FROM runs
     LEFT JOIN races ON races.id = runs.race_id
     LEFT JOIN tracks ON tracks.run_id = runs.id
     WHERE runs.id = $1 AND runs.user_id = $2`,
    [id, userId],
  );
  const [row] = rows;
  if (!row) return null;
  return {
    ...row,
    ...toRunSummary(row),
    rawTrackExpiresAt: row.rawTrackExpiresAt.toISOString(),
    // Inside JSON, PostgreSQL formats a timestamp with the session's offset.
    passages: row.passages.map((passage) => ({
      ...passage,
      passedAt: new Date(passage.passedAt).toISOString(),
    })),
  };
}

/** Returns ended runs, newest first, that come after `afterKey` in that order. */
export async function selectRunSummaries(
  db: Queryable,
  userId: string,
  afterKey: [startedAt: string, id: string] | null,
  maxRowCount: number,
): Promise<RunSummary[]> {
  const { rows } = await db.query<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS}
     FROM runs LEFT JOIN races ON races.id = runs.race_id
     WHERE runs.user_id = $1 AND runs.ended_at IS NOT NULL
       AND ($2::timestamptz IS NULL OR (runs.started_at, runs.id) < ($2, $3))
     ORDER BY runs.started_at DESC, runs.id DESC
     LIMIT $4`,
    [userId, afterKey && new Date(afterKey[0]), afterKey?.[1], maxRowCount],
  );
  return rows.map(toRunSummary);
}

export async function selectSourceIds(
  db: Queryable,
  userId: string,
  startedFrom: Date,
): Promise<string[]> {
  const { rows } = await db.query<{ sourceId: string }>(
    `SELECT source_id AS "sourceId" FROM runs
     WHERE user_id = $1 AND started_at >= $2 AND source_id IS NOT NULL
     ORDER BY started_at DESC`,
    [userId, startedFrom],
  );
  return rows.map(({ sourceId }) => sourceId);
}
