import type { Fix, Race, Run, Segment } from '@chipless/core';
import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../device/system';

/** A finished run that the server has not acknowledged yet. */
export interface QueuedRun {
  id: string;
  startedAt: number;
  /** The health store's id of an imported workout. */
  sourceId: string | null;
  /** The API's message when it refused the run; null while the run waits or uploads. */
  failureMessage: string | null;
  /** The run's race, when the phone's own verdict is a valid result. */
  finishedRaceId: string | null;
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

export interface UploadQueueState {
  /** The queued runs of the current account, oldest first. */
  runs: QueuedRun[];
  /** Its deleted runs that the server may still have. */
  deletedRunIds: string[];
}

export interface UploadQueue {
  store: StoreApi<UploadQueueState>;
  /** Returns a queued run as the phone computed it, or null when `runId` is not queued. */
  readQueuedRun(runId: string): Promise<Run | null>;
  /** Returns the server's reply for one of the last few runs uploaded from this phone, or null. */
  readUploadedRun(runId: string): Promise<Run | null>;
  /** Submits an uploaded run to a race, and replaces its kept reply with the verdict. */
  submitRun(runId: string, raceId: string): Promise<Run>;
  /** Stores the run, starts its upload, and resolves to its id. */
  enqueueImportedRun(run: ImportedRun): Promise<string>;
  /** Clears the run's failure and uploads at once. */
  retryUpload(runId: string): Promise<void>;
  /** Removes any run from the phone at once, and from the server as soon as it can be reached. */
  deleteRun(runId: string): Promise<void>;
  /** Fires when the server has acknowledged a finished run or a deletion. */
  onRunUploaded(listener: () => void): Unsubscribe;
}

/** What the other services use to drive the queue. Screens see only `UploadQueue`. */
export interface UploadController extends UploadQueue {
  /** Reloads `store` from storage and starts an upload. Never rejects. */
  refreshQueue(): Promise<void>;
  /** Starts an upload at once, or right after the one in flight. */
  requestUpload(): void;
  /** Applies the upload interval, the backoff and the request timeout while timers are frozen. */
  checkDeadlines(): void;
  /** Resolves once everything that the server accepts is uploaded, and rejects on any other failure. */
  drainQueue(): Promise<void>;
  /** Aborts the upload in flight, and starts none until `operation` has settled. */
  suspendUploads(operation: () => Promise<void>): Promise<void>;
  /** Removes the route from each reply that `readUploadedRun` returns. */
  removeUploadedRoutes(): Promise<void>;
}
