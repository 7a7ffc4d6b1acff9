import {
  createRoute,
  finishTracking,
  getMovingMs,
  getRunOutcome,
  getRunTotals,
  type Run,
  type RunOutcome,
  type RunStatus,
  TRACK_RETENTION_MS,
  type TrackingState,
} from '@chipless/core';

import type { QueuedRun, UploadQueueState } from './types';
import { readUploadProgress } from './uploadProgress';
import { readPoints } from '../runStorage/pointLog';
import type { RunRecord } from '../runStorage/runRecord';
import type { RunRepository } from '../runStorage/runRepository';
import { getTrackingContext, readTrack } from '../tracking/track';

export async function readQueueState(repository: RunRepository): Promise<UploadQueueState> {
  const { records, deletedRunIds } = await repository.listRuns();
  const runs: QueuedRun[] = [];
  for (const { id, status, startedAt, sourceId = null } of records) {
    if (status !== 'finished') continue;
    const { failureMessage } = await readUploadProgress(repository.getRunStorage(id));
    runs.push({ id, startedAt, sourceId, failureMessage });
  }
  return { runs, deletedRunIds };
}

function computeOutcome(record: RunRecord, tracking: TrackingState): RunOutcome {
  const { segments, race, distanceM = 0 } = record;
  const movingMs = getMovingMs(segments, Infinity);
  const finalState = finishTracking(tracking, getTrackingContext(record));
  const outcome = getRunOutcome(finalState, { segments, movingMs, race });
  const hasPoints = tracking.lastPointT !== null;
  return hasPoints ? outcome : { ...outcome, ...getRunTotals(distanceM, movingMs) };
}

function getFinalStatus({ race }: RunRecord, { result }: RunOutcome): RunStatus {
  if (!race) return 'finished';
  return result ? 'submitted' : 'rejected';
}

/** Computes a finished run as the server will. Resolves to null when `runId` is not queued. */
export async function computeQueuedRun(
  repository: RunRepository,
  runId: string,
): Promise<Run | null> {
  const record = await repository.readRecord(runId);
  if (record?.status !== 'finished') return null;

  const storage = repository.getRunStorage(runId);
  const { tracking } = await readTrack(storage, record);
  const { points } = await readPoints(storage);
  const outcome = computeOutcome(record, tracking);
  const { race, source, startedAt, segments } = record;
  const endedAt = segments.at(-1)?.endedAt ?? startedAt;
  return {
    ...outcome,
    id: runId,
    raceId: race?.id ?? null,
    raceName: race?.name ?? null,
    raceSlug: race?.publicSlug ?? null,
    source,
    status: getFinalStatus(record, outcome),
    startedAt: new Date(startedAt).toISOString(),
    endedAt: new Date(endedAt).toISOString(),
    rawTrackExpiresAt: new Date(endedAt + TRACK_RETENTION_MS).toISOString(),
    route: createRoute(points),
    eligibleRaces: [],
  };
}
