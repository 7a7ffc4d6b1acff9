import { type Fix, MS_PER_HOUR, selectTrackPoints, type TrackPoint } from '@chipless/core';

import { type ActiveRun, replaceClock } from './activeRun';
import { correctFixTimes } from './runClock';
import {
  getExpiryT,
  getLastActivityT,
  hasRecentActivity,
  INTERRUPTION_GAP_MS,
} from './runLifecycle';
import { extendTrack } from './track';
import { quantizeFix } from '../runStorage/pointCodec';

/** Longer than a tunnel on a course, and far shorter than a night with a flat battery. */
const MAX_SIGNAL_GAP_MS = MS_PER_HOUR;

/**
 * A runner with the phone in a pocket cannot choose Continue, so recording goes on by itself after
 * signal loss, and in a race also after process death.
 */
function getMaxGapMs({ interruption, isRestored, record }: ActiveRun): number {
  return interruption || (isRestored && !record.race) ? INTERRUPTION_GAP_MS : MAX_SIGNAL_GAP_MS;
}

/** Returns the index of the first point that follows too long a gap, or -1. */
function findGapIndex(run: ActiveRun, points: TrackPoint[]): number {
  if (run.record.status !== 'recording') return -1;
  const lastActivityT = getLastActivityT(run);
  return points.findIndex(
    ({ t }, index) => t - Math.max(lastActivityT, points[index - 1]?.t ?? 0) > getMaxGapMs(run),
  );
}

/** Stores and reduces the fixes of one delivery that belong to the run. */
export async function recordFixes(previous: ActiveRun, deliveredFixes: Fix[]): Promise<ActiveRun> {
  const { lastPointT } = previous.track.tracking;
  const { clock, fixes } = correctFixTimes(
    previous.clock,
    deliveredFixes.map(quantizeFix),
    lastPointT ?? previous.record.startedAt,
  );
  const run = replaceClock(previous, clock);
  const { record, repository } = run;

  const expiryT = getExpiryT(run);
  const points = selectTrackPoints(fixes, record.segments, lastPointT).filter(
    ({ t }) => t <= expiryT,
  );
  if (points.length === 0) return run;

  const gapIndex = findGapIndex(run, points);
  const continuousPoints = gapIndex === -1 ? points : points.slice(0, gapIndex);
  const storage = repository.getRunStorage(record.id);
  const extendedRun = {
    ...run,
    track: await extendTrack(storage, record, run.track, continuousPoints),
  };

  if (gapIndex !== -1) return { ...extendedRun, interruption: 'confirmed' };
  if (!hasRecentActivity(extendedRun)) return extendedRun;
  return { ...extendedRun, interruption: null, isRestored: false };
}
