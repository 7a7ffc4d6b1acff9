import {
  createRoute,
  getMovingMs,
  getRunTotals,
  getTrackedDistanceM,
  isImportWithoutRoute,
  judgeEndedRun,
  TRACK_RETENTION_MS,
  type TrackingState,
} from '@chipless/core';
import type { PoolClient } from 'pg';

import { saveAttempt } from './attempts';
import { selectSampledPoints } from './queries/points';
import { lockRegistration, selectEligibility } from './queries/races';
import { detachResult, replacePassages } from './queries/results';
import { deleteTrack, updateRun } from './queries/runs';
import { closeSegments, getRecordedInterval } from './segments';
import type { TimedRace, TrackedRun } from './types';

/** About four hours of points. `createRoute` blocks the event loop, so a longer log is sampled. */
const MAX_ROUTE_SOURCE_POINT_COUNT = 15_000;

export async function saveOpenRun(
  client: PoolClient,
  { id, race, segments }: TrackedRun,
  state: TrackingState,
): Promise<void> {
  const { fromMs, toMs } = getRecordedInterval(segments, state.lastPointT);
  await updateRun(client, id, {
    raceId: race?.id ?? null,
    status: segments.at(-1)?.endedAt === null ? 'recording' : 'paused',
    segments,
    startedAt: new Date(fromMs),
    rawTrackExpiresAt: new Date((state.lastPointT ?? fromMs) + TRACK_RETENTION_MS),
    totals: getRunTotals(getTrackedDistanceM(state), getMovingMs(segments, toMs)),
    state,
    ending: null,
  });
}

/** Returns null when, since the start, the runner was withdrawn or another attempt has finished. */
async function confirmRace(client: PoolClient, run: TrackedRun): Promise<TimedRace | null> {
  if (!run.race) return null;
  await lockRegistration(client, run.userId, run.race.id);
  return (await selectEligibility(client, run, run.race.id)) === 'eligible' ? run.race : null;
}

/** Judges and stores the run as ended. It is called again when late points or a submit change it. */
export async function saveEndedRun(
  client: PoolClient,
  run: TrackedRun,
  state: TrackingState,
): Promise<void> {
  const route = createRoute(
    await selectSampledPoints(client, run.id, MAX_ROUTE_SOURCE_POINT_COUNT),
  );
  const race = isImportWithoutRoute(run.source, state) ? null : await confirmRace(client, run);

  const segments = closeSegments(run.segments, state.lastPointT);
  const { fromMs, toMs } = getRecordedInterval(segments, state.lastPointT);
  const { status, outcome, finalState } = judgeEndedRun(state, { ...run, segments, race });
  await updateRun(client, run.id, {
    raceId: race?.id ?? null,
    status,
    segments,
    startedAt: new Date(fromMs),
    rawTrackExpiresAt: new Date(toMs + TRACK_RETENTION_MS),
    totals: outcome,
    state,
    ending: { endedAt: new Date(toMs), outcome, route },
  });

  if (race) {
    await saveAttempt(client, { ...run, race, segments, hasEnded: true }, finalState);
  } else if (run.race) {
    await replacePassages(client, run.id, run.race.id, []);
    await detachResult(client, run.id);
  }
  if (run.isDeletionRequested) await deleteTrack(client, run.id);
}
