import type { Checkpoint } from '../course';
import {
  getClosestApproach,
  getDistanceM,
  getDotProduct,
  getVector,
  interpolateNumber,
} from '../geo';
import { getOuterRadiusM } from './timingPlan';
import type { Step } from './types';

export interface MeasuredStep extends Step {
  /** The run's distance at `to`. */
  coveredM: number;
  /** The speed over the last few seconds. */
  recentSpeedMps: number;
  /** The speed over the last 20 s. */
  sustainedSpeedMps: number;
  /** The speed over the 20 s before the step. */
  priorSpeedMps: number;
}

/** The best estimate so far of one checkpoint's passage. */
export interface PassageEstimate {
  elapsedMs: number;
  /** The run's distance at the checkpoint, from which the next leg is measured. */
  coveredM: number;
  /** How far from the checkpoint, or from the finish line, the estimate was made. */
  gapM: number;
  /** Whether the passage is certain, so that no later step can improve the estimate. */
  isFinal: boolean;
}

export function createEstimate(
  step: MeasuredStep,
  fraction: number,
  gapM: number,
): PassageEstimate {
  const { from, to } = step;
  return {
    elapsedMs: interpolateNumber(from.elapsedMs, to.elapsedMs, fraction),
    coveredM: step.coveredM - (1 - fraction) * getDistanceM(from, to),
    gapM,
    isFinal: false,
  };
}

/** Solves |start + fraction × movement| = radiusM for a step that is known to reach the circle. */
function getEntryFraction({ from, to }: Step, checkpoint: Checkpoint): number {
  const start = getVector(checkpoint, from);
  const movement = getVector(from, to);
  const a = getDotProduct(movement, movement);
  const halfB = getDotProduct(start, movement);
  const c = getDotProduct(start, start) - checkpoint.radiusM ** 2;
  if (c <= 0 || a === 0) return 0;
  return Math.min(1, (-halfB - Math.sqrt(Math.max(0, halfB ** 2 - a * c))) / a);
}

/** A checkpoint is passed on entering its radius, or else at the closest approach in the outer one. */
export function estimateCheckpointPassage(
  previous: PassageEstimate | null,
  step: MeasuredStep,
  checkpoint: Checkpoint,
): PassageEstimate | null {
  const { fraction, distanceM } = getClosestApproach(step.from, step.to, checkpoint);
  if (distanceM <= checkpoint.radiusM) {
    const entry = createEstimate(step, getEntryFraction(step, checkpoint), checkpoint.radiusM);
    return { ...entry, coveredM: entry.coveredM + checkpoint.radiusM, isFinal: true };
  }
  const isCloser = distanceM < (previous?.gapM ?? getOuterRadiusM(checkpoint));
  return isCloser ? createEstimate(step, fraction, distanceM) : previous;
}
