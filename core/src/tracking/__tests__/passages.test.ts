import { describe, expect, test } from 'vitest';

import {
  createDetourLine,
  createLine,
  createStraightLine,
  createTestCourse,
} from '../../../test/geometry';
import {
  addOutliers,
  createRaceTiming,
  createTrace,
  finishTrace,
  moveNorth,
  reduceTrace,
} from '../../../test/trace';
import { getRaceProgress } from '../../race';

const race = createRaceTiming(createTestCourse(createStraightLine(4000)));

function getPassageMs(trace, order) {
  const { passages } = getRaceProgress(reduceTrace(trace, race.plan), race.plan);
  return passages.find((passage) => passage.order === order)?.elapsedMs;
}

describe('a checkpoint', () => {
  test('is passed at the interpolated entry into its radius', () => {
    expect(getPassageMs(createTrace(moveNorth(0, 972)), 1)).toBe(242_500);
  });

  test('is passed at the closest approach when that is under twice its radius', () => {
    const trace = createTrace({ line: createLine([45, 0], [45, 1100]) });

    expect(getPassageMs(trace, 1)).toBe(250_000);
  });

  test('is passed inside a tunnel', () => {
    const trace = createTrace(
      moveNorth(0, 880),
      moveNorth(880, 1120, { hasSignal: false }),
      moveNorth(1120, 1200),
    );

    expect(getPassageMs(trace, 1)).toBe(242_500);
  });

  test('is not passed during a pause', () => {
    const trace = createTrace(moveNorth(0, 920), { pauseSeconds: 60 }, moveNorth(1080, 1200));

    expect(getPassageMs(trace, 1)).toBeUndefined();
  });

  test('is not passed in a car', () => {
    const trace = createTrace(
      moveNorth(0, 1300),
      moveNorth(1300, 2700, { speedMps: 14 }),
      moveNorth(2700, 4000),
    );

    expect(finishTrace(trace, race).missingCheckpointOrders).toEqual([2]);
  });

  test('is not passed by an outlier', () => {
    const trace = createTrace({ line: createLine([100, 0], [100, 1200]) });

    expect(getPassageMs(addOutliers(trace, 250, 1, -100), 1)).toBeUndefined();
  });
});

test('one signal gap can pass several checkpoints', () => {
  const trace = createTrace(
    moveNorth(0, 800),
    moveNorth(800, 3200, { hasSignal: false }),
    moveNorth(3200, 4000),
  );

  expect(finishTrace(trace, race).missingCheckpointOrders).toEqual([]);
});

describe('Start', () => {
  test('is passed at 0:00 when GPS is cold for the first 100 m', () => {
    const trace = createTrace(moveNorth(0, 100, { hasSignal: false }), moveNorth(100, 200));

    expect(getPassageMs(trace, 0)).toBe(0);
  });

  test('is passed at 0:00 when the first 20 fixes are 2 km off', () => {
    const trace = addOutliers(createTrace(moveNorth(0, 200)), 0, 20, 2000);

    expect(getPassageMs(trace, 0)).toBe(0);
  });

  test('is missing when the run begins 500 m into the course', () => {
    expect(finishTrace(createTrace(moveNorth(500, 4000)), race).missingCheckpointOrders).toEqual([
      0,
    ]);
  });

  test('leaves the race time running from the tap when it is reached later', () => {
    const trace = createTrace(moveNorth(-200, 4000));

    expect(finishTrace(trace, race).result.elapsedSeconds).toBe(1050);
  });
});

describe('after a missed checkpoint', () => {
  const trace = createTrace({ line: createDetourLine(4000, 2000, 100) });

  test('only that checkpoint is listed as missing', () => {
    expect(finishTrace(trace, race).missingCheckpointOrders).toEqual([2]);
  });

  test('the ranking keeps the last checkpoint before it', () => {
    const { rankedElapsedMs } = getRaceProgress(reduceTrace(trace, race.plan), race.plan);

    expect(rankedElapsedMs).toEqual([0, 242_500]);
  });

  test('a runner who returns to it and runs on from there has a valid result', () => {
    const correctedTrace = createTrace(
      { line: createDetourLine(3100, 2000, 100) },
      moveNorth(3100, 2000),
      moveNorth(2000, 4000),
    );

    expect(finishTrace(correctedTrace, race).rejectionReasons).toEqual([]);
  });
});
