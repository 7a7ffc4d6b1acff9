import { expect, test } from 'vitest';

import { createLapLine, createLine, createStraightLine } from '../../../test/geometry';
import { addNoise, addOutliers, createTrace } from '../../../test/trace';
import { createRoute, MAX_ROUTE_POINT_COUNT } from '../route';
import { selectTrackPoints } from '../selectTrackPoints';

function createTraceRoute({ fixes, segments }) {
  return createRoute(selectTrackPoints(fixes, segments, null));
}

test('draws one line for each segment', () => {
  const trace = createTrace(
    { line: createStraightLine(40) },
    { pauseSeconds: 60 },
    { line: createLine([0, 100], [0, 120]) },
  );

  expect(createTraceRoute(trace).map((line) => line.length)).toEqual([11, 6]);
});

test('leaves out rejected points', () => {
  const trace = addOutliers(createTrace({ line: createStraightLine(40) }), 5, 1, 500);

  expect(createTraceRoute(trace)[0]).toHaveLength(10);
});

test('simplifies a 15,000-point track to the limit', () => {
  const [line] = createTraceRoute(addNoise(createTrace({ line: createLapLine(60_000, 1) })));

  expect(line.length).toBeGreaterThan(100);
  expect(line.length).toBeLessThanOrEqual(MAX_ROUTE_POINT_COUNT);
});
