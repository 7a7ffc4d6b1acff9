import { expect, test } from 'vitest';

import { createLine, createStraightLine } from '../../../test/geometry';
import { addNoise, createTrace, reduceTrace } from '../../../test/trace';
import { getAveragePaceSecPerKm } from '../pace';
import { getCurrentPaceSecPerKm } from '../progress';
import { getMovingMs } from '../segments';

function getPaceAtEnd(trace) {
  return getCurrentPaceSecPerKm(reduceTrace(trace), getMovingMs(trace.segments, Infinity));
}

test('hides the average pace until 100 m', () => {
  expect([getAveragePaceSecPerKm(30_000, 99), getAveragePaceSecPerKm(30_000, 100)]).toEqual([
    null,
    300,
  ]);
});

test('hides the current pace until 100 m', () => {
  expect(getPaceAtEnd(createTrace({ line: createStraightLine(96) }))).toBeNull();
});

test('takes the current pace from the last 20 s only', () => {
  const trace = createTrace(
    { line: createStraightLine(400), speedMps: 2.5 },
    { line: createLine([0, 400], [0, 510]), speedMps: 5 },
  );

  expect(getPaceAtEnd(trace)).toBe(200);
});

test('has no current pace once the runner has stopped', () => {
  const trace = addNoise(createTrace({ line: createStraightLine(400) }, { standSeconds: 22 }));

  expect(getPaceAtEnd(trace)).toBeNull();
});

test('has no current pace once the signal is lost', () => {
  const trace = createTrace(
    { line: createStraightLine(400) },
    { line: createLine([0, 400], [0, 500]), hasSignal: false },
  );

  expect(getPaceAtEnd(trace)).toBeNull();
});
