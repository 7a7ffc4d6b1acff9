import simplify from 'simplify-js';

import { getVector } from './coordinates';
import { type LinePosition, toLatLng } from './line';

const INITIAL_TOLERANCE_M = 0.5;

/** Douglas-Peucker simplification to at most `maxPointCount` points. Both ends are always kept. */
export function simplifyLine(line: LinePosition[], maxPointCount: number): LinePosition[] {
  const [firstPosition] = line;
  if (!firstPosition || line.length <= maxPointCount) return line;

  const origin = toLatLng(firstPosition);
  let points = line.map((position) => {
    const { eastM, northM } = getVector(origin, toLatLng(position));
    return { x: eastM, y: northM, position };
  });
  let toleranceM = INITIAL_TOLERANCE_M;
  while (points.length > Math.max(2, maxPointCount)) {
    // simplify-js returns the objects that it receives, although its types drop `position`.
    points = simplify(points, toleranceM) as typeof points;
    toleranceM *= 2;
  }
  return points.map(({ position }) => position);
}
