import {
  getMovingMs,
  getPausedSeconds,
  getRaceProgress,
  getRunOutcome,
  isAfterClosing,
  type RejectionReason,
  type RunOutcome,
  type Segment,
  type TrackingState,
} from '@chipless/core';
import type { PoolClient } from 'pg';

import { type AttemptResult, replacePassages, upsertResult } from './queries/results';
import type { RunKey, TimedRace } from './types';

/** With any other reason, the ranking keeps the passages up to the miss or the closing. */
const PASSAGE_VOIDING_REASONS: RejectionReason[] = ['outside_start_window', 'moved_while_paused'];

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
  if (rejectionReasons.some((reason) => PASSAGE_VOIDING_REASONS.includes(reason))) {
    return { status: 'dnf', rankedElapsedMs: [], pausedSeconds: 0 };
  }
  const rankedElapsedMs = getRaceProgress(state, race.plan).rankedElapsedMs.filter(
    (elapsedMs) => !isAfterClosing(race, segments, elapsedMs),
  );
  const pausedSeconds = getPausedSeconds(segments, rankedElapsedMs.at(-1) ?? 0);
  const incompleteStatus = hasEnded ? 'dnf' : 'started';
  return { status: result ? 'finished' : incompleteStatus, rankedElapsedMs, pausedSeconds };
}

/** Stores the attempt's passages and, unless it began after the closing, its entry in the ranking. */
export async function saveAttempt(
  client: PoolClient,
  attempt: Attempt,
  state: TrackingState,
): Promise<void> {
  const { id, race, segments } = attempt;
  const movingMs = getMovingMs(segments, state.lastPointT ?? 0);
  const outcome = getRunOutcome(state, { segments, movingMs, race });
  await replacePassages(client, id, race.id, outcome.passages);
  if (isAfterClosing(race, segments, 0)) return;
  await upsertResult(client, attempt, race.id, getAttemptResult(attempt, state, outcome));
}
