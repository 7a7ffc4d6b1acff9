import {
  getDistanceM,
  type LinePosition,
  simplifyLines,
  toLinePosition,
  type TrackPoint,
} from '@chipless/core';

/** Further than a stationary receiver drifts, and about 4 s of running between redraws. */
const MIN_SPACING_M = 15;

/** The map's scale shrinks as the run grows, so the spacing is also this share of its distance. */
const MIN_SPACING_FRACTION = 0.001;

/** At this size the route is simplified to half, so its cost does not grow with the run. */
const MAX_POSITION_COUNT = 500;

/** The outline that the Run screen draws. Unlike `createRoute`, it never reads the point log. */
export interface LiveRoute {
  lines: LinePosition[][];
  lastPoint: TrackPoint | null;
}

export function createLiveRoute(): LiveRoute {
  return { lines: [], lastPoint: null };
}

function limitPositionCount(lines: LinePosition[][]): LinePosition[][] {
  if (lines.flat().length <= MAX_POSITION_COUNT) return lines;
  return simplifyLines(lines, MAX_POSITION_COUNT / 2);
}

/** Returns `route` itself when `point`, which is `distanceM` into the run, adds nothing to it. */
export function extendLiveRoute(route: LiveRoute, point: TrackPoint, distanceM: number): LiveRoute {
  const { lines, lastPoint } = route;
  const position = toLinePosition(point);
  if (lastPoint?.segment !== point.segment)
    return { lines: [...lines, [position]], lastPoint: point };
  const spacingM = Math.max(MIN_SPACING_M, MIN_SPACING_FRACTION * distanceM);
  if (getDistanceM(lastPoint, point) < spacingM) return route;

  const lastLine = [...(lines.at(-1) ?? []), position];
  return { lines: limitPositionCount([...lines.slice(0, -1), lastLine]), lastPoint: point };
}
