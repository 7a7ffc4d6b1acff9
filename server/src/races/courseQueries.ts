import {
  type Checkpoint,
  getRaceDistanceM,
  type MeasuredCourse,
  type TimingPlan,
} from '@chipless/core';
import type { PoolClient } from 'pg';

import { getOnlyRow } from '../db/getOnlyRow';
import type { Queryable } from '../db/pool';

export interface StoredCourse extends MeasuredCourse {
  checkpointSpacingM: number;
  /** The number of tracks in the GPX file. */
  trackCount: number;
}

export async function selectCheckpoints(db: Queryable, raceId: string): Promise<Checkpoint[]> {
  const { rows } = await db.query<Checkpoint>(
    `SELECT checkpoint_order AS "order", lat, lng, radius_m AS "radiusM",
       distance_from_start_m AS "distanceFromStartM"
     FROM checkpoints WHERE race_id = $1 ORDER BY checkpoint_order`,
    [raceId],
  );
  return rows;
}

export async function selectCourse(db: Queryable, raceId: string): Promise<StoredCourse> {
  const result = await db.query<Omit<StoredCourse, 'checkpoints'>>(
    `SELECT geo_json -> 'coordinates' AS line, length_m AS "lengthM",
       checkpoint_spacing_m AS "checkpointSpacingM", gpx_track_count AS "trackCount"
     FROM courses WHERE race_id = $1`,
    [raceId],
  );
  return { ...getOnlyRow(result), checkpoints: await selectCheckpoints(db, raceId) };
}

/** Also sets the race's distance, which depends on where Start and Finish are. */
export async function replaceCheckpoints(
  client: PoolClient,
  raceId: string,
  checkpoints: Checkpoint[],
): Promise<void> {
  await client.query('DELETE FROM checkpoints WHERE race_id = $1', [raceId]);
  await client.query(
    `INSERT INTO checkpoints (race_id, checkpoint_order, lat, lng, radius_m, distance_from_start_m)
     SELECT $1, * FROM json_to_recordset($2) AS checkpoint (
       "order" integer, lat float8, lng float8, "radiusM" integer, "distanceFromStartM" integer
     )`,
    [raceId, JSON.stringify(checkpoints)],
  );
  await client.query('UPDATE races SET distance_m = $2 WHERE id = $1', [
    raceId,
    getRaceDistanceM(checkpoints),
  ]);
}

export async function replaceCourse(
  client: PoolClient,
  raceId: string,
  course: StoredCourse,
): Promise<void> {
  const geoJson = { type: 'LineString', coordinates: course.line };
  await client.query(
    `INSERT INTO courses (race_id, geo_json, length_m, checkpoint_spacing_m, gpx_track_count)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (race_id) DO UPDATE
     SET geo_json = $2, length_m = $3, checkpoint_spacing_m = $4, gpx_track_count = $5`,
    [raceId, geoJson, course.lengthM, course.checkpointSpacingM, course.trackCount],
  );
  await replaceCheckpoints(client, raceId, course.checkpoints);
}

export async function updateTimingPlan(
  client: PoolClient,
  raceId: string,
  plan: TimingPlan,
): Promise<void> {
  await client.query('UPDATE courses SET timing_plan = $2 WHERE race_id = $1', [raceId, plan]);
}
