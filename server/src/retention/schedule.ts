import { MS_PER_MINUTE } from '@chipless/core';

import { purgeExpiredTracks } from './purgeTracks';
import { deleteExpiredCredentials } from '../auth/deleteExpiredCredentials';
import type { AppContext } from '../context';

export const RETENTION_INTERVAL_MS = 10 * MS_PER_MINUTE;

/** Never rejects: a failure is logged, and the next interval tries again. */
async function runRetentionJob(context: AppContext, signal: AbortSignal): Promise<void> {
  const { pool, clock, logger } = context;
  try {
    const trackCount = await purgeExpiredTracks(context, signal);
    if (trackCount > 0) logger.info({ trackCount }, 'Purged expired tracks');
    await deleteExpiredCredentials(pool, clock.getNowMs());
  } catch (error) {
    logger.error({ err: error }, 'Retention job failed');
  }
}

/** Runs the job now and at each interval. `stop` waits for the batch that is in progress. */
export function startRetentionSchedule(context: AppContext): { stop(): Promise<void> } {
  const abortController = new AbortController();
  const { signal } = abortController;
  let lastJob = runRetentionJob(context, signal);
  const interval = setInterval(() => {
    lastJob = lastJob.then(() => runRetentionJob(context, signal));
  }, RETENTION_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(interval);
      abortController.abort();
      await lastJob;
    },
  };
}
