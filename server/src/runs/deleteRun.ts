import type { Pool, PoolClient } from 'pg';

import { detachResult } from './queries/results';
import { deleteRunRow, lockOptionalRun } from './queries/runs';
import type { RunKey } from './types';
import { runTransaction } from '../db/runTransaction';
import { createNotFoundError } from '../http/HttpError';

/** An official result outlives its run. An attempt without one becomes DNF. */
export async function deleteLockedRun(client: PoolClient, runId: string): Promise<void> {
  await detachResult(client, runId);
  await deleteRunRow(client, runId);
}

export async function deleteRun(pool: Pool, key: RunKey): Promise<void> {
  await runTransaction(pool, async (client) => {
    if (!(await lockOptionalRun(client, key))) throw createNotFoundError('Run');
    await deleteLockedRun(client, key.id);
  });
}
