import { expect, test } from 'vitest';

import { createLine, createStraightLine, createTestCourse } from '../../../test/geometry';
import {
  addErrors,
  createRaceTiming,
  createTrace,
  finishTrace,
  moveNorth,
  reduceTrace,
} from '../../../test/trace';
import { getRaceProgress } from '../../race';

const line = createStraightLine(1000);
const race = createRaceTiming(createTestCourse(line));

function getFinishSeconds(trace) {
  return finishTrace(trace, race).result?.elapsedSeconds;
}

test('times the finish at the line, not at the edge of its radius', () => {
  expect(getFinishSeconds(createTrace({ line }))).toBe(250);
});

test('has the finish passage before the runner taps Finish', () => {
  const state = reduceTrace(createTrace({ line }), race.plan);

  expect(getRaceProgress(state, race.plan).finishElapsedMs).toBe(250_000);
});

test('keeps the time when the runner runs on', () => {
  expect(getFinishSeconds(createTrace({ line: createStraightLine(1500) }))).toBe(250);
});

test('is within 2 s for a runner who waits on the line while GPS places them 7 m short', () => {
  const trace = addErrors(createTrace({ line }, { standSeconds: 120 }), () => [0, -7]);

  expect(getFinishSeconds(trace)).toBe(252);
});

test('ignores drift across the line after the runner has stopped on it', () => {
  const trace = addErrors(createTrace({ line }, { standSeconds: 120 }), (index) => [
    0,
    Math.max(-7, (index - 360) / 10),
  ]);

  expect(getFinishSeconds(trace)).toBe(252);
});

test('leaves out a wait at the finish when the signal is lost for the last 80 m', () => {
  const { segments, fixes } = createTrace(moveNorth(0, 1004), { standSeconds: 60 });
  const receivedFixes = fixes.filter((_, second) => second <= 230 || second >= 295);

  expect(getFinishSeconds({ segments, fixes: receivedFixes })).toBe(250);
});

test('counts a stop 24 m before the line', () => {
  const trace = createTrace(
    { line: createStraightLine(976) },
    { standSeconds: 30 },
    { line: createLine([0, 976], [0, 1020]) },
  );

  expect(getFinishSeconds(trace)).toBe(280);
});

test('counts a walk over the last 28 m to within 3 s', () => {
  const trace = createTrace(
    { line: createStraightLine(972) },
    { line: createLine([0, 972], [0, 1020]), speedMps: 1.4 },
  );

  expect(Math.abs(getFinishSeconds(trace) - 263)).toBeLessThanOrEqual(3);
});

test('counts a sprint over the last 28 m', () => {
  const trace = createTrace(
    { line: createStraightLine(972) },
    { line: createLine([0, 972], [0, 1020]), speedMps: 7 },
  );

  expect(getFinishSeconds(trace)).toBe(247);
});

test('times a finish that passes 45 m wide', () => {
  expect(getFinishSeconds(createTrace({ line: createLine([45, 0], [45, 1100]) }))).toBe(250);
});

test('interpolates the finish between fixes that are 7 s apart', () => {
  expect(getFinishSeconds(createTrace({ line: createStraightLine(1100), intervalMs: 7000 }))).toBe(
    250,
  );
});

test('gains nothing from tapping Finish 40 m before the line', () => {
  expect(getFinishSeconds(createTrace({ line: createStraightLine(960) }))).toBe(250);
});

test('lists the finish as missing when the run stops 200 m short', () => {
  expect(
    finishTrace(createTrace({ line: createStraightLine(800) }), race).missingCheckpointOrders,
  ).toEqual([1]);
});

test('finds the line on a recorded course that ends in a cluster of points', () => {
  const cluster = createLine([0, 1005], [-5, 1005], [-5, 1000], [0, 1000], [0, 1005], [0, 1000]);
  const recordedRace = createRaceTiming(createTestCourse([...line, ...cluster], 2000));

  const { result } = finishTrace(createTrace({ line: createStraightLine(1100) }), recordedRace);

  expect(result.elapsedSeconds).toBe(250);
});

test('ignores a pass beside the finish before a final U-turn', () => {
  const uTurnLine = createLine([0, 0], [0, 940], [10, 940], [10, 890]);
  const uTurnRace = createRaceTiming(createTestCourse(uTurnLine));

  const { result } = finishTrace(createTrace({ line: uTurnLine }), uTurnRace);

  expect(result.elapsedSeconds).toBe(250);
});
