import { describe, expect, test } from 'vitest';

import { createLapLine, createLine, createTestCourse } from '../../../test/geometry';
import { addNoise, createRaceTiming, createTrace, finishTrace } from '../../../test/trace';

describe.each([
  { lapM: 400, lapCount: 25, spacingM: 200 },
  { lapM: 400, lapCount: 25, spacingM: 1000 },
  { lapM: 400, lapCount: 25, spacingM: 2000 },
  { lapM: 400, lapCount: 25, spacingM: 5000 },
  { lapM: 2000, lapCount: 5, spacingM: 2000 },
  { lapM: 2500, lapCount: 4, spacingM: 5000 },
])('$lapCount laps of $lapM m with a spacing of $spacingM m', ({ lapM, lapCount, spacingM }) => {
  const race = createRaceTiming(createTestCourse(createLapLine(lapM, lapCount), spacingM));

  function runLaps(count) {
    return finishTrace(addNoise(createTrace({ line: createLapLine(lapM, count) })), race);
  }

  test('times the last lap, although the runner adds another', () => {
    expect(Math.abs(runLaps(lapCount + 1).result.elapsedSeconds - 2500)).toBeLessThanOrEqual(2);
  });

  test('rejects a run that is one lap short', () => {
    expect(runLaps(lapCount - 1).missingCheckpointOrders).toContain(10_000 / spacingM);
  });
});

describe('a loop', () => {
  const line = createLapLine(3000, 1);
  const race = createRaceTiming(createTestCourse(line));

  test('is not finished by standing at the start', () => {
    const trace = addNoise(createTrace({ standSeconds: 900 }));

    expect(finishTrace(trace, race).missingCheckpointOrders).toEqual([1, 2, 3]);
  });

  test('is not valid in reverse', () => {
    const trace = createTrace({ line: [...line].reverse() });

    expect(finishTrace(trace, race).rejectionReasons).toEqual(['missing_checkpoints']);
  });

  test('requires no distance on a leg that comes near its checkpoint only once', () => {
    const windingLine = createLine(
      [0, 0],
      [0, 1000],
      [400, 1000],
      [400, 1200],
      [0, 1200],
      [0, 2200],
    );
    const trace = createTrace(
      { line: windingLine.slice(0, 2) },
      { line: windingLine.slice(1, 5), hasSignal: false },
      { line: windingLine.slice(4) },
    );

    expect(
      finishTrace(trace, createRaceTiming(createTestCourse(windingLine))).rejectionReasons,
    ).toEqual([]);
  });
});

describe('an out-and-back', () => {
  const line = createLine([0, 0], [0, 2500], [0, 0]);
  const race = createRaceTiming(createTestCourse(line));

  test('times two checkpoints on one spot on the way out and on the way back', () => {
    const { passages } = finishTrace(createTrace({ line }), race);

    expect(passages.map(({ elapsedSeconds }) => elapsedSeconds)).toEqual([
      0, 243, 493, 743, 993, 1250,
    ]);
  });

  test('rejects a runner who turns 300 m early', () => {
    const trace = createTrace({ line: createLine([0, 0], [0, 2200], [0, 0]) });

    expect(finishTrace(trace, race).missingCheckpointOrders).toEqual([3]);
  });
});

test('ignores a pass at 65 m from the finish, although noise brings it under 60 m', () => {
  const line = createLine([0, 0], [0, 800], [65, 800], [65, 665]);
  const trace = createTrace({ line: createLine([8, 0], [8, 800], [73, 800], [73, 600]) });

  const { result } = finishTrace(trace, createRaceTiming(createTestCourse(line)));

  expect(result.elapsedSeconds).toBe(250);
});

test('prefers the due pass to a wide one from the opposite straight of a track', () => {
  const lap = createLine([0, 0], [0, 63], [74, 63], [74, -63], [0, -63], [0, 0]);
  const innerLap = createLine([0, 0], [0, 72], [56, 72], [56, -72], [0, -72], [0, 0]);
  const race = createRaceTiming(createTestCourse([...lap, ...lap, ...lap], 200));

  const { result } = finishTrace(createTrace({ line: [...innerLap, ...lap, ...lap] }), race);

  expect(result.elapsedSeconds).toBe(300);
});
