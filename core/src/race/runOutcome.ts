import type { RaceResult, Run } from '../api';
import { getRaceDistanceM } from '../course';
import { MS_PER_SECOND } from '../time';
import {
  getAveragePaceSecPerKm,
  getEpochMsAtElapsed,
  getPausedMs,
  getRunTotals,
  getTrackedDistanceM,
  type RunTotals,
  type Segment,
  type TimingPlan,
  type TrackingState,
} from '../tracking';
import { getRaceProgress } from './raceProgress';
import { getClosingMs, getStartWindowPhase, type RaceSchedule } from './raceStatus';
import { getCheckpointSplits, getKilometreSplits, toOfficialSeconds } from './splits';
import { getVerdict } from './validity';

/** What timing a run needs to know of its race. */
export interface RaceTiming extends RaceSchedule {
  plan: TimingPlan;
}

/** The figures of a run. They contain no coordinate, so they outlive the track. */
export type RunOutcome = RunTotals &
  Pick<
    Run,
    | 'gpsGapSeconds'
    | 'splits'
    | 'passages'
    | 'finishOrder'
    | 'result'
    | 'rejectionReasons'
    | 'missingCheckpointOrders'
  >;

export function getPausedSeconds(segments: Segment[], elapsedMs: number): number {
  return Math.round(getPausedMs(segments, elapsedMs) / MS_PER_SECOND);
}

/** Whether the race had closed when the run's moving time was `elapsedMs`, by its recorded times. */
export function isAfterClosing(
  race: RaceSchedule,
  segments: Segment[],
  elapsedMs: number,
): boolean {
  return getEpochMsAtElapsed(segments, elapsedMs) > getClosingMs(race);
}

function getRaceResult(finishElapsedMs: number, segments: Segment[], plan: TimingPlan): RaceResult {
  const elapsedSeconds = toOfficialSeconds(finishElapsedMs);
  const raceDistanceM = getRaceDistanceM(plan.checkpoints);
  return {
    elapsedSeconds,
    paceSecPerKm: getAveragePaceSecPerKm(elapsedSeconds * MS_PER_SECOND, raceDistanceM),
    pausedSeconds: getPausedSeconds(segments, finishElapsedMs),
  };
}

/** For a run that has ended, `state` is the return value of `finishTracking`. */
export function getRunOutcome(
  state: TrackingState,
  { segments, movingMs, race }: { segments: Segment[]; movingMs: number; race: RaceTiming | null },
): RunOutcome {
  const totals = getRunTotals(getTrackedDistanceM(state), movingMs);
  const freeRunOutcome = {
    ...totals,
    gpsGapSeconds: Math.floor(state.gpsGapMs / MS_PER_SECOND),
    splits: getKilometreSplits(state, totals),
    passages: [],
    finishOrder: null,
    result: null,
    rejectionReasons: [],
    missingCheckpointOrders: [],
  };
  if (!race) return freeRunOutcome;

  const { plan } = race;
  const progress = getRaceProgress(state, plan);
  const { finishElapsedMs } = progress;
  const { isValid, ...rejection } = getVerdict(progress, plan, {
    hasStartedInWindow: getStartWindowPhase(race, getEpochMsAtElapsed(segments, 0)) === 'open',
    hasFinishedAfterClosing:
      finishElapsedMs !== null && isAfterClosing(race, segments, finishElapsedMs),
  });
  const passages = progress.passages.map(({ order, elapsedMs }) => ({
    order,
    passedAt: new Date(getEpochMsAtElapsed(segments, elapsedMs)).toISOString(),
    elapsedSeconds: toOfficialSeconds(elapsedMs),
  }));
  const outcome = {
    ...freeRunOutcome,
    ...rejection,
    passages,
    finishOrder: plan.checkpoints.length - 1,
  };
  if (!isValid || finishElapsedMs === null) return outcome;
  return {
    ...outcome,
    result: getRaceResult(finishElapsedMs, segments, plan),
    splits: getCheckpointSplits(progress.rankedElapsedMs, plan.checkpoints),
  };
}
