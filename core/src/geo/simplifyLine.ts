import simplify from 'simplify-js';

import { getVector, type LatLng } from './coordinates';
import { type LinePosition, toLatLng } from './line';

const INITIAL_TOLERANCE_M = 0.5;

/** On a periodic line, Douglas-Peucker takes quadratic time and recurses once for each point. */
const MAX_SLICE_LENGTH = 500;

interface ProjectedPoint {
  x: number;
  y: number;
  position: LinePosition;
}

function projectPosition(origin: LatLng, position: LinePosition): ProjectedPoint {
  const { eastM, northM } = getVector(origin, toLatLng(position));
  return { x: eastM, y: northM, position };
}

function simplifyInSlices(
  line: LinePosition[],
  origin: LatLng,
  toleranceM: number,
): LinePosition[] {
  const keptPositions = line.slice(0, 1);
  for (let index = 0; index < line.length - 1; index += MAX_SLICE_LENGTH) {
    const points = line
      .slice(index, index + MAX_SLICE_LENGTH + 1)
      .map((position) => projectPosition(origin, position));
    // simplify-js returns the objects that it receives, although its types drop `position`.
    const keptPoints = simplify(points, toleranceM) as ProjectedPoint[];
    keptPositions.push(...keptPoints.slice(1).map(({ position }) => position));
  }
  return keptPositions;
}

/** Douglas-Peucker simplification to at most `maxPointCount` points. Both ends are always kept. */
export function simplifyLine(line: LinePosition[], maxPointCount: number): LinePosition[] {
  const [firstPosition] = line;
  if (!firstPosition || line.length <= maxPointCount) return line;

  const origin = toLatLng(firstPosition);
  let simplifiedLine = line;
  let toleranceM = INITIAL_TOLERANCE_M;
  while (simplifiedLine.length > Math.max(2, maxPointCount)) {
    simplifiedLine = simplifyInSlices(simplifiedLine, origin, toleranceM);
    toleranceM *= 2;
  }
  return simplifiedLine;
}

/** The lines share `maxPointCount` in proportion to their own point counts. */
export function simplifyLines(lines: LinePosition[][], maxPointCount: number): LinePosition[][] {
  const pointCount = lines.reduce((count, line) => count + line.length, 0);
  return lines.map((line) =>
    simplifyLine(line, Math.floor((maxPointCount * line.length) / pointCount)),
  );
}
