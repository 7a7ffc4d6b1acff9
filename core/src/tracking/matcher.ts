import { createSquareTest, getDistanceM, type LatLng } from '../geo';
import { estimateFinishPassage, limitToEndOfRun } from './finishTiming';
import {
  estimateCheckpointPassage,
  type MeasuredStep,
  type PassageEstimate,
} from './passageTiming';
import { getOuterRadiusM, type PlannedCheckpoint, type TimingPlan } from './timingPlan';
import { getUnobservedAllowanceM } from './unobservedMovement';

/** The share of a leg that must be covered where the course comes near its end more than once. */
const MIN_LEG_FRACTION = 0.8;

/** The most that a leg's measured distance exceeds its length, as a share of that length. */
const MAX_LEG_FRACTION = 1.03;

/** Matches the track against the checkpoints in their order. */
export interface MatcherState {
  /** The moving time of each passage, indexed by checkpoint order; null for a skipped checkpoint. */
  elapsedMsByOrder: (number | null)[];
  /** The run's distance at the last passage. */
  legStartM: number;
  /** The checkpoint that the runner is near but has not passed yet. */
  approach: { order: number; estimate: PassageEstimate } | null;
}

/** The part of the race since the last passage. */
interface Leg {
  /** The `distanceFromStartM` of the checkpoint last passed. */
  fromM: number;
  coveredM: number;
}

export function createMatcher(): MatcherState {
  return { elapsedMsByOrder: [], legStartM: 0, approach: null };
}

/** GPS is cold at Start, so Start is passed at 0:00 if the track begins within reach of it. */
function inferStartPassage(
  { from, to, coveredM }: MeasuredStep,
  { checkpoints }: TimingPlan,
): PassageEstimate | null {
  const [start, next] = checkpoints;
  if (!start || !next) throw new RangeError('checkpoints must include Start and Finish');
  const gapM = getDistanceM(start, to);
  const isTrackBeginning = from.t === to.t;
  const isReachable = gapM <= getOuterRadiusM(start) + getUnobservedAllowanceM(to.elapsedMs);
  const isOnFirstLeg = gapM < next.distanceFromStartM - start.distanceFromStartM;
  if (!isTrackBeginning || !isReachable || !isOnFirstLeg) return null;
  return { elapsedMs: 0, coveredM: coveredM - gapM, gapM, isFinal: true };
}

/** On laps and out-and-backs, tells the visit that is due from an earlier one by the distance run. */
function isDue(checkpoint: PlannedCheckpoint, leg: Leg): boolean {
  if (checkpoint.earlierVisitM === null) return true;
  const earlierLegM = checkpoint.earlierVisitM - leg.fromM;
  const isEarlierVisitOver = earlierLegM < -2 * getOuterRadiusM(checkpoint);
  if (isEarlierVisitOver) return true;
  const legM = checkpoint.distanceFromStartM - leg.fromM;
  return leg.coveredM >= Math.max(MIN_LEG_FRACTION * legM, (earlierLegM + legM) / 2);
}

/**
 * An uncertain estimate stands once the runner has left the checkpoint. At the finish, and where the
 * course returns, it stands only after the whole leg: until then the visit that is due may follow.
 */
function canImproveEstimate(
  checkpoint: PlannedCheckpoint,
  isFinish: boolean,
  position: LatLng,
  leg: Leg,
): boolean {
  const outerRadiusM = getOuterRadiusM(checkpoint);
  if (getDistanceM(position, checkpoint) < outerRadiusM) return true;
  const maxLegM = MAX_LEG_FRACTION * (checkpoint.distanceFromStartM - leg.fromM) + outerRadiusM;
  return (isFinish || checkpoint.earlierVisitM !== null) && leg.coveredM < maxLegM;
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
  const startPassage = nextOrder === 0 ? inferStartPassage(step, plan) : null;
  if (startPassage) return recordPassage(matcher, 0, startPassage);

  const leg = {
    fromM: checkpoints[Math.max(0, nextOrder - 1)]?.distanceFromStartM ?? 0,
    coveredM: step.coveredM - matcher.legStartM,
  };
  const isWithinSquare = createSquareTest(step.to);
  const stepM = getDistanceM(step.from, step.to);

  for (const checkpoint of checkpoints.slice(nextOrder, nextOrder + 1 + maxSkipCount)) {
    const { order } = checkpoint;
    const previous = matcher.approach?.order === order ? matcher.approach.estimate : null;
    const isNear = isWithinSquare(checkpoint, stepM + getOuterRadiusM(checkpoint));
    if (!previous && !(isNear && isDue(checkpoint, leg))) continue;

    const isFinish = order === checkpoints.length - 1;
    const estimate = isFinish
      ? estimateFinishPassage(previous, step, checkpoint, finishDirection)
      : estimateCheckpointPassage(previous, step, checkpoint);
    if (!estimate) continue;
    if (!estimate.isFinal && canImproveEstimate(checkpoint, isFinish, step.to, leg)) {
      return { ...matcher, approach: { order, estimate } };
    }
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
