import type { Fix, Race, Run, Segment } from '@chipless/core';
import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../device/system';

/** A finished run that the server has not acknowledged yet. */
export interface QueuedRun {
  id: string;
  startedAt: number;
  /** The API's message when it refused the run; null while the run waits or uploads. */
  failureMessage: string | null;
}

export interface ImportedRun {
  sourceId: string;
  race: Race | null;
  /** All closed. */
  segments: Segment[];
  fixes: Fix[];
  /** The health store's total, which counts only when `fixes` is empty. */
  distanceM: number | null;
}

export interface UploadQueue {
  /** The queued runs of the current account, oldest first. */
  store: StoreApi<{ runs: QueuedRun[] }>;
  /** Returns a queued run as the phone computed it, or null when `runId` is not queued. */
  readQueuedRun(runId: string): Promise<Run | null>;
  /** Returns the server's reply for one of the last few runs uploaded from this phone, or null. */
  readUploadedRun(runId: string): Promise<Run | null>;
  /** Stores the run, starts its upload, and resolves to its id. */
  enqueueImportedRun(run: ImportedRun): Promise<string>;
  /** Clears the run's failure and uploads at once. */
  retryUpload(runId: string): Promise<void>;
  /** Removes any run from the phone at once, and from the server as soon as it can be reached. */
  deleteRun(runId: string): Promise<void>;
  /** Fires when the server has acknowledged a finished run or a deletion. */
  onRunUploaded(listener: () => void): Unsubscribe;
}
