import { describe, expect, test } from 'vitest';

import { createLapLine, createLine, createStraightLine, toPosition } from '../../../test/geometry';
import { getDistanceM, getPositionAtOffset, measureLine, toLatLng } from '../../geo';
import { createCheckpoints, generateCheckpoints } from '../checkpoints';
import { createCourseLine, trimCourse } from '../courseLine';
import { deleteCheckpoint, moveCheckpoint, shiftCheckpoint } from '../editCheckpoints';

function createCourse(line, spacingM = 1000) {
  const courseLine = createCourseLine(line);
  return { ...courseLine, checkpoints: generateCheckpoints(courseLine, spacingM) };
}

function getDistancesM(checkpoints) {
  return checkpoints.map(({ distanceFromStartM }) => distanceFromStartM);
}

const course = createCourse(createStraightLine(3000));

describe('generateCheckpoints', () => {
  test.each([4950, 5000, 5070, 5250])('gives %i m five checkpoints and the finish', (lengthM) => {
    const { checkpoints } = createCourse(createStraightLine(lengthM));

    expect(getDistancesM(checkpoints)).toEqual([0, 1000, 2000, 3000, 4000, lengthM]);
  });

  test('keeps a checkpoint over a quarter of the spacing before the finish', () => {
    const { checkpoints } = createCourse(createStraightLine(1251));

    expect(getDistancesM(checkpoints)).toEqual([0, 1000, 1251]);
  });

  test('gives only Start and Finish when the spacing exceeds the length', () => {
    const { checkpoints } = createCourse(createStraightLine(200), 5000);

    expect(getDistancesM(checkpoints)).toEqual([0, 200]);
  });

  test('spreads the measured length over a simplified line that is shorter', () => {
    const checkpoints = generateCheckpoints(
      { line: createStraightLine(1800), lengthM: 2000 },
      1000,
    );

    expect(getDistanceM(checkpoints[1], toPosition([0, 900]))).toBeLessThan(0.1);
  });

  test('allows 500 checkpoints', () => {
    expect(createCourse(createStraightLine(99_800), 200).checkpoints).toHaveLength(500);
  });

  test('refuses a spacing that gives 501 checkpoints', () => {
    expect(() => createCourse(createStraightLine(100_000), 200)).toThrow('gives 501 checkpoints');
  });
});

describe('createCheckpoints', () => {
  test.each([
    ['out of order', [0, 2000, 1000, 3000], 'at least 50 m after the one at 2000 m'],
    ['under 50 m apart', [0, 49, 3000], 'at least 50 m after the one at 0 m'],
    ['past the end', [0, 3001], 'past the end of the 3000 m course'],
    ['that span under 200 m', [100, 299], 'Finish must be at least 200 m after Start'],
  ])('refuses checkpoints %s', (_title, distancesM, expectedMessage) => {
    expect(() => createCheckpoints(course, distancesM)).toThrow(expectedMessage);
  });
});

describe('moveCheckpoint', () => {
  test('snaps to the nearest point of the course', () => {
    const checkpoints = moveCheckpoint(course, 1, toPosition([80, 1400]));

    expect(checkpoints).toEqual(createCheckpoints(course, [0, 1400, 2000, 3000]));
  });

  test.each([
    ['next', 2900, 1950],
    ['previous', -500, 50],
  ])('stops 50 m short of the %s checkpoint', (_title, northM, expectedM) => {
    const checkpoints = moveCheckpoint(course, 1, toPosition([0, northM]));

    expect(checkpoints[1].distanceFromStartM).toBe(expectedM);
  });

  test('moves Start', () => {
    const checkpoints = moveCheckpoint(course, 0, toPosition([0, 80]));

    expect(getDistancesM(checkpoints)).toEqual([80, 1000, 2000, 3000]);
  });

  test('stays on the lap where the checkpoint is', () => {
    const laps = createCourse(createLapLine(400, 25), 5000);
    const position = getPositionAtOffset(measureLine(laps.line), 240);

    expect(moveCheckpoint(laps, 1, position)[1].distanceFromStartM).toBe(5040);
  });

  test('stays on the outward leg when the return leg is a few metres nearer', () => {
    const outAndBack = createCourse(createLine([0, 0], [0, 1300], [4, 1300], [4, 0]));

    const checkpoints = moveCheckpoint(outAndBack, 1, toPosition([5, 1050]));

    expect(checkpoints[1].distanceFromStartM).toBe(1050);
  });
});

describe('shiftCheckpoint', () => {
  test('moves the checkpoint along the course', () => {
    expect(shiftCheckpoint(course, 2, -10)).toEqual(
      createCheckpoints(course, [0, 1000, 1990, 3000]),
    );
  });

  test('keeps Finish on the line', () => {
    expect(shiftCheckpoint(course, 3, 10)).toEqual(course.checkpoints);
  });

  test.each([
    ['Start', 0, 1000, [300, 500]],
    ['Finish', 1, -1000, [0, 200]],
  ])('stops %s where the race is 200 m long', (_title, order, deltaM, expectedDistancesM) => {
    const shortCourse = createCourse(createStraightLine(500));

    expect(getDistancesM(shiftCheckpoint(shortCourse, order, deltaM))).toEqual(expectedDistancesM);
  });
});

describe('deleteCheckpoint', () => {
  test('renumbers the later checkpoints', () => {
    expect(deleteCheckpoint(course.checkpoints, 1)).toEqual(
      createCheckpoints(course, [0, 2000, 3000]),
    );
  });

  test.each([
    ['Start', 0],
    ['Finish', 3],
  ])('keeps %s', (_title, order) => {
    expect(deleteCheckpoint(course.checkpoints, order)).toEqual(course.checkpoints);
  });
});

describe('trimCourse', () => {
  const trimmed = trimCourse({
    ...course,
    checkpoints: createCheckpoints(course, [80, 1000, 2900]),
  });

  test('puts Start at 0 and Finish at the length', () => {
    expect(getDistancesM(trimmed.checkpoints)).toEqual([0, 920, 2820]);
    expect(trimmed.lengthM).toBe(2820);
  });

  test('ends the line at Start and at Finish', () => {
    expect(getDistanceM(toLatLng(trimmed.line[0]), toPosition([0, 80]))).toBeLessThan(0.1);
    expect(getDistanceM(toLatLng(trimmed.line.at(-1)), toPosition([0, 2900]))).toBeLessThan(0.1);
  });
});
