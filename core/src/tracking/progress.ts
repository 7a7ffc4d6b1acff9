import BigNumber from 'bignumber.js';

import { MS_PER_SECOND } from '../time';
import { getSampledPaceSecPerKm } from './currentPace';
import { getAveragePaceSecPerKm } from './pace';
import type { TrackingState } from './reducer';
import type { TrackPoint } from './types';

export interface RunTotals {
  distanceM: number;
  movingSeconds: number;
  avgPaceSecPerKm: number | null;
}

/** Rounds to the whole metres and seconds that are stored and shown. */
export function getRunTotals(exactDistanceM: number, movingMs: number): RunTotals {
  const distanceM = new BigNumber(exactDistanceM).integerValue().toNumber();
  const movingSeconds = new BigNumber(movingMs).dividedToIntegerBy(MS_PER_SECOND).toNumber();
  const avgPaceSecPerKm = getAveragePaceSecPerKm(movingSeconds * MS_PER_SECOND, distanceM);
  return { distanceM, movingSeconds, avgPaceSecPerKm };
}

/** Never decreases. */
export function getTrackedDistanceM(state: TrackingState): number {
  return state.odometer.distanceM;
}

export function getLastAcceptedPoint(state: TrackingState): TrackPoint | null {
  return state.filter.reference;
}

/** The pace over about the last 20 s before `movingMs`; null when it is unknown. */
export function getCurrentPaceSecPerKm(state: TrackingState, movingMs: number): number | null {
  return getSampledPaceSecPerKm(state.paceSamples, movingMs);
}
