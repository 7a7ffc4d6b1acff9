import {
  type CreateRunRequest,
  createTrackingState,
  getLocalDate,
  TRACK_RETENTION_MS,
} from '@chipless/core';
import type { PoolClient } from 'pg';

import { saveAttempt } from './attempts';
import { lockRaceShared, selectEligibility, selectOptionalTimedRace } from './queries/races';
import { hasOtherRunWithSourceId, insertRun, lockUserShared } from './queries/runs';
import type { RunKey, TimedRace } from './types';
import type { AppContext } from '../context';
import { runTransaction } from '../db/runTransaction';
import { createUnauthorizedError, HttpError } from '../http/HttpError';

async function findEligibleRace(
  client: PoolClient,
  key: RunKey,
  raceId: string | null,
): Promise<TimedRace | null> {
  if (raceId === null) return null;
  await lockRaceShared(client, raceId);
  const isEligible = (await selectEligibility(client, key, raceId)) === 'eligible';
  return isEligible ? selectOptionalTimedRace(client, key, raceId) : null;
}

/**
 * Does nothing when the id is in use. The run may have been recorded long ago, so neither its times
 * nor the user's present consent are checked, and one that cannot count for its race is a free run.
 */
export async function createRun(
  { pool, clock }: AppContext,
  userId: string,
  request: CreateRunRequest,
): Promise<void> {
  const key = { id: request.id, userId };
  const startedAtMs = Date.parse(request.startedAt);
  const isImport = request.source === 'health_import';
  const { sourceId = null, distanceM = null } = isImport ? request : {};

  await runTransaction(pool, async (client) => {
    if (!(await lockUserShared(client, userId))) throw createUnauthorizedError();
    const race = await findEligibleRace(client, key, request.raceId);
    const isInserted = await insertRun(client, {
      ...key,
      raceId: race?.id ?? null,
      source: request.source,
      sourceId,
      importedDistanceM: distanceM,
      startedAt: new Date(startedAtMs),
      localDate: getLocalDate(startedAtMs, request.timeZone),
      rawTrackExpiresAt: new Date(startedAtMs + TRACK_RETENTION_MS),
      trackCreatedAt: new Date(clock.getNowMs()),
    });
    if (!isInserted && sourceId && (await hasOtherRunWithSourceId(client, key, sourceId))) {
      throw new HttpError(409, 'duplicate_workout', 'This workout is already imported');
    }
    // An import may have no route, so it enters the ranking only with its first passage.
    if (isInserted && race && !isImport) {
      const segments = [{ startedAt: startedAtMs, endedAt: null }];
      await saveAttempt(client, { ...key, race, segments, hasEnded: false }, createTrackingState());
    }
  });
}
