import type { Run, RunSummary, WeeklySummary } from '@chipless/core';

import { createCachedQuery, createPagedQuery, type Query } from '../api/query';
import type { Device } from '../device';
import type { UploadQueue } from '../upload/types';

export interface LoadedRun {
  run: Run;
  /** The figures are the phone's own, and the server has not confirmed them. */
  isProvisional: boolean;
}

/** Writes no cache, so that the upload queue holds the phone's only copy of a route. */
export function createRunQuery(runId: string, uploadQueue: UploadQueue): Query<LoadedRun> {
  async function readUploadReply(): Promise<LoadedRun | undefined> {
    const run = await uploadQueue.readUploadedRun(runId);
    return run ? { run, isProvisional: false } : undefined;
  }

  return {
    readCache: readUploadReply,
    async loadData({ api }, previous) {
      const queuedRun = await uploadQueue.readQueuedRun(runId);
      if (queuedRun) return { run: queuedRun, isProvisional: true };
      // An upload that has just ended already brought the server's figures.
      const uploadReply = previous?.isProvisional ? await readUploadReply() : undefined;
      return uploadReply ?? { run: await api.getRun(runId), isProvisional: false };
    },
  };
}

export const runHistoryQuery = createPagedQuery<RunSummary>('runHistory', (api, cursor) =>
  api.listRuns(cursor),
);

export function createWeekQuery(device: Pick<Device, 'getTimeZone'>): Query<WeeklySummary> {
  return createCachedQuery('week', (api) => api.getWeeklySummary(device.getTimeZone()));
}
