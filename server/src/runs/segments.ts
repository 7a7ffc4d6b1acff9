import { MAX_RUN_DURATION_MS, MS_PER_HOUR, type Segment } from '@chipless/core';

import { HttpError } from '../http/HttpError';

/**
 * Adds what `received` knows beyond `stored`: the end of the last stored segment, which is no
 * earlier than `minEndedAt`, and the segments after it. A stale list changes nothing.
 */
export function mergeSegments(
  stored: Segment[],
  received: Segment[],
  minEndedAt: number | null,
): Segment[] {
  const last = stored.at(-1);
  if (!last) return received;
  const receivedEndedAt = received[stored.length - 1]?.endedAt ?? null;
  if (receivedEndedAt === null) return stored;

  const endedAt = Math.max(receivedEndedAt, last.endedAt ?? last.startedAt, minEndedAt ?? 0);
  const addedSegments = received.slice(stored.length).map((segment) => ({
    startedAt: Math.max(segment.startedAt, endedAt),
    endedAt: segment.endedAt === null ? null : Math.max(segment.endedAt, endedAt),
  }));
  return [...stored.slice(0, -1), { startedAt: last.startedAt, endedAt }, ...addedSegments];
}

/** From the first start to the latest time that is known to be part of the run. */
export function getRecordedInterval(
  segments: Segment[],
  lastPointT: number | null,
): { fromMs: number; toMs: number } {
  const first = segments[0];
  const last = segments.at(-1);
  if (!first || !last) throw new RangeError('segments must not be empty');
  return {
    fromMs: first.startedAt,
    toMs: last.endedAt ?? Math.max(last.startedAt, lastPointT ?? 0),
  };
}

/** Ends an open segment at its last point. */
export function closeSegments(segments: Segment[], lastPointT: number | null): Segment[] {
  const { toMs } = getRecordedInterval(segments, lastPointT);
  return segments.map(({ startedAt, endedAt }) => ({ startedAt, endedAt: endedAt ?? toMs }));
}

export function assertDurationWithinLimit(segments: Segment[], lastPointT: number | null): void {
  const { fromMs, toMs } = getRecordedInterval(segments, lastPointT);
  if (toMs - fromMs > MAX_RUN_DURATION_MS) {
    const message = `A run can last at most ${MAX_RUN_DURATION_MS / MS_PER_HOUR} hours`;
    throw new HttpError(422, 'run_too_long', message);
  }
}
