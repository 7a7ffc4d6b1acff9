import { MAX_RUN_DURATION_MS, MAX_SEGMENT_COUNT, MS_PER_MINUTE } from '@chipless/core';

import type { ActiveRun } from './activeRun';
import { getTapT } from './runClock';
import type { RunRecord } from '../runStorage/runRecord';

/** Stopping GPS discards the fixes that the OS has not delivered yet, so Finish waits for them. */
export const FINISH_WAIT_MS = 3000;

/** After a longer time without a fix, the runner may have stopped without finishing. */
export const INTERRUPTION_GAP_MS = 10 * MS_PER_MINUTE;

/** The time at which the run ends by itself. */
export function getExpiryT({ record }: ActiveRun): number {
  return record.startedAt + MAX_RUN_DURATION_MS;
}

/** The time of the last point, Start, Resume or Continue. */
export function getLastActivityT({ record, track }: ActiveRun): number {
  return Math.max(
    track.tracking.lastPointT ?? 0,
    record.segments.at(-1)?.startedAt ?? 0,
    record.continuedAt ?? 0,
  );
}

export function hasRecentActivity(run: ActiveRun): boolean {
  return run.clock.nowMs - getLastActivityT(run) <= INTERRUPTION_GAP_MS;
}

function getBoundT(run: ActiveRun): number {
  return Math.min(getTapT(run.clock), getExpiryT(run));
}

/** An interrupted run ends at its last point, and any other at the tap. */
function closeSegment(run: ActiveRun, status: RunRecord['status']): ActiveRun {
  const endedAt = run.interruption ? getLastActivityT(run) : getBoundT(run);
  const segments = run.record.segments.map((segment) =>
    segment.endedAt === null ? { ...segment, endedAt } : segment,
  );
  return { ...run, record: { ...run.record, status, segments }, interruption: null };
}

/** A run that has no segment left is finished, since the server would refuse a longer one. */
function openSegment(run: ActiveRun): ActiveRun {
  if (run.record.segments.length >= MAX_SEGMENT_COUNT) return completeRun(run);
  const segments = [...run.record.segments, { startedAt: getBoundT(run), endedAt: null }];
  return { ...run, record: { ...run.record, status: 'recording', segments }, isRestored: false };
}

export function pauseRun(run: ActiveRun): ActiveRun {
  if (run.record.status !== 'recording' || run.interruption) return run;
  return closeSegment(run, 'paused');
}

export function resumeRun(run: ActiveRun): ActiveRun {
  return run.record.status === 'paused' ? openSegment(run) : run;
}

/** A paused run is never interrupted: its time is not running, and it has Resume and Finish. */
export function detectInterruption(run: ActiveRun): ActiveRun {
  if (run.record.status !== 'recording' || run.interruption || hasRecentActivity(run)) return run;
  return { ...run, interruption: 'suspected' };
}

/** The gap becomes a pause in a free run. In a race the time keeps running. */
export function continueRun(run: ActiveRun): ActiveRun {
  if (!run.interruption) return run;
  if (!run.record.race) return openSegment(closeSegment(run, 'paused'));
  const record = { ...run.record, continuedAt: getBoundT(run) };
  return { ...run, record, interruption: null, isRestored: false };
}

/** Stops the time. The run takes late fixes until `completeRun`. */
export function beginFinish(run: ActiveRun): ActiveRun {
  return run.record.status === 'finishing' ? run : closeSegment(run, 'finishing');
}

export function completeRun(run: ActiveRun): ActiveRun {
  return closeSegment(run, 'finished');
}

/** Completes a run whose wait for the last fixes is over, or which has reached its expiry. */
export function completeRunIfDue(run: ActiveRun): ActiveRun {
  const { nowMs, lastFixT } = run.clock;
  if (nowMs >= getExpiryT(run)) return completeRun(detectInterruption(run));
  if (run.record.status !== 'finishing') return run;

  const endedAt = run.record.segments.at(-1)?.endedAt ?? 0;
  // The timer that ends the wait does not survive the process.
  const isWaitOver = run.isRestored || lastFixT >= endedAt || nowMs >= endedAt + FINISH_WAIT_MS;
  return isWaitOver ? completeRun(run) : run;
}
