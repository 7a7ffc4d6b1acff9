import {
  createRoute,
  isImportWithoutRoute,
  judgeEndedRun,
  type Run,
  TRACK_RETENTION_MS,
} from '@chipless/core';

import type { QueuedRun, UploadQueueState } from './types';
import { readUploadProgress } from './uploadProgress';
import { readPoints } from '../runStorage/pointLog';
import type { RunRepository } from '../runStorage/runRepository';
import { readTrack } from '../tracking/track';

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

/** Computes a finished run as the server will. Resolves to null when `runId` is not queued. */
export async function computeQueuedRun(
  repository: RunRepository,
  runId: string,
): Promise<Run | null> {
  const record = await repository.readRecord(runId);
  if (record?.status !== 'finished') return null;

  const storage = repository.getRunStorage(runId);
  const { tracking } = await readTrack(storage, record);
  const route = createRoute((await readPoints(storage)).points);
  const { source, startedAt, segments, distanceM: importedDistanceM = null } = record;
  const race = isImportWithoutRoute(source, tracking) ? null : record.race;
  const { status, outcome } = judgeEndedRun(tracking, {
    source,
    segments,
    race,
    importedDistanceM,
  });
  const endedAt = segments.at(-1)?.endedAt ?? startedAt;
  return {
    ...outcome,
    id: runId,
    raceId: race?.id ?? null,
    raceName: race?.name ?? null,
    raceSlug: race?.publicSlug ?? null,
    source,
    status,
    startedAt: new Date(startedAt).toISOString(),
    endedAt: new Date(endedAt).toISOString(),
    rawTrackExpiresAt: new Date(endedAt + TRACK_RETENTION_MS).toISOString(),
    route,
    eligibleRaces: [],
  };
}
