import type { Checkpoint } from '../course';
import {
  getClosestApproach,
  getDistanceM,
  getDotProduct,
  getVector,
  interpolateNumber,
  type Vector,
} from '../geo';
import { MS_PER_SECOND } from '../time';
import { getAccuracyM } from './filter';
import { getOuterRadiusM } from './timingPlan';
import type { Step } from './types';

/** Below this speed, movement towards the finish line may be position noise. */
const MIN_APPROACH_SPEED_MPS = 1;

/** A runner who is reported this close to the finish line may really be on it. */
const MIN_LINE_TOLERANCE_M = 15;
const LINE_TOLERANCE_ACCURACY_FACTOR = 2;

/** A crossing that comes later than this after its prediction is drift of a runner who stopped. */
const MAX_CROSSING_DELAY_MS = 1000;

export interface MeasuredStep extends Step {
  /** The run's distance at `to`. */
  coveredM: number;
  /** The speed over the last few seconds. */
  speedMps: number;
}

/** The best estimate so far of one checkpoint's passage. */
export interface PassageEstimate {
  elapsedMs: number;
  /** The run's distance at the checkpoint, from which the next leg is measured. */
  coveredM: number;
  /** How far from the checkpoint, or from the finish line, the estimate was made. */
  gapM: number;
  /** Whether later steps can no longer improve the estimate. */
  isFinal: boolean;
}

function createEstimate(step: MeasuredStep, fraction: number, gapM: number): PassageEstimate {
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

function finalizeOnExit(
  estimate: PassageEstimate | null,
  { to }: Step,
  checkpoint: Checkpoint,
): PassageEstimate | null {
  return (
    estimate && {
      ...estimate,
      isFinal: getDistanceM(to, checkpoint) >= getOuterRadiusM(checkpoint),
    }
  );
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
  return finalizeOnExit(
    isCloser ? createEstimate(step, fraction, distanceM) : previous,
    step,
    checkpoint,
  );
}

/**
 * The finish is timed where the track crosses the line. Position noise can keep a runner who stops
 * on the line from ever crossing it, so the crossing is also predicted from the approach speed.
 */
export function estimateFinishPassage(
  previous: PassageEstimate | null,
  step: MeasuredStep,
  finish: Checkpoint,
  finishDirection: Vector,
): PassageEstimate | null {
  const { from, to, speedMps, coveredM } = step;
  if (getClosestApproach(from, to, finish).distanceM >= getOuterRadiusM(finish)) {
    return finalizeOnExit(previous, step, finish);
  }

  const fromGapM = getDotProduct(getVector(from, finish), finishDirection);
  const toGapM = getDotProduct(getVector(to, finish), finishDirection);
  const toleranceM = Math.max(
    MIN_LINE_TOLERANCE_M,
    LINE_TOLERANCE_ACCURACY_FACTOR * getAccuracyM(to),
  );
  const crossing =
    fromGapM > 0 && toGapM <= 0 ? createEstimate(step, fromGapM / (fromGapM - toGapM), 0) : null;
  if (
    previous &&
    previous.gapM <= toleranceM &&
    (crossing ?? to).elapsedMs > previous.elapsedMs + MAX_CROSSING_DELAY_MS
  ) {
    return { ...previous, isFinal: true };
  }
  if (crossing) return { ...crossing, isFinal: true };

  const gapM = getDistanceM(to, finish);
  if (previous && (gapM >= previous.gapM || speedMps < MIN_APPROACH_SPEED_MPS))
    return finalizeOnExit(previous, step, finish);
  const remainingMs =
    (Math.max(0, toGapM) / Math.max(speedMps, MIN_APPROACH_SPEED_MPS)) * MS_PER_SECOND;
  return finalizeOnExit(
    { elapsedMs: to.elapsedMs + remainingMs, coveredM, gapM, isFinal: false },
    step,
    finish,
  );
}
