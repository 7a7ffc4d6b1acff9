import {
  type CreateRunRequest,
  MAX_BATCH_POINT_COUNT,
  type Run,
  type Segment,
} from '@chipless/core';

import { readUploadProgress, type UploadProgress, writeUploadProgress } from './uploadProgress';
import type { CreateSignal } from './uploadScheduler';
import type { ApiClient } from '../api/apiClient';
import { readPoints } from '../runStorage/pointLog';
import type { RunRecord } from '../runStorage/runRecord';
import type { RunRepository } from '../runStorage/runRepository';

/** `api` and `repository` belong to the same account. */
export interface UploadContext {
  api: ApiClient;
  repository: RunRepository;
  createSignal: CreateSignal;
}

function toCreateRequest(record: RunRecord): CreateRunRequest {
  const { id, race, source, startedAt, timeZone, sourceId, distanceM } = record;
  return {
    id,
    raceId: race?.id ?? null,
    source,
    startedAt: new Date(startedAt).toISOString(),
    timeZone,
    sourceId,
    distanceM,
  };
}

function countSegmentBounds(segments: Segment[]): number {
  return 2 * segments.length - (segments.at(-1)?.endedAt === null ? 1 : 0);
}

async function uploadPoints(
  { api, repository, createSignal }: UploadContext,
  runId: string,
  initialProgress: UploadProgress,
): Promise<void> {
  const storage = repository.getRunStorage(runId);
  let progress = initialProgress;
  let hasMorePoints = true;
  while (hasMorePoints) {
    const slice = await readPoints(storage, progress.nextPointIndex, MAX_BATCH_POINT_COUNT);
    // Read after the points, so that it has the segment of each one even if Resume came in between.
    const record = await repository.readRecord(runId);
    if (!record) return;

    const { segments } = record;
    const segmentBoundCount = countSegmentBounds(segments);
    if (slice.points.length === 0 && segmentBoundCount === progress.segmentBoundCount) return;

    await api.uploadPoints(runId, { segments, points: slice.points }, createSignal());
    progress = { ...progress, nextPointIndex: slice.endIndex, segmentBoundCount };
    await writeUploadProgress(storage, progress);
    hasMorePoints = slice.isTruncated;
  }
}

/** Sends what the server lacks of a run, unless it is refused. Resolves to the reply to its finish. */
export async function uploadRun(context: UploadContext, record: RunRecord): Promise<Run | null> {
  const { api, repository, createSignal } = context;
  const progress = await readUploadProgress(repository.getRunStorage(record.id));
  if (progress.failureMessage !== null) return null;

  if (!progress.isCreated) await api.createRun(toCreateRequest(record), createSignal());
  await uploadPoints(context, record.id, { ...progress, isCreated: true });
  // The run can have been deleted during the upload.
  if (record.status !== 'finished' || !(await repository.readRecord(record.id))) return null;
  return api.finishRun(record.id, record.segments, createSignal());
}
