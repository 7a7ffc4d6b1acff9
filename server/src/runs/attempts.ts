import {
  getMovingMs,
  getPausedSeconds,
  getRaceProgress,
  getRunOutcome,
  type RunOutcome,
  type Segment,
  type TrackingState,
} from '@chipless/core';
import type { PoolClient } from 'pg';

import { type AttemptResult, replacePassages, upsertResult } from './queries/results';
import type { RunKey, TimedRace } from './types';

/** A run that counts for a race. */
interface Attempt extends RunKey {
  race: TimedRace;
  segments: Segment[];
  hasEnded: boolean;
}

function getAttemptResult(
  { race, segments, hasEnded }: Attempt,
  state: TrackingState,
  { result, rejectionReasons }: RunOutcome,
): AttemptResult {
  // Later points can supply a missing checkpoint. Every other reason for rejection is permanent.
  if (rejectionReasons.some((reason) => reason !== 'missing_checkpoints')) {
    return { status: 'dnf', rankedElapsedMs: [], pausedSeconds: 0 };
  }
  const { rankedElapsedMs } = getRaceProgress(state, race.plan);
  const pausedSeconds = getPausedSeconds(segments, rankedElapsedMs.at(-1) ?? 0);
  const incompleteStatus = hasEnded ? 'dnf' : 'started';
  return { status: result ? 'finished' : incompleteStatus, rankedElapsedMs, pausedSeconds };
}

/** Stores the attempt's passages and its entry in the ranking. */
export async function saveAttempt(
  client: PoolClient,
  attempt: Attempt,
  state: TrackingState,
): Promise<void> {
  const { id, race, segments } = attempt;
  const movingMs = getMovingMs(segments, state.lastPointT ?? 0);
  const outcome = getRunOutcome(state, { segments, movingMs, race });
  await replacePassages(client, id, race.id, outcome.passages);
  await upsertResult(client, attempt, race.id, getAttemptResult(attempt, state, outcome));
}
