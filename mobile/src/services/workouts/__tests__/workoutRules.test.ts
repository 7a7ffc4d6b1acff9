import type { RaceSummary, RegistrationStatus } from '@chipless/core';
import { createFixesAlongLine } from '@chipless/core/test/fixes';
import { createStraightLine } from '@chipless/core/test/geometry';

import { getEligibleRaces, getWorkoutSegments, isUsableRoute } from '../workoutRules';

function toInterval([fromSecond, toSecond]: number[]) {
  return { startedAt: fromSecond! * 1000, endedAt: toSecond! * 1000 };
}

/** Lasts from second 100 to second 200. */
function createWorkout(pauses: number[][] = []) {
  return {
    sourceId: 'a',
    distanceM: 400,
    ...toInterval([100, 200]),
    pauses: pauses.map(toInterval),
  };
}

function getSegmentSeconds(...pauses: number[][]) {
  return getWorkoutSegments(createWorkout(pauses)).map(
    ({ startedAt, endedAt }) => `${startedAt / 1000}-${endedAt / 1000}`,
  );
}

function createRace(windowSeconds: number[], status: RegistrationStatus = 'registered') {
  const { startedAt, endedAt } = toInterval(windowSeconds);
  return {
    startWindowFrom: new Date(startedAt).toISOString(),
    startWindowTo: new Date(endedAt).toISOString(),
    registration: { status },
  } as RaceSummary;
}

describe('getWorkoutSegments', () => {
  test('splits a workout at each pause, in time order', () => {
    expect(getSegmentSeconds([150, 160], [110, 120])).toEqual(['100-110', '120-150', '160-200']);
  });

  test('merges overlapping and nested pauses', () => {
    expect(getSegmentSeconds([110, 150], [120, 130], [140, 160])).toEqual(['100-110', '160-200']);
  });

  test('makes no empty segment for a pause at either end', () => {
    expect(getSegmentSeconds([100, 110], [190, 200])).toEqual(['110-190']);
  });

  test('ignores pauses outside the workout', () => {
    expect(getSegmentSeconds([50, 60], [250, 260])).toEqual(['100-200']);
  });
});

describe('isUsableRoute', () => {
  const line = createStraightLine(100);

  test('accepts fixes with no reported accuracy', () => {
    const fixes = createFixesAlongLine(line, { startedAt: 100_000, accuracyM: null });

    expect(isUsableRoute(fixes, createWorkout())).toBe(true);
  });

  test('refuses a route whose fixes are all too inaccurate', () => {
    const fixes = createFixesAlongLine(line, { startedAt: 100_000, accuracyM: 65 });

    expect(isUsableRoute(fixes, createWorkout())).toBe(false);
  });

  test('refuses a route that lies outside the time of the workout', () => {
    const fixes = createFixesAlongLine(line, { startedAt: 300_000 });

    expect(isUsableRoute(fixes, createWorkout())).toBe(false);
  });
});

describe('getEligibleRaces', () => {
  test('requires the start, and not the end, to be inside the window', () => {
    const races = [createRace([0, 99]), createRace([0, 100]), createRace([101, 300])];

    expect(getEligibleRaces(createWorkout(), races)).toEqual([races[1]]);
  });

  test('allows another attempt after a DNF', () => {
    expect(getEligibleRaces(createWorkout(), [createRace([0, 300], 'dnf')])).toHaveLength(1);
  });

  test.each(['finished', 'dq'] as const)('excludes a race whose registration is %s', (status) => {
    expect(getEligibleRaces(createWorkout(), [createRace([0, 300], status)])).toEqual([]);
  });
});
