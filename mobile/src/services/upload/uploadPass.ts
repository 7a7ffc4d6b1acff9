import type { Run } from '@chipless/core';

import { type UploadContext, uploadRun } from './uploadRun';
import { ApiError } from '../api/errors';
import type { RunRecord } from '../runStorage/runRecord';

export interface PassContext extends UploadContext {
  /** `reply` is null for a deletion. */
  onAcknowledged(runId: string, reply: Run | null): Promise<void>;
  onRefused(runId: string, message: string): Promise<void>;
}

/** Whether repeating the request cannot help. 401 ends with a sign-in, and 429 with time. */
function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 429].includes(error.status);
}

async function sendDeletion(context: PassContext, runId: string): Promise<void> {
  try {
    await context.api.deleteRun(runId, context.createSignal());
  } catch (error) {
    // The server answers 404 for a run that it never had or has already deleted.
    if (!isRefusal(error)) throw error;
  }
  await context.onAcknowledged(runId, null);
}

async function sendRun(context: PassContext, record: RunRecord): Promise<void> {
  try {
    const reply = await uploadRun(context, record);
    if (reply) await context.onAcknowledged(record.id, reply);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await context.onRefused(record.id, error.message);
  }
}

/**
 * Sends the deletions and then the runs, oldest first, which is the order in which the server must
 * see the attempts at a race. Rejects when something is left that a retry can send.
 */
export async function uploadStoredRuns(context: PassContext): Promise<void> {
  const { records, deletedRunIds } = await context.repository.listRuns();
  for (const runId of deletedRunIds) await sendDeletion(context, runId);

  const failures: { error: ApiError; raceId: string | undefined }[] = [];
  for (const record of records) {
    const raceId = record.race?.id;
    if (raceId && failures.some((failure) => failure.raceId === raceId)) continue;
    try {
      await sendRun(context, record);
    } catch (error) {
      // A 5xx can be specific to one run, which must not keep the open run out of its ranking.
      if (!(error instanceof ApiError && error.status >= 500)) throw error;
      failures.push({ error, raceId });
    }
  }
  if (failures[0]) throw failures[0].error;
}
