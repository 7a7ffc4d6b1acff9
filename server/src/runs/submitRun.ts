import { getLastAcceptedPoint } from '@chipless/core';
import type { Pool, PoolClient } from 'pg';

import { replayPointLog } from './pointLog';
import {
  type Eligibility,
  lockRaceShared,
  lockRegistration,
  selectEligibility,
  selectOptionalTimedRace,
} from './queries/races';
import { detachResult } from './queries/results';
import { lockOptionalRun, lockOptionalTrackedRun } from './queries/runs';
import { saveEndedRun } from './saveRun';
import type { RunKey, TimedRace } from './types';
import { runTransaction } from '../db/runTransaction';
import { createNotFoundError, HttpError } from '../http/HttpError';

const INELIGIBILITY_MESSAGES: Record<Exclude<Eligibility, 'eligible'>, string> = {
  not_registered: 'You are not registered for this race',
  withdrawn: 'You were withdrawn from this race',
  result_exists: 'You already have a result in this race, and the first one stands',
};

async function requireEligibleRace(
  client: PoolClient,
  key: RunKey,
  raceId: string,
): Promise<TimedRace> {
  const race = await selectOptionalTimedRace(client, key, raceId);
  if (!race) throw createNotFoundError('Race');
  await lockRegistration(client, key.userId, raceId);
  const eligibility = await selectEligibility(client, key, raceId);
  if (eligibility !== 'eligible') {
    throw new HttpError(409, eligibility, INELIGIBILITY_MESSAGES[eligibility]);
  }
  return race;
}

/** Judges an ended run against the race. A run that another race rejected moves to this one. */
export async function submitRun(pool: Pool, key: RunKey, raceId: string): Promise<void> {
  await runTransaction(pool, async (client) => {
    await lockRaceShared(client, raceId);
    const current = await lockOptionalRun(client, key);
    if (!current) throw createNotFoundError('Run');
    if (!current.hasEnded) throw new HttpError(409, 'run_not_finished', 'Finish the run first');
    if (current.raceId === raceId) return;
    if (current.status === 'submitted') {
      throw new HttpError(409, 'already_submitted', 'This run already counts for another race');
    }

    const race = await requireEligibleRace(client, key, raceId);
    const run = await lockOptionalTrackedRun(client, key);
    if (!run) {
      const message = 'The track of this run was deleted, so it cannot be submitted to a race';
      throw new HttpError(422, 'track_deleted', message);
    }
    const state = await replayPointLog(client, run.id, { segments: run.segments, plan: race.plan });
    if (!getLastAcceptedPoint(state)) {
      const message = 'This run has no route, so it can count only toward challenges';
      throw new HttpError(422, 'route_required', message);
    }
    await detachResult(client, run.id);
    await saveEndedRun(client, { ...run, race }, state);
  });
}
