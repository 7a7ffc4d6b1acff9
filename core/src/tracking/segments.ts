import type { Segment } from './types';

/** Returns the recorded time up to `untilEpochMs`, which for an open run is the current time. */
export function getMovingMs(segments: Segment[], untilEpochMs: number): number {
  let movingMs = 0;
  for (const { startedAt, endedAt } of segments) {
    movingMs += Math.max(0, Math.min(endedAt ?? Infinity, untilEpochMs) - startedAt);
  }
  return movingMs;
}

/** The inverse of `getMovingMs`: returns the instant at which the moving time was `elapsedMs`. */
export function getEpochMsAtElapsed(segments: Segment[], elapsedMs: number): number {
  let remainingMs = elapsedMs;
  let epochMs = 0;
  for (const { startedAt, endedAt } of segments) {
    epochMs = startedAt + remainingMs;
    if (endedAt === null || epochMs <= endedAt) break;
    remainingMs = epochMs - endedAt;
  }
  return epochMs;
}

/** Returns the time spent in pauses before the moving time reached `elapsedMs`. */
export function getPausedMs(segments: Segment[], elapsedMs: number): number {
  return getEpochMsAtElapsed(segments, elapsedMs) - getEpochMsAtElapsed(segments, 0) - elapsedMs;
}
