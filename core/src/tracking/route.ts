import { type LinePosition, simplifyLines, toLinePosition } from '../geo';
import { filterPoint, type FilterState } from './filter';
import type { TrackPoint } from './types';

/** More than a phone's map can resolve. */
export const MAX_ROUTE_POINT_COUNT = 1000;

/** Returns the accepted points as one simplified line for each segment. It reads the whole log. */
export function createRoute(points: TrackPoint[]): LinePosition[][] {
  const linesBySegment = new Map<number, LinePosition[]>();
  let filter: FilterState = { reference: null, candidates: [] };
  for (const point of points) {
    // The filter does not read `elapsedMs`.
    const result = filterPoint(filter, { elapsedMs: 0, ...point });
    filter = result.filter;
    for (const { to } of result.steps) {
      const line = linesBySegment.get(to.segment) ?? [];
      line.push(toLinePosition(to));
      linesBySegment.set(to.segment, line);
    }
  }
  return simplifyLines([...linesBySegment.values()], MAX_ROUTE_POINT_COUNT);
}
