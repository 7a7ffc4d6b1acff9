import { MS_PER_SECOND } from '../time';
import { getPaceSecPerKm, MIN_PACE_DISTANCE_M } from './pace';

/** Eleven samples, 2 s apart, span the 20 s that the current pace covers. */
const SAMPLE_INTERVAL_MS = 2000;
const PACE_WINDOW_MS = 20_000;

/** Below a slow walk, and above the drift of a stationary receiver over the window. */
export const MIN_MOVING_SPEED_MPS = 0.6;

export type PaceSample = [elapsedMs: number, coveredM: number];

export function addPaceSample(
  samples: PaceSample[],
  elapsedMs: number,
  coveredM: number,
): PaceSample[] {
  const [lastElapsedMs = -Infinity] = samples.at(-1) ?? [];
  if (elapsedMs - lastElapsedMs < SAMPLE_INTERVAL_MS) return samples;
  const windowStartMs = Math.min(lastElapsedMs, elapsedMs - PACE_WINDOW_MS);
  return [...samples.filter(([sampleMs]) => sampleMs >= windowStartMs), [elapsedMs, coveredM]];
}

export function getSampledSpeedMps(samples: PaceSample[]): number {
  const [firstMs, firstM] = samples[0] ?? [0, 0];
  const [lastMs, lastM] = samples.at(-1) ?? [0, 0];
  return lastMs === firstMs ? 0 : (MS_PER_SECOND * (lastM - firstM)) / (lastMs - firstMs);
}

/** Returns null in the first 100 m, when the runner has stopped, and when the samples are stale. */
export function getSampledPaceSecPerKm(samples: PaceSample[], movingMs: number): number | null {
  const [lastMs, lastM] = samples.at(-1) ?? [0, 0];
  if (lastM < MIN_PACE_DISTANCE_M || movingMs - lastMs > PACE_WINDOW_MS) return null;
  const speedMps = getSampledSpeedMps(samples);
  return speedMps < MIN_MOVING_SPEED_MPS ? null : getPaceSecPerKm(MS_PER_SECOND, speedMps);
}
