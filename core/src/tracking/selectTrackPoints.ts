import type { Fix, Segment, TrackPoint } from './types';

/** Halves a 2 Hz source, and keeps every fix of a 1 Hz source despite its jitter. */
const MIN_POINT_INTERVAL_MS = 750;

/** Whether `fix` is late enough to follow the point at `lastPointT`, which is null for none. */
export function isNewFix(fix: Fix, lastPointT: number | null): boolean {
  return lastPointT === null || fix.t - lastPointT >= MIN_POINT_INTERVAL_MS;
}

/**
 * Returns the fixes of a batch that belong in the point log: in time order, inside a segment, after
 * `lastPointT` and about a second apart. The batch may be late, repeated or unordered.
 */
export function selectTrackPoints(
  fixes: Fix[],
  segments: Segment[],
  lastPointT: number | null,
): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (const fix of [...fixes].sort((first, second) => first.t - second.t)) {
    const segment = segments.findIndex(
      ({ startedAt, endedAt }) => startedAt <= fix.t && fix.t <= (endedAt ?? Infinity),
    );
    if (segment !== -1 && isNewFix(fix, points.at(-1)?.t ?? lastPointT)) {
      points.push({ t: fix.t, lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, segment });
    }
  }
  return points;
}
