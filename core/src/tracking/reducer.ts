import { addPaceSample, getSampledSpeedMps, type PaceSample } from './currentPace';
import { filterPoint, type FilterResult, type FilterState, flushFilter } from './filter';
import { advanceMatcher, createMatcher, flushMatcher, type MatcherState } from './matcher';
import {
  advanceOdometer,
  closeChord,
  getCoveredM,
  getRecentSpeedMps,
  type OdometerState,
} from './odometer';
import { getMovingMs } from './segments';
import { isNewFix } from './selectTrackPoints';
import type { TimingPlan } from './timingPlan';
import type { Segment, Step, TrackPoint } from './types';
import { getPausedMovementM } from './unobservedMovement';

/** A cold start or an underpass is shorter than this. */
const MAX_UNREPORTED_GAP_MS = 60_000;

/** Raise it when the reducer changes. The phone and the server then rebuild stored states from the points. */
const TRACKING_STATE_VERSION = 1;

/** Everything derived from the points so far, as plain JSON. It contains recent coordinates. */
export interface TrackingState {
  version: number;
  /** The time of the last point reduced, whether or not the filter accepted it. */
  lastPointT: number | null;
  filter: FilterState;
  odometer: OdometerState;
  paceSamples: PaceSample[];
  /** The moving time in long stretches with no accepted point. */
  gpsGapMs: number;
  /** Never skips a checkpoint, so a chance visit to a later one cannot spoil a complete run. */
  strictMatcher: MatcherState;
  /** Continues after a missed checkpoint, so that only real misses are listed. */
  skippingMatcher: MatcherState;
  /** Summed over the pauses before the finish passage. */
  pausedMovementM: number;
}

export interface TrackingContext {
  segments: Segment[];
  /** Null for a free run. */
  plan: TimingPlan | null;
}

export function createTrackingState(): TrackingState {
  return {
    version: TRACKING_STATE_VERSION,
    lastPointT: null,
    filter: { reference: null, candidates: [] },
    odometer: { distanceM: 0, anchor: null, recentPoints: [], kilometreElapsedMs: [] },
    paceSamples: [],
    gpsGapMs: 0,
    strictMatcher: createMatcher(),
    skippingMatcher: createMatcher(),
    pausedMovementM: 0,
  };
}

export function isCurrentTrackingState({ version }: TrackingState): boolean {
  return version === TRACKING_STATE_VERSION;
}

function getGpsGapMs({ odometer, gpsGapMs }: TrackingState, elapsedMs: number): number {
  const gapMs = elapsedMs - (odometer.recentPoints.at(-1)?.elapsedMs ?? 0);
  return gapMs > MAX_UNREPORTED_GAP_MS ? gpsGapMs + gapMs : gpsGapMs;
}

function reduceStep(state: TrackingState, step: Step, plan: TimingPlan | null): TrackingState {
  const odometer = advanceOdometer(state.odometer, step);
  const coveredM = getCoveredM(odometer);
  const paceSamples = addPaceSample(state.paceSamples, step.to.elapsedMs, coveredM);
  const gpsGapMs = getGpsGapMs(state, step.to.elapsedMs);
  const isRacing = plan && state.strictMatcher.elapsedMsByOrder.length < plan.checkpoints.length;
  if (!isRacing) return { ...state, odometer, paceSamples, gpsGapMs };

  const previousPoint = state.odometer.recentPoints.at(-1) ?? null;
  const measuredStep = {
    coveredM,
    recentSpeedMps: getRecentSpeedMps(odometer),
    sustainedSpeedMps: getSampledSpeedMps(paceSamples),
    priorSpeedMps: getSampledSpeedMps(state.paceSamples),
    ...step,
  };
  return {
    ...state,
    odometer,
    paceSamples,
    gpsGapMs,
    strictMatcher: advanceMatcher(state.strictMatcher, measuredStep, plan, 0),
    skippingMatcher: advanceMatcher(state.skippingMatcher, measuredStep, plan, Infinity),
    pausedMovementM: state.pausedMovementM + getPausedMovementM(previousPoint, step.to),
  };
}

function applyFilterResult(
  state: TrackingState,
  { filter, steps }: FilterResult,
  plan: TimingPlan | null,
): TrackingState {
  return steps.reduce((current, step) => reduceStep(current, step, plan), { ...state, filter });
}

function reducePoint(
  state: TrackingState,
  point: TrackPoint,
  context: TrackingContext,
): TrackingState {
  if (!isNewFix(point, state.lastPointT)) return state;
  const elapsedMs = getMovingMs(context.segments, point.t);
  // V8 makes a new hidden class for each object that adds a key after a spread, so the spread is last.
  const filterResult = filterPoint(state.filter, { elapsedMs, ...point });
  return applyFilterResult({ ...state, lastPointT: point.t }, filterResult, context.plan);
}

/** Adds `points`, which are in time order. Points that `state` already covers are ignored. */
export function reduceTrackPoints(
  state: TrackingState,
  points: TrackPoint[],
  context: TrackingContext,
): TrackingState {
  return points.reduce((current, point) => reducePoint(current, point, context), state);
}

/**
 * Settles what was waiting for later points: the last metres and a pending passage. Every segment
 * must be closed. To add late points, reduce them into the state from before this call.
 */
export function finishTracking(
  previous: TrackingState,
  { segments, plan }: TrackingContext,
): TrackingState {
  const state = applyFilterResult(previous, flushFilter(previous.filter), plan);
  const movingMs = getMovingMs(segments, Infinity);
  return {
    ...state,
    odometer: closeChord(state.odometer),
    gpsGapMs: getGpsGapMs(state, movingMs),
    strictMatcher: flushMatcher(state.strictMatcher, movingMs),
    skippingMatcher: flushMatcher(state.skippingMatcher, movingMs),
  };
}
