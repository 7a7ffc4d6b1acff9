import type { Fix } from '@chipless/core';

import type { ClockOffsets } from '../runStorage/runRecord';

/** A smaller difference between the device clock and the monotonic clock may be drift. */
const MIN_STEP_MS = 1000;

/** A smaller difference between a fix and the device clock may be delivery latency. */
const MAX_SKEW_MS = 60_000;

/** A wrong fix clock lags by a constant, while late or cached fixes do not keep one lag for long. */
const MIN_SAMPLE_COUNT = 3;
const MIN_SAMPLE_SPAN_MS = 5000;
const MAX_LAG_SPREAD_MS = 2000;

/** Ten minutes of fixes, which bounds memory when no offset is ever confirmed. */
const MAX_BUFFERED_FIX_COUNT = 600;

export interface ClockReading {
  deviceMs: number;
  /** Never steps, but can stop while the phone sleeps, so it gives a lower bound of elapsed time. */
  monotonicMs: number;
}

/** How far the newest fix of one delivery was behind the run's time. */
interface LagSample {
  fixT: number;
  lagMs: number;
}

/** The run's time: the device clock, except that it never steps back. Only `offsets` is stored. */
export interface RunClock {
  offsets: ClockOffsets;
  nowMs: number;
  /** The monotonic clock at `nowMs`; null before the first reading of this process. */
  monotonicMs: number | null;
  /** The time of the newest plausible fix, also during a pause. */
  lastFixT: number;
  /** How far the device clock has stepped back since the last delivery. */
  recentStepMs: number;
  /** Consecutive deliveries that agree on a lag of more than `MAX_SKEW_MS`. */
  lagSamples: LagSample[];
  /** Fixes whose time is impossible, with their own timestamps, kept until an offset explains them. */
  bufferedFixes: Fix[];
}

/** `earliestMs` is the latest time that the run is known to have reached. */
export function createRunClock(offsets: ClockOffsets, earliestMs: number): RunClock {
  return {
    offsets,
    nowMs: earliestMs,
    monotonicMs: null,
    lastFixT: 0,
    recentStepMs: 0,
    lagSamples: [],
    bufferedFixes: [],
  };
}

/**
 * After a step back, expo-location withholds fixes until their timestamps have caught up. The device
 * clock has then caught up too, so only the monotonic clock shows the step.
 */
export function advanceClock(clock: RunClock, { deviceMs, monotonicMs }: ClockReading): RunClock {
  const { offsets } = clock;
  const nowMs = deviceMs + offsets.deviceMs;
  const minNowMs = clock.nowMs + Math.round(monotonicMs - (clock.monotonicMs ?? monotonicMs));
  const stepMs = minNowMs - nowMs;
  if (stepMs < MIN_STEP_MS) return { ...clock, nowMs: Math.max(nowMs, clock.nowMs), monotonicMs };
  return {
    ...clock,
    nowMs: minNowMs,
    monotonicMs,
    offsets: { ...offsets, deviceMs: offsets.deviceMs + stepMs },
    recentStepMs: clock.recentStepMs + stepMs,
  };
}

/** The time of a tap. It is never before a stored point, even when the fix clock is slightly ahead. */
export function getTapT({ nowMs, lastFixT }: RunClock): number {
  return Math.max(nowMs, lastFixT);
}

function getNewestT(fixes: Fix[]): number {
  return fixes.reduce((newestT, { t }) => Math.max(newestT, t), -Infinity);
}

function getLagMs({ nowMs, offsets }: RunClock, fixT: number): number {
  return nowMs - (fixT + offsets.fixMs);
}

function addFixOffset(clock: RunClock, deltaMs: number): RunClock {
  return { ...clock, offsets: { ...clock.offsets, fixMs: clock.offsets.fixMs + deltaMs } };
}

/** Fixes carry either the device's time, which stepped back with it, or satellite time. */
function resolveRecentStep(previous: RunClock, fixT: number): RunClock {
  const { recentStepMs } = previous;
  if (recentStepMs === 0) return previous;
  const clock = { ...previous, recentStepMs: 0 };
  return getLagMs(clock, fixT) > recentStepMs / 2 ? addFixOffset(clock, recentStepMs) : clock;
}

function addLagSample(samples: LagSample[], sample: LagSample): LagSample[] {
  if (Math.abs(sample.lagMs) <= MAX_SKEW_MS) return [];
  if (samples.some(({ lagMs }) => Math.abs(lagMs - sample.lagMs) > MAX_LAG_SPREAD_MS)) {
    return [sample];
  }
  return samples.every(({ fixT }) => fixT < sample.fixT) ? [...samples, sample] : samples;
}

/** The smallest lag contains the least delivery latency. */
function getConfirmedLagMs(samples: LagSample[]): number | null {
  const spanMs = (samples.at(-1)?.fixT ?? 0) - (samples[0]?.fixT ?? 0);
  if (samples.length < MIN_SAMPLE_COUNT || spanMs < MIN_SAMPLE_SPAN_MS) return null;
  return Math.min(...samples.map(({ lagMs }) => lagMs));
}

function shiftFixes(clock: RunClock, fixes: Fix[], earliestT: number): Fix[] {
  return fixes
    .map((fix) => ({ ...fix, t: fix.t + clock.offsets.fixMs }))
    .filter(({ t }) => earliestT <= t && t <= clock.nowMs + MAX_SKEW_MS);
}

/**
 * Converts one delivery to the run's time. Fixes before `earliestT` or far in the future are
 * buffered, and returned with the delivery that confirms an offset of the fix clock.
 */
export function correctFixTimes(
  previous: RunClock,
  deliveredFixes: Fix[],
  earliestT: number,
): { clock: RunClock; fixes: Fix[] } {
  if (deliveredFixes.length === 0) return { clock: previous, fixes: [] };
  const fixT = getNewestT(deliveredFixes);
  let clock = resolveRecentStep(previous, fixT);
  let lagSamples = addLagSample(clock.lagSamples, { fixT, lagMs: getLagMs(clock, fixT) });
  let candidateFixes = deliveredFixes;

  const confirmedLagMs = getConfirmedLagMs(lagSamples);
  if (confirmedLagMs !== null) {
    clock = addFixOffset(clock, confirmedLagMs);
    lagSamples = [];
    candidateFixes = [...clock.bufferedFixes, ...deliveredFixes];
  }

  const fixes = shiftFixes(clock, candidateFixes, earliestT);
  const bufferedFixes =
    fixes.length > 0
      ? []
      : [...clock.bufferedFixes, ...deliveredFixes].slice(-MAX_BUFFERED_FIX_COUNT);
  const lastFixT = Math.max(clock.lastFixT, getNewestT(fixes));
  return { clock: { ...clock, lastFixT, lagSamples, bufferedFixes }, fixes };
}
