import { getDistanceM } from '../geo';
import { estimateFinishPassage, limitToEndOfRun } from './finishTiming';
import {
  estimateCheckpointPassage,
  type MeasuredStep,
  type PassageEstimate,
} from './passageTiming';
import { getOuterRadiusM, type PlannedCheckpoint, type TimingPlan } from './timingPlan';
import type { TimedPoint } from './types';
import { getUnobservedAllowanceM } from './unobservedMovement';

/** The share of a leg that must be covered where the course comes near its end more than once. */
const MIN_LEG_FRACTION = 0.8;

/** Matches the track against the checkpoints in their order. */
export interface MatcherState {
  /** The moving time of each passage, indexed by checkpoint order; null for a skipped checkpoint. */
  elapsedMsByOrder: (number | null)[];
  /** The run's distance at the last passage. */
  legStartM: number;
  /** The checkpoint that the runner is near but has not passed yet. */
  approach: { order: number; estimate: PassageEstimate } | null;
}

export function createMatcher(): MatcherState {
  return { elapsedMsByOrder: [], legStartM: 0, approach: null };
}

/** GPS is cold at Start, so Start is passed at 0:00 if the first point can be reached from there. */
export function startMatcher(firstPoint: TimedPoint, { checkpoints }: TimingPlan): MatcherState {
  const [start, next] = checkpoints;
  if (!start || !next) throw new RangeError('checkpoints must include Start and Finish');
  const distanceM = getDistanceM(start, firstPoint);
  const isReachable =
    distanceM <= getOuterRadiusM(start) + getUnobservedAllowanceM(firstPoint.elapsedMs);
  const isOnFirstLeg = distanceM < next.distanceFromStartM - start.distanceFromStartM;
  if (!isReachable || !isOnFirstLeg) return createMatcher();
  // Negation would give -0, which JSON does not preserve.
  return { elapsedMsByOrder: [0], legStartM: 0 - distanceM, approach: null };
}

/** On laps and out-and-backs, tells the visit that is due from an earlier one by the distance run. */
function isDue(checkpoint: PlannedCheckpoint, lastPassedM: number, legCoveredM: number): boolean {
  if (checkpoint.earlierVisitM === null) return true;
  const earlierLegM = checkpoint.earlierVisitM - lastPassedM;
  const isEarlierVisitOver = earlierLegM < -2 * getOuterRadiusM(checkpoint);
  if (isEarlierVisitOver) return true;
  const legM = checkpoint.distanceFromStartM - lastPassedM;
  return legCoveredM >= Math.max(MIN_LEG_FRACTION * legM, (earlierLegM + legM) / 2);
}

function recordPassage(
  matcher: MatcherState,
  order: number,
  estimate: PassageEstimate,
): MatcherState {
  const { elapsedMsByOrder } = matcher;
  const skipped = new Array<null>(order - elapsedMsByOrder.length).fill(null);
  const elapsedMs = Math.max(Math.round(estimate.elapsedMs), elapsedMsByOrder.at(-1) ?? 0);
  return {
    elapsedMsByOrder: [...elapsedMsByOrder, ...skipped, elapsedMs],
    legStartM: estimate.coveredM,
    approach: null,
  };
}

/** Tests `step` against the next checkpoint and the `maxSkipCount` checkpoints after it. */
export function advanceMatcher(
  matcher: MatcherState,
  step: MeasuredStep,
  plan: TimingPlan,
  maxSkipCount: number,
): MatcherState {
  const { checkpoints, finishDirection } = plan;
  const nextOrder = matcher.elapsedMsByOrder.length;
  const lastPassedM = checkpoints[Math.max(0, nextOrder - 1)]?.distanceFromStartM ?? 0;

  for (const checkpoint of checkpoints.slice(nextOrder, nextOrder + 1 + maxSkipCount)) {
    const { order } = checkpoint;
    const previous = matcher.approach?.order === order ? matcher.approach.estimate : null;
    if (!previous && !isDue(checkpoint, lastPassedM, step.coveredM - matcher.legStartM)) continue;

    const estimate =
      order === checkpoints.length - 1
        ? estimateFinishPassage(previous, step, checkpoint, finishDirection)
        : estimateCheckpointPassage(previous, step, checkpoint);
    if (!estimate) continue;
    if (!estimate.isFinal) return { ...matcher, approach: { order, estimate } };
    // A step across a signal gap can pass several checkpoints.
    return advanceMatcher(recordPassage(matcher, order, estimate), step, plan, maxSkipCount);
  }
  return matcher;
}

/** Records the pending estimate when the run ends after `movingMs`. */
export function flushMatcher(matcher: MatcherState, movingMs: number): MatcherState {
  if (!matcher.approach) return matcher;
  const { order, estimate } = matcher.approach;
  return recordPassage(matcher, order, limitToEndOfRun(estimate, movingMs));
}
