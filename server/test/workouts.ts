import { randomUUID } from 'node:crypto';

import { MS_PER_MINUTE, type Run } from '@chipless/core';

import { getSuccessBody, type HttpClient } from './httpClient';

interface Workout {
  /** ISO 8601. */
  startedAt: string;
  distanceM: number;
  durationMinutes?: number;
  timeZone?: string;
}

/** Imports a workout without a route, which gives a run with exactly this distance and time. */
export async function importWorkout(
  runner: HttpClient,
  { durationMinutes = 30, ...fields }: Workout,
): Promise<Run> {
  const id = randomUUID();
  const startedAt = Date.parse(fields.startedAt);
  const segments = [{ startedAt, endedAt: startedAt + durationMinutes * MS_PER_MINUTE }];
  getSuccessBody(
    await runner.post('/runs', { ...fields, id, source: 'health_import', sourceId: id }),
  );
  return getSuccessBody(await runner.post(`/runs/${id}/finish`, { segments }));
}
