import type { TrackPoint } from '@chipless/core';
import type { PoolClient } from 'pg';

const POINT_COLUMNS = 't, lat, lng, accuracy_m AS "accuracyM", segment';
const CHUNK_POINT_COUNT = 500;

export async function insertPoints(
  client: PoolClient,
  runId: string,
  points: TrackPoint[],
): Promise<void> {
  if (points.length === 0) return;
  await client.query({
    name: 'insertPoints',
    text: `INSERT INTO track_points (run_id, t, lat, lng, accuracy_m, segment)
     SELECT $1, t, lat, lng, "accuracyM", segment
     FROM json_to_recordset($2)
       AS points (t bigint, lat float8, lng float8, "accuracyM" float8, segment integer)`,
    values: [runId, JSON.stringify(points)],
  });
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

/** Yields the whole log in time order. Other requests proceed while each chunk is fetched. */
export async function* readPointChunks(
  client: PoolClient,
  runId: string,
): AsyncGenerator<TrackPoint[]> {
  await client.query(
    `DECLARE point_log CURSOR FOR
     SELECT ${POINT_COLUMNS} FROM track_points WHERE run_id = $1 ORDER BY t`,
    [runId],
  );
  let rows: TrackPoint[];
  do {
    ({ rows } = await client.query<TrackPoint>(`FETCH ${CHUNK_POINT_COUNT} FROM point_log`));
    yield rows;
  } while (rows.length === CHUNK_POINT_COUNT);
  await client.query('CLOSE point_log');
}

/** Returns the whole log if it is shorter than `maxRowCount`, or else every nth point and the last. */
export async function selectSampledPoints(
  client: PoolClient,
  runId: string,
  maxRowCount: number,
): Promise<TrackPoint[]> {
  const { rows } = await client.query<TrackPoint>(
    `SELECT ${POINT_COLUMNS}
     FROM (
       SELECT *, row_number() OVER (ORDER BY t) - 1 AS point_index, count(*) OVER () AS point_count
       FROM track_points WHERE run_id = $1
     ) AS points
     WHERE point_index % (point_count / $2 + 1) = 0 OR point_index = point_count - 1
     ORDER BY t`,
    [runId, maxRowCount],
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
