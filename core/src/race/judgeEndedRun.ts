import type { RunSource, RunStatus } from '../api';
import {
  finishTracking,
  getLastAcceptedPoint,
  getMovingMs,
  getRunTotals,
  type Segment,
  type TrackingState,
} from '../tracking';
import { getRunOutcome, type RaceTiming, type RunOutcome } from './runOutcome';

interface EndedRecording {
  source: RunSource;
  /** All closed. */
  segments: Segment[];
  race: RaceTiming | null;
  /** The health store's total. */
  importedDistanceM: number | null;
}

interface Judgement {
  status: RunStatus;
  outcome: RunOutcome;
  finalState: TrackingState;
}

/** Such a run has the health store's distance, and cannot count for a race. */
export function isImportWithoutRoute(source: RunSource, state: TrackingState): boolean {
  return source === 'health_import' && getLastAcceptedPoint(state) === null;
}

function getEndedStatus(race: RaceTiming | null, { result }: RunOutcome): RunStatus {
  if (!race) return 'finished';
  return result ? 'submitted' : 'rejected';
}

/** `state` covers every point of the run. The phone and the server both call this, so they agree. */
export function judgeEndedRun(
  state: TrackingState,
  { source, segments, race, importedDistanceM }: EndedRecording,
): Judgement {
  const movingMs = getMovingMs(segments, Infinity);
  const finalState = finishTracking(state, { segments, plan: race?.plan ?? null });
  const trackedOutcome = getRunOutcome(finalState, { segments, movingMs, race });
  const outcome = isImportWithoutRoute(source, state)
    ? { ...trackedOutcome, ...getRunTotals(importedDistanceM ?? 0, movingMs), gpsGapSeconds: 0 }
    : trackedOutcome;
  return { status: getEndedStatus(race, outcome), outcome, finalState };
}
