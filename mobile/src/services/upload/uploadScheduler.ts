import { Mutex } from 'async-mutex';

import { REQUEST_TIMEOUT_MS } from '../api/httpClient';

const UPLOAD_INTERVAL_MS = 15_000;

/** The delay doubles with each failure. The cap bounds how stale a ranking is after an outage. */
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Starts the timeout of one request, and returns the signal to send it with. */
export type CreateSignal = () => AbortSignal;

export interface UploadScheduler {
  /** Runs a pass at once, or right after the one in flight, and settles as that pass does. */
  runPass(): Promise<void>;
  /** Like `runPass`, for a caller that does not wait. A failed pass is retried in either case. */
  requestPass(): void;
  checkDeadlines(): void;
  suspendPasses(operation: () => Promise<void>): Promise<void>;
}

/** Also true after the device clock stepped back, which would otherwise postpone the deadline. */
function hasElapsed(sinceMs: number, durationMs: number): boolean {
  return Math.abs(Date.now() - sinceMs) >= durationMs;
}

/**
 * Decides when `uploadPendingRuns` runs, one pass at a time. Timers freeze while the screen is locked,
 * so each deadline is also a timestamp that `checkDeadlines` compares with the clock.
 */
export function createUploadScheduler(
  uploadPendingRuns: (createSignal: CreateSignal) => Promise<void>,
): UploadScheduler {
  const mutex = new Mutex();
  let queuedPass: Promise<void> | null = null;
  let lastRequest: { controller: AbortController; sentAtMs: number } | null = null;
  let nextPass = { sinceMs: 0, delayMs: 0 };
  let failureCount = 0;
  let suspensionCount = 0;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function createSignal(): AbortSignal {
    if (suspensionCount > 0) throw new Error('Uploads are suspended');
    lastRequest = { controller: new AbortController(), sentAtMs: Date.now() };
    return lastRequest.controller.signal;
  }

  function scheduleRetry(): void {
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
    failureCount += 1;
    nextPass = { sinceMs: Date.now(), delayMs };
    retryTimeoutId = setTimeout(requestPass, delayMs);
  }

  function runPass(): Promise<void> {
    queuedPass ??= mutex.runExclusive(async () => {
      queuedPass = null;
      clearTimeout(retryTimeoutId);
      nextPass = { sinceMs: Date.now(), delayMs: UPLOAD_INTERVAL_MS };
      try {
        await uploadPendingRuns(createSignal);
        failureCount = 0;
      } catch (error) {
        scheduleRetry();
        throw error;
      }
    });
    return queuedPass;
  }

  function requestPass(): void {
    runPass().catch(() => {});
  }

  return {
    runPass,
    requestPass,
    checkDeadlines() {
      if (!mutex.isLocked()) {
        if (hasElapsed(nextPass.sinceMs, nextPass.delayMs)) requestPass();
      } else if (lastRequest && hasElapsed(lastRequest.sentAtMs, REQUEST_TIMEOUT_MS)) {
        lastRequest.controller.abort();
      }
    },
    async suspendPasses(operation) {
      suspensionCount += 1;
      lastRequest?.controller.abort();
      await mutex.runExclusive(() => {
        suspensionCount -= 1;
        return operation();
      });
    },
  };
}
