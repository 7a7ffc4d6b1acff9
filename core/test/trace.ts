import { createFixesAlongLine, type FixOptions } from './fixes';
import { createLine, toPosition, type Vertex } from './geometry';
import {
  type Course,
  createTimingPlan,
  createTrackingState,
  type Fix,
  judgeEndedRun,
  type LinePosition,
  MS_PER_SECOND,
  type RaceTiming,
  reduceTrackPoints,
  type RunOutcome,
  type Segment,
  selectTrackPoints,
  type TimingPlan,
  type TrackingState,
} from '../src';

export const STARTED_AT = Date.parse('2027-03-06T09:00:00Z');

export interface Trace {
  segments: Segment[];
  fixes: Fix[];
}

interface Movement extends Omit<FixOptions, 'startedAt'> {
  line: LinePosition[];
  hasSignal?: boolean;
}

/** Moving along a line, standing with the run recording, or pausing. */
type Phase = Movement | { standSeconds: number } | { pauseSeconds: number };

export function moveNorth(fromM: number, toM: number, options: Partial<Movement> = {}): Movement {
  return { line: createLine([0, fromM], [0, toM]), ...options };
}

/** A noise-free recording of `phases`, one after another from `STARTED_AT`. */
export function createTrace(...phases: Phase[]): Trace {
  const fixes: Fix[] = [];
  const segments: Segment[] = [];
  let startedAt = STARTED_AT;
  let last: Fix = { t: STARTED_AT, ...toPosition([0, 0]), accuracyM: 5 };
  for (const phase of phases) {
    if ('pauseSeconds' in phase) {
      segments.push({ startedAt, endedAt: last.t });
      startedAt = last.t + phase.pauseSeconds * MS_PER_SECOND;
      last = { ...last, t: startedAt };
    } else if ('standSeconds' in phase) {
      for (let second = 0; second < phase.standSeconds; second += 1) {
        last = { ...last, t: last.t + MS_PER_SECOND };
        fixes.push(last);
      }
    } else {
      const lineFixes = createFixesAlongLine(phase.line, { ...phase, startedAt: last.t });
      if (phase.hasSignal !== false) fixes.push(...lineFixes);
      last = lineFixes.at(-1)!;
    }
  }
  return { segments: [...segments, { startedAt, endedAt: last.t }], fixes };
}

/** Moves each fix by the error that `getError` returns for its index. */
export function addErrors(trace: Trace, getError: (index: number) => Vertex): Trace {
  const origin = toPosition([0, 0]);
  const fixes = trace.fixes.map((fix, index) => {
    const { lat, lng } = toPosition(getError(index));
    return { ...fix, lat: fix.lat + lat - origin.lat, lng: fix.lng + lng - origin.lng };
  });
  return { ...trace, fixes };
}

/** Adds a slow drift of up to 4 m and a jitter of up to 0.7 m on each axis. */
export function addNoise(trace: Trace): Trace {
  return addErrors(trace, (index) => [
    4 * Math.sin(index / 9) + 0.7 * Math.sin(index * 2.3),
    4 * Math.sin(index / 13) + 0.7 * Math.sin(index * 1.7),
  ]);
}

/** Moves `count` consecutive fixes east, with their reported accuracy unchanged. */
export function addOutliers(trace: Trace, firstIndex: number, count: number, eastM: number): Trace {
  return addErrors(trace, (index) => [
    index >= firstIndex && index < firstIndex + count ? eastM : 0,
    0,
  ]);
}

/** The state after the last fix, with the run still open. */
export function reduceTrace(
  { segments, fixes }: Trace,
  plan: TimingPlan | null = null,
): TrackingState {
  return reduceTrackPoints(createTrackingState(), selectTrackPoints(fixes, segments, null), {
    segments,
    plan,
  });
}

export function createRaceTiming(course: Course): RaceTiming {
  return {
    plan: createTimingPlan(course),
    startWindowFrom: '2027-03-06T08:00:00Z',
    startWindowTo: '2027-03-06T10:00:00Z',
  };
}

export function finishTrace(trace: Trace, race: RaceTiming | null = null): RunOutcome {
  const state = reduceTrace(trace, race?.plan ?? null);
  return judgeEndedRun(state, {
    source: 'gps',
    segments: trace.segments,
    race,
    importedDistanceM: null,
  }).outcome;
}
