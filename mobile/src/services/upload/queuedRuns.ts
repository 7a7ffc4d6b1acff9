import {
  createRoute,
  isImportWithoutRoute,
  judgeEndedRun,
  type Run,
  TRACK_RETENTION_MS,
} from '@chipless/core';

import type { QueuedRun, UploadQueueState } from './types';
import { readUploadProgress } from './uploadProgress';
import type { KeyValueStorage } from '../device/storage';
import { readPoints } from '../runStorage/pointLog';
import type { RunRecord } from '../runStorage/runRecord';
import type { RunRepository } from '../runStorage/runRepository';
import { readTrack } from '../tracking/track';
import type { RunRace } from '../tracking/types';

type Verdict = ReturnType<typeof judgeEndedRun> & { race: RunRace | null };

async function judgeQueuedRun(storage: KeyValueStorage, record: RunRecord): Promise<Verdict> {
  const { tracking } = await readTrack(storage, record);
  const { source, segments, distanceM: importedDistanceM = null } = record;
  const race = isImportWithoutRoute(source, tracking) ? null : record.race;
  return { ...judgeEndedRun(tracking, { source, segments, race, importedDistanceM }), race };
}

async function readQueueEntry(storage: KeyValueStorage, record: RunRecord): Promise<QueuedRun> {
  const { id, startedAt, race, sourceId = null } = record;
  const { failureMessage } = await readUploadProgress(storage);
  const hasResult = race !== null && (await judgeQueuedRun(storage, record)).status === 'submitted';
  return { id, startedAt, sourceId, failureMessage, finishedRaceId: hasResult ? race.id : null };
}

export async function readQueueState(repository: RunRepository): Promise<UploadQueueState> {
  const { records, deletedRunIds } = await repository.listRuns();
  const runs = await Promise.all(
    records
      .filter(({ status }) => status === 'finished')
      .map((record) => readQueueEntry(repository.getRunStorage(record.id), record)),
  );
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
  const { status, outcome, race } = await judgeQueuedRun(storage, record);
  const route = createRoute((await readPoints(storage)).points);
  const { source, startedAt, segments } = record;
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
