import BigNumber from 'bignumber.js';

/** Over a shorter distance, pace is mostly position noise. */
export const MIN_PACE_DISTANCE_M = 100;

/** Its division rounds to a whole number, where the default computes 20 decimal places. */
const IntegerQuotient = BigNumber.clone({ DECIMAL_PLACES: 0 });

/** Milliseconds per metre equal seconds per kilometre. `distanceM` must be positive. */
export function getPaceSecPerKm(durationMs: number, distanceM: number): number {
  return new IntegerQuotient(durationMs).dividedBy(distanceM).toNumber();
}

/** Returns null under `MIN_PACE_DISTANCE_M`. */
export function getAveragePaceSecPerKm(movingMs: number, distanceM: number): number | null {
  return distanceM < MIN_PACE_DISTANCE_M ? null : getPaceSecPerKm(movingMs, distanceM);
}
