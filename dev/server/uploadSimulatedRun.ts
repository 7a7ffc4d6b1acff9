import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { MAX_BATCH_POINT_COUNT } from '@chipless/core';
import type { ApiClient } from '@chipless/mobile/src/services/api/apiClient';

import { createSimulatedFixes, type SimulatedEffort } from '../demo/simulatedTrack';

const UPLOAD_INTERVAL_MS = 3000;

export const { timeZone: LOCAL_TIME_ZONE } = Intl.DateTimeFormat().resolvedOptions();

/** Uploads each point once its time has come, so a run in the past completes at once. */
export async function uploadSimulatedRun(
  api: ApiClient,
  raceId: string | null,
  effort: SimulatedEffort,
): Promise<void> {
  const id = randomUUID();
  const { startedAt } = effort;
  const unsentPoints = createSimulatedFixes(effort).map((fix) => ({ ...fix, segment: 0 }));
  const endedAt = unsentPoints.at(-1)?.t ?? startedAt;

  await api.createRun({
    id,
    raceId,
    source: 'gps',
    startedAt: new Date(startedAt).toISOString(),
    timeZone: LOCAL_TIME_ZONE,
  });
  while (unsentPoints.length > 0) {
    const points = unsentPoints.slice(0, MAX_BATCH_POINT_COUNT).filter(({ t }) => t <= Date.now());
    await api.uploadPoints(id, { segments: [{ startedAt, endedAt: null }], points });
    unsentPoints.splice(0, points.length);
    if (endedAt > Date.now()) await setTimeout(UPLOAD_INTERVAL_MS);
  }
  await api.finishRun(id, [{ startedAt, endedAt }]);
}
