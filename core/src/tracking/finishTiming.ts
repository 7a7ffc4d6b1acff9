import type { Checkpoint } from '../course';
import { getClosestApproach, getDistanceM, getDotProduct, getVector, type Vector } from '../geo';
import { MS_PER_SECOND } from '../time';
import { MIN_MOVING_SPEED_MPS } from './currentPace';
import { getAccuracyM } from './filter';
import { createEstimate, type MeasuredStep, type PassageEstimate } from './passageTiming';
import { getOuterRadiusM } from './timingPlan';
import type { TimedPoint } from './types';

/** Below this speed, movement towards the finish line may be position noise. */
const MIN_APPROACH_SPEED_MPS = 1;

/** Interpolation over a shorter step errs by less than the position noise. */
const MIN_SIGNAL_GAP_MS = 3000;

/** From further away, the speed before a signal gap does not predict the crossing. */
const MAX_PREDICTION_M = 100;

/** Half of a wide road. */
const LINE_HALF_WIDTH_M = 10;

/** A runner who is reported this close to the finish line may really be on it. */
const MIN_LINE_TOLERANCE_M = 12;
const LINE_TOLERANCE_ACCURACY_FACTOR = 2;

function isAtLine({ gapM }: PassageEstimate, { to }: MeasuredStep): boolean {
  return gapM <= Math.max(MIN_LINE_TOLERANCE_M, LINE_TOLERANCE_ACCURACY_FACTOR * getAccuracyM(to));
}

function predictElapsedMs(point: TimedPoint, remainingM: number, speedMps: number): number {
  return point.elapsedMs + (MS_PER_SECOND * remainingM) / Math.max(speedMps, MIN_MOVING_SPEED_MPS);
}

/** Interpolates the crossing if `step` contains it, and otherwise predicts it from the speed. */
function estimateCrossing(
  step: MeasuredStep,
  finish: Checkpoint,
  direction: Vector,
): PassageEstimate {
  const { from, to, coveredM } = step;
  const remainingBeforeM = getDotProduct(getVector(from, finish), direction);
  const remainingM = getDotProduct(getVector(to, finish), direction);
  if (remainingBeforeM > 0 && remainingM <= 0) {
    const fraction = remainingBeforeM / (remainingBeforeM - remainingM);
    return { ...createEstimate(step, fraction, 0), isFinal: true };
  }

  const distanceM = getDistanceM(to, finish);
  const isHeadingForLine = remainingM > 0 && remainingM < remainingBeforeM;
  if (!isHeadingForLine) {
    // This may be a pass before a final U-turn, so it ranks below every estimate made on the approach.
    return {
      elapsedMs: to.elapsedMs,
      coveredM,
      gapM: getOuterRadiusM(finish) + distanceM,
      isFinal: false,
    };
  }

  const elapsedMs = predictElapsedMs(to, remainingM, step.sustainedSpeedMps);
  const gapM = Math.max(remainingM, distanceM - LINE_HALF_WIDTH_M);
  return { elapsedMs, coveredM, gapM, isFinal: Math.round(gapM) === 0 };
}

/** A step across a signal gap can include a wait after the line, which interpolation would count. */
function limitToApproachSpeed(
  crossing: PassageEstimate,
  step: MeasuredStep,
  finish: Checkpoint,
): PassageEstimate {
  const approachM = getDistanceM(step.from, finish);
  const isSignalGap = step.to.t - step.from.t >= MIN_SIGNAL_GAP_MS;
  if (!isSignalGap || !isAtLine(crossing, step) || approachM > MAX_PREDICTION_M) return crossing;
  const predictedMs = predictElapsedMs(step.from, approachM, step.priorSpeedMps);
  const elapsedMs = Math.min(crossing.elapsedMs, predictedMs);
  return { ...crossing, elapsedMs, isFinal: crossing.isFinal || elapsedMs <= step.to.elapsedMs };
}

/**
 * The finish is timed where the track crosses the line. Position noise can keep a runner who stops
 * on the line from crossing it, so a prediction made at the line is also the latest possible time.
 */
export function estimateFinishPassage(
  previous: PassageEstimate | null,
  step: MeasuredStep,
  finish: Checkpoint,
  direction: Vector,
): PassageEstimate | null {
  if (getClosestApproach(step.from, step.to, finish).distanceM >= getOuterRadiusM(finish)) {
    return previous;
  }

  const crossing = limitToApproachSpeed(estimateCrossing(step, finish, direction), step, finish);
  if (previous && isAtLine(previous, step) && previous.elapsedMs <= crossing.elapsedMs) {
    return { ...previous, isFinal: crossing.isFinal || previous.elapsedMs <= step.to.elapsedMs };
  }
  if (crossing.isFinal) return crossing;

  const isApproaching =
    !previous || (crossing.gapM < previous.gapM && step.recentSpeedMps >= MIN_APPROACH_SPEED_MPS);
  return isApproaching ? crossing : previous;
}

/** A tap on Finish at the line ends the race time. Further out the prediction stands, so it gains nothing. */
export function limitToEndOfRun(estimate: PassageEstimate, movingMs: number): PassageEstimate {
  if (estimate.gapM > MIN_LINE_TOLERANCE_M) return estimate;
  return { ...estimate, elapsedMs: Math.min(estimate.elapsedMs, movingMs) };
}
