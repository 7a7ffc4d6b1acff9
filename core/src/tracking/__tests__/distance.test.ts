import { describe, expect, test } from 'vitest';

import { createLapLine, createLine, createStraightLine } from '../../../test/geometry';
import {
  addNoise,
  addOutliers,
  createTrace,
  finishTrace,
  moveNorth,
  reduceTrace,
} from '../../../test/trace';
import { getTrackedDistanceM } from '../progress';

const kilometreTrace = createTrace({ line: createStraightLine(1000) });
const firstHalf = { line: createStraightLine(400) };
const middle = createLine([0, 400], [0, 600]);
const secondHalf = { line: createLine([0, 600], [0, 1000]) };

describe('noise', () => {
  test('measures a noisy run on a 400 m track within 1%', () => {
    const { distanceM } = finishTrace(addNoise(createTrace({ line: createLapLine(400, 10) })));

    expect(Math.abs(distanceM - 4000)).toBeLessThan(40);
  });

  test('measures a noisy 200 m walk within 3%', () => {
    const trace = addNoise(createTrace({ line: createStraightLine(200), speedMps: 1.3 }));

    expect(Math.abs(finishTrace(trace).distanceM - 200)).toBeLessThanOrEqual(6);
  });

  test('adds no distance in five minutes of standing', () => {
    const state = reduceTrace(addNoise(createTrace({ standSeconds: 300 })));

    expect(getTrackedDistanceM(state)).toBe(0);
  });
});

describe('limits', () => {
  test.each([
    { accuracyM: 25, expectedM: 1000 },
    { accuracyM: 26, expectedM: 0 },
    { accuracyM: null, expectedM: 1000 },
  ])('measures $expectedM m with an accuracy of $accuracyM', ({ accuracyM, expectedM }) => {
    const trace = createTrace({ line: createStraightLine(1000), accuracyM });

    expect(finishTrace(trace).distanceM).toBe(expectedM);
  });

  test.each([
    { speedKmh: 29, expectedM: 1000 },
    { speedKmh: 31, expectedM: 0 },
  ])('measures $expectedM m at $speedKmh km/h', ({ speedKmh, expectedM }) => {
    const trace = createTrace({ line: createStraightLine(1000), speedMps: speedKmh / 3.6 });

    expect(finishTrace(trace).distanceM).toBe(expectedM);
  });
});

describe('outliers', () => {
  test('ignores a single spike', () => {
    expect(finishTrace(addOutliers(kilometreTrace, 100, 1, 60)).distanceM).toBe(1000);
  });

  test('ignores ten consecutive fixes that are 300 m off', () => {
    expect(finishTrace(addOutliers(kilometreTrace, 100, 10, 300)).distanceM).toBe(1000);
  });

  test('loses only the first step when the first fix is 2 km off', () => {
    expect(finishTrace(addOutliers(kilometreTrace, 0, 1, 2000)).distanceM).toBe(996);
  });

  test('follows a lasting jump without adding its length', () => {
    expect(finishTrace(addOutliers(kilometreTrace, 100, Infinity, 2000)).distanceM).toBe(996);
  });

  test('ignores a bad first fix after a long signal gap', () => {
    const trace = createTrace(firstHalf, { line: middle, hasSignal: false }, secondHalf);

    expect(finishTrace(addOutliers(trace, 101, 1, 300)).distanceM).toBe(1000);
  });
});

describe('gaps', () => {
  test('counts a tunnel as a straight line', () => {
    const trace = createTrace(firstHalf, { line: middle, hasSignal: false }, secondHalf);

    expect(finishTrace(trace).distanceM).toBe(1000);
  });

  test.each([
    {
      position: 'in the middle',
      phases: [moveNorth(0, 400), moveNorth(400, 800, { hasSignal: false }), moveNorth(800, 900)],
    },
    {
      position: 'at the end',
      phases: [moveNorth(0, 400), moveNorth(400, 800, { hasSignal: false })],
    },
  ])('reports the length of a long gap $position', ({ phases }) => {
    expect(finishTrace(createTrace(...phases)).gpsGapSeconds).toBe(100);
  });

  test('does not report a pause as a gap', () => {
    expect(
      finishTrace(createTrace(firstHalf, { pauseSeconds: 120 }, secondHalf)).gpsGapSeconds,
    ).toBe(0);
  });

  test('adds nothing across a pause', () => {
    const trace = createTrace(firstHalf, { pauseSeconds: 120 }, secondHalf);

    expect(finishTrace(trace).distanceM).toBe(800);
  });

  test('measures a track with one fix a minute', () => {
    const trace = createTrace({ line: createStraightLine(960), intervalMs: 60_000 });

    expect(finishTrace(trace).distanceM).toBe(960);
  });
});

test('measures across the antimeridian', () => {
  const trace = createTrace({
    line: [
      [179.995, 0],
      [-179.995, 0],
    ],
  });

  expect(finishTrace(trace).distanceM).toBe(1112);
});
