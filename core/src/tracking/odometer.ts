import { getDistanceM, interpolateNumber } from '../geo';
import { MS_PER_SECOND } from '../time';
import { getAccuracyM } from './filter';
import type { Step, TimedPoint } from './types';

/** Speed and accuracy are averaged over this window, since one second of either is mostly noise. */
const RECENT_WINDOW_MS = 5000;

/** Position noise does not sustain this speed over the window, so the movement is real. */
const MIN_RUNNING_SPEED_MPS = 2;

/** In units of accuracy. Shorter chords add noise, and longer ones cut corners. */
const RUNNING_CHORD_FACTOR = 1.1;

/** In units of accuracy: further than the position of a stationary receiver drifts. */
const SLOW_CHORD_FACTOR = 3;
const MIN_SLOW_CHORD_M = 14;

/**
 * Distance is a sum of chords that are long compared with the position noise. The open chord runs
 * from `anchor` to the last point, and is added to `distanceM` once it is long enough.
 */
export interface OdometerState {
  distanceM: number;
  anchor: TimedPoint | null;
  /** The accepted points of the last `RECENT_WINDOW_MS`, and at least the last step. */
  recentPoints: TimedPoint[];
  /** The moving time at each whole kilometre. */
  kilometreElapsedMs: number[];
}

export function getRecentSpeedMps({ recentPoints }: OdometerState): number {
  const first = recentPoints[0];
  const last = recentPoints.at(-1);
  if (!first || !last || first.t === last.t) return 0;
  return (getDistanceM(first, last) * MS_PER_SECOND) / (last.t - first.t);
}

function getOpenChordM({ anchor, recentPoints }: OdometerState): number {
  const lastPoint = recentPoints.at(-1);
  return anchor && lastPoint ? getDistanceM(anchor, lastPoint) : 0;
}

/** The distance up to the last point. Unlike `distanceM`, it can decrease with position noise. */
export function getCoveredM(odometer: OdometerState): number {
  return odometer.distanceM + getOpenChordM(odometer);
}

function getMinChordM(odometer: OdometerState): number {
  const { recentPoints } = odometer;
  const meanAccuracyM =
    recentPoints.reduce((sumM, point) => sumM + getAccuracyM(point), 0) / recentPoints.length;
  return getRecentSpeedMps(odometer) >= MIN_RUNNING_SPEED_MPS
    ? RUNNING_CHORD_FACTOR * meanAccuracyM
    : Math.max(MIN_SLOW_CHORD_M, SLOW_CHORD_FACTOR * meanAccuracyM);
}

export function closeChord(odometer: OdometerState): OdometerState {
  const { anchor, recentPoints } = odometer;
  const lastPoint = recentPoints.at(-1);
  if (!anchor || !lastPoint) return odometer;

  const distanceM = getCoveredM(odometer);
  let { kilometreElapsedMs } = odometer;
  for (let markM = (kilometreElapsedMs.length + 1) * 1000; markM <= distanceM; markM += 1000) {
    const fraction = (markM - odometer.distanceM) / (distanceM - odometer.distanceM);
    const elapsedMs = interpolateNumber(anchor.elapsedMs, lastPoint.elapsedMs, fraction);
    kilometreElapsedMs = [...kilometreElapsedMs, Math.round(elapsedMs)];
  }
  return { distanceM, anchor: lastPoint, recentPoints, kilometreElapsedMs };
}

export function advanceOdometer(previous: OdometerState, { from, to }: Step): OdometerState {
  if (from.t === to.t) return { ...closeChord(previous), anchor: to, recentPoints: [to] };

  const windowStartT = Math.min(from.t, to.t - RECENT_WINDOW_MS);
  const recentPoints = [...previous.recentPoints.filter(({ t }) => t >= windowStartT), to];
  const odometer = { ...previous, recentPoints };
  return getOpenChordM(odometer) >= getMinChordM(odometer) ? closeChord(odometer) : odometer;
}
