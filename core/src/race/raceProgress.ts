import { getRaceDistanceM } from '../course';
import type { TimingPlan, TrackingState } from '../tracking';
import type { MatcherState } from '../tracking/matcher';
import { getCoveredM } from '../tracking/odometer';
import { getPausedMovementM } from '../tracking/unobservedMovement';

/** The movement allowed during pauses is the greater of these two. */
const MIN_PAUSED_MOVEMENT_LIMIT_M = 100;
const PAUSED_MOVEMENT_LIMIT_FRACTION = 0.01;

interface Passage {
  order: number;
  elapsedMs: number;
}

export interface RaceProgress {
  passages: Passage[];
  /** The times of the passages with no checkpoint missing before them, indexed by order. */
  rankedElapsedMs: number[];
  /** The checkpoints that were missed on the way to a later passage. */
  skippedOrders: number[];
  /** The checkpoint after the last passage; null once the finish is passed. */
  nextOrder: number | null;
  /** The distance run since the last passage. */
  legCoveredM: number;
  finishElapsedMs: number | null;
  hasMovedWhilePaused: boolean;
  /** Like `hasMovedWhilePaused`, but already on the first, unconfirmed point after Resume. */
  isPausedMovementSuspected: boolean;
}

function listPassages({ elapsedMsByOrder }: MatcherState): Passage[] {
  return elapsedMsByOrder.flatMap((elapsedMs, order) =>
    elapsedMs === null ? [] : { order, elapsedMs },
  );
}

function selectBestMatcher({ strictMatcher, skippingMatcher }: TrackingState): MatcherState {
  const skippingPassageCount = listPassages(skippingMatcher).length;
  return skippingPassageCount > strictMatcher.elapsedMsByOrder.length
    ? skippingMatcher
    : strictMatcher;
}

export function getPausedMovementLimitM({ checkpoints }: TimingPlan): number {
  const courseLengthM = getRaceDistanceM(checkpoints);
  return Math.max(MIN_PAUSED_MOVEMENT_LIMIT_M, PAUSED_MOVEMENT_LIMIT_FRACTION * courseLengthM);
}

/** A constant-time test for the per-fix path; `getRaceProgress` grows with the passage count. */
export function hasNewPassage(before: TrackingState, after: TrackingState): boolean {
  return (['strictMatcher', 'skippingMatcher'] as const).some(
    (matcher) => after[matcher].elapsedMsByOrder.length > before[matcher].elapsedMsByOrder.length,
  );
}

export function getRaceProgress(state: TrackingState, plan: TimingPlan): RaceProgress {
  const matcher = selectBestMatcher(state);
  const { elapsedMsByOrder } = matcher;
  const passages = listPassages(matcher);
  const finishElapsedMs = elapsedMsByOrder[plan.checkpoints.length - 1] ?? null;

  const [candidate] = state.filter.candidates;
  const unconfirmedM =
    candidate && finishElapsedMs === null
      ? getPausedMovementM(state.filter.reference, candidate)
      : 0;
  const limitM = getPausedMovementLimitM(plan);
  return {
    passages,
    rankedElapsedMs: passages
      .filter(({ order }, index) => order === index)
      .map(({ elapsedMs }) => elapsedMs),
    skippedOrders: elapsedMsByOrder.flatMap((elapsedMs, order) =>
      elapsedMs === null ? order : [],
    ),
    nextOrder: finishElapsedMs === null ? elapsedMsByOrder.length : null,
    legCoveredM: getCoveredM(state.odometer) - matcher.legStartM,
    finishElapsedMs,
    hasMovedWhilePaused: state.pausedMovementM > limitM,
    isPausedMovementSuspected: state.pausedMovementM + unconfirmedM > limitM,
  };
}
