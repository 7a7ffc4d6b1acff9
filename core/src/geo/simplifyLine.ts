import simplify from 'simplify-js';

import { getVector } from './coordinates';
import { type LinePosition, toLatLng } from './line';

const INITIAL_TOLERANCE_M = 0.5;

/** On a periodic line, Douglas-Peucker takes quadratic time and recurses once for each point. */
const MAX_SLICE_LENGTH = 500;

interface ProjectedPoint {
  x: number;
  y: number;
  position: LinePosition;
}

function simplifyInSlices(points: ProjectedPoint[], toleranceM: number): ProjectedPoint[] {
  const keptPoints = points.slice(0, 1);
  for (let index = 0; index < points.length - 1; index += MAX_SLICE_LENGTH) {
    const slice = points.slice(index, index + MAX_SLICE_LENGTH + 1);
    // simplify-js returns the objects that it receives, although its types drop `position`.
    keptPoints.push(...(simplify(slice, toleranceM) as ProjectedPoint[]).slice(1));
  }
  return keptPoints;
}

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
    points = simplifyInSlices(points, toleranceM);
    toleranceM *= 2;
  }
  return points.map(({ position }) => position);
}
