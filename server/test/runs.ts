import { randomUUID } from 'node:crypto';

import {
  type CreateRunRequest,
  type LinePosition,
  MAX_BATCH_POINT_COUNT,
  MS_PER_SECOND,
  type Run,
  type Segment,
  selectTrackPoints,
  type TrackPoint,
} from '@chipless/core';
import { createFixesAlongLine } from '@chipless/core/test/fixes';
import type { Pool } from 'pg';

import { getSuccessBody, type HttpClient } from './httpClient';
import { INITIAL_NOW_MS } from './testServer';

export interface RunOptions extends Partial<Omit<CreateRunRequest, 'id' | 'startedAt'>> {
  line: LinePosition[];
  /** Epoch milliseconds. */
  startedAt: number;
  speedMps?: number;
}

/** A run that exists on the server, with one point a second that is not uploaded yet. */
export interface StartedRun {
  id: string;
  path: string;
  createRequest: Partial<CreateRunRequest>;
  points: TrackPoint[];
  /** Uploads in batches of the maximum size, by default every point and an open segment. */
  uploadPoints(points?: TrackPoint[], segments?: Segment[]): Promise<void>;
  /** By default, the run ends at its last point. */
  finishRun(segments?: Segment[]): Promise<Run>;
  getRun(): Promise<Run>;
}

export async function startRun(
  runner: HttpClient,
  { line, startedAt, speedMps, source = 'gps', ...fields }: RunOptions,
): Promise<StartedRun> {
  const id = randomUUID();
  const path = `/runs/${id}`;
  const createRequest = { ...fields, id, source, startedAt: new Date(startedAt).toISOString() };
  const openSegments = [{ startedAt, endedAt: null }];
  const fixes = createFixesAlongLine(line, { startedAt, speedMps });
  const allPoints = selectTrackPoints(fixes, openSegments, null);
  getSuccessBody(await runner.post('/runs', createRequest));

  return {
    id,
    path,
    createRequest,
    points: allPoints,
    async uploadPoints(points = allPoints, segments = openSegments) {
      for (let index = 0; index === 0 || index < points.length; index += MAX_BATCH_POINT_COUNT) {
        const batch = { segments, points: points.slice(index, index + MAX_BATCH_POINT_COUNT) };
        getSuccessBody(await runner.post(`${path}/points`, batch));
      }
    },
    finishRun: (segments = [{ startedAt, endedAt: allPoints.at(-1)!.t }]) =>
      runner.post(`${path}/finish`, { segments }).then(getSuccessBody),
    getRun: () => runner.get(path).then(getSuccessBody),
  };
}

/** Uploads a run along `line` as the phone does: create, points, finish. */
export async function uploadRun(
  runner: HttpClient,
  { isFinished = true, ...options }: RunOptions & { isFinished?: boolean },
): Promise<Run> {
  const run = await startRun(runner, options);
  await run.uploadPoints();
  return isFinished ? run.finishRun() : run.getRun();
}

/** The bounds are in seconds after `INITIAL_NOW_MS`. */
export function createSegments(...bounds: [from: number, to: number | null][]): Segment[] {
  return bounds.map(([from, to]) => ({
    startedAt: INITIAL_NOW_MS + from * MS_PER_SECOND,
    endedAt: to === null ? null : INITIAL_NOW_MS + to * MS_PER_SECOND,
  }));
}

export async function countPoints(pool: Pool, runId: string): Promise<number> {
  const { rows } = await pool.query('SELECT count(*) FROM track_points WHERE run_id = $1', [runId]);
  return rows[0].count;
}
