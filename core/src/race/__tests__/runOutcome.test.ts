import { describe, expect, test } from 'vitest';

import { createStraightLine, createTestCourse } from '../../../test/geometry';
import {
  addOutliers,
  createRaceTiming,
  createTrace,
  finishTrace,
  moveNorth,
  reduceTrace,
} from '../../../test/trace';
import { getRaceProgress } from '../raceProgress';

const race = createRaceTiming(createTestCourse(createStraightLine(2000)));
const pause = { pauseSeconds: 90 };

describe('a result', () => {
  test('rounds the time up to the whole second', () => {
    const trace = createTrace(moveNorth(0, 2100, { speedMps: 3.999 }));

    expect(finishTrace(trace, race).result.elapsedSeconds).toBe(501);
  });

  test('reports paused time apart from the race time', () => {
    const trace = createTrace(moveNorth(0, 400), pause, moveNorth(400, 2000));

    expect(finishTrace(trace, race).result).toMatchObject({
      elapsedSeconds: 500,
      pausedSeconds: 90,
    });
  });

  test('takes its pace from the race distance, not the distance run', () => {
    expect(finishTrace(createTrace(moveNorth(-400, 2000)), race).result.paceSecPerKm).toBe(300);
  });

  test('has the same pace in every split at a constant speed', () => {
    const { splits } = finishTrace(createTrace(moveNorth(0, 2000, { speedMps: 5 })), race);

    expect(splits.map(({ paceSecPerKm }) => paceSecPerKm)).toEqual([200, 200]);
  });

  test('is rejected when the run started before the window opened', () => {
    const laterRace = { ...race, startWindowFrom: '2027-03-06T09:00:01Z' };

    expect(finishTrace(createTrace(moveNorth(0, 2000)), laterRace).rejectionReasons).toEqual([
      'outside_start_window',
    ]);
  });
});

describe('movement during pauses', () => {
  test('is allowed up to 100 m', () => {
    const trace = createTrace(moveNorth(0, 400), pause, moveNorth(496, 2000));

    expect(finishTrace(trace, race).rejectionReasons).toEqual([]);
  });

  test('is summed over all pauses', () => {
    const trace = createTrace(
      moveNorth(0, 400),
      pause,
      moveNorth(460, 700),
      pause,
      moveNorth(760, 2000),
    );

    expect(finishTrace(trace, race).rejectionReasons).toEqual(['moved_while_paused']);
  });

  test('is allowed up to 1% of a long course', () => {
    const longRace = createRaceTiming(createTestCourse(createStraightLine(20_000)));
    const trace = createTrace(moveNorth(0, 400), pause, moveNorth(580, 20_000));

    expect(finishTrace(trace, longRace).rejectionReasons).toEqual([]);
  });

  test('does not count after the finish passage', () => {
    const trace = createTrace(moveNorth(0, 2020), pause, moveNorth(2400, 2500));

    expect(finishTrace(trace, race).rejectionReasons).toEqual([]);
  });

  test('does not include running without a signal after Resume', () => {
    const trace = createTrace(
      moveNorth(0, 400),
      pause,
      moveNorth(400, 700, { hasSignal: false }),
      moveNorth(700, 2000),
    );

    expect(finishTrace(trace, race).rejectionReasons).toEqual([]);
  });

  test('is not inferred from one bad fix after Resume', () => {
    const trace = createTrace(moveNorth(0, 400), pause, moveNorth(400, 2000));

    expect(finishTrace(addOutliers(trace, 101, 1, 300), race).rejectionReasons).toEqual([]);
  });

  test('is suspected on the first fix after Resume', () => {
    const state = reduceTrace(
      createTrace(moveNorth(0, 400), pause, moveNorth(700, 700)),
      race.plan,
    );

    expect(getRaceProgress(state, race.plan).isPausedMovementSuspected).toBe(true);
  });
});

test('splits a free run by kilometre, with the remainder last', () => {
  expect(finishTrace(createTrace(moveNorth(0, 2400))).splits).toEqual([
    { order: 1, distanceM: 1000, seconds: 250, paceSecPerKm: 250 },
    { order: 2, distanceM: 1000, seconds: 250, paceSecPerKm: 250 },
    { order: 3, distanceM: 400, seconds: 100, paceSecPerKm: 250 },
  ]);
});
