import { selectTrackPoints } from '@chipless/core';

import type { ImportedRun } from './types';
import type { Device } from '../device';
import { quantizeFix } from '../runStorage/pointCodec';
import { appendPoints, createLogTail } from '../runStorage/pointLog';
import { NO_CLOCK_OFFSETS, type RunRecord } from '../runStorage/runRecord';
import type { RunRepository } from '../runStorage/runRepository';
import { createRunRace } from '../tracking/createRunRace';

/** Resolves to the id of the stored run, which is the existing one if the workout is already queued. */
export async function storeImportedRun(
  device: Pick<Device, 'createUuid' | 'getTimeZone'>,
  repository: RunRepository,
  { sourceId, race, segments, fixes, distanceM }: ImportedRun,
): Promise<string> {
  const [firstSegment] = segments;
  if (!firstSegment) throw new RangeError('segments must not be empty');
  const { records } = await repository.listRuns();
  const queuedRecord = records.find((record) => record.sourceId === sourceId);
  if (queuedRecord) return queuedRecord.id;

  const record: RunRecord = {
    id: device.createUuid(),
    source: 'health_import',
    status: 'finished',
    startedAt: firstSegment.startedAt,
    timeZone: device.getTimeZone(),
    race: race && createRunRace(race),
    segments,
    clockOffsets: NO_CLOCK_OFFSETS,
    sourceId,
    distanceM: distanceM ?? undefined,
  };
  const points = selectTrackPoints(fixes.map(quantizeFix), segments, null);
  // The record goes last, so that process death never leaves a finished run with part of its points.
  await appendPoints(repository.getRunStorage(record.id), createLogTail(), points);
  await repository.writeRecord(record);
  return record.id;
}
