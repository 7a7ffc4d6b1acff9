import type { TrackPoint } from '@chipless/core';
import type { PoolClient } from 'pg';

const POINT_COLUMNS = 't, lat, lng, accuracy_m AS "accuracyM", segment';

export async function insertPoints(
  client: PoolClient,
  runId: string,
  points: TrackPoint[],
): Promise<void> {
  if (points.length === 0) return;
  await client.query(
    `INSERT INTO track_points (run_id, t, lat, lng, accuracy_m, segment)
     SELECT $1, t, lat, lng, "accuracyM", segment
     FROM json_to_recordset($2)
       AS points (t bigint, lat float8, lng float8, "accuracyM" float8, segment integer)`,
    [runId, JSON.stringify(points)],
  );
}

interface PointWithNeighbors {
  point: TrackPoint;
  /** The time of the last stored point at or before `point`. */
  previousT: number | null;
  /** The time of the first stored point after `point`. */
  nextT: number | null;
}

export async function selectNeighborTimes(
  client: PoolClient,
  runId: string,
  points: TrackPoint[],
): Promise<PointWithNeighbors[]> {
  if (points.length === 0) return [];
  const { rows } = await client.query<PointWithNeighbors>(
    `SELECT point,
       (SELECT max(t) FROM track_points WHERE run_id = $1 AND t <= point_t) AS "previousT",
       (SELECT min(t) FROM track_points WHERE run_id = $1 AND t > point_t) AS "nextT"
     FROM json_array_elements($2) AS point, CAST(point ->> 't' AS bigint) AS point_t`,
    [runId, JSON.stringify(points)],
  );
  return rows;
}

export async function selectPoints(client: PoolClient, runId: string): Promise<TrackPoint[]> {
  const { rows } = await client.query<TrackPoint>(
    `SELECT ${POINT_COLUMNS} FROM track_points WHERE run_id = $1 ORDER BY t`,
    [runId],
  );
  return rows;
}

/** Returns the deleted points. */
export async function deletePointsAfter(
  client: PoolClient,
  runId: string,
  epochMs: number,
): Promise<TrackPoint[]> {
  const { rows } = await client.query<TrackPoint>(
    `DELETE FROM track_points WHERE run_id = $1 AND t > $2 RETURNING ${POINT_COLUMNS}`,
    [runId, epochMs],
  );
  return rows;
}
