import type { LatLng } from '@chipless/core';

import { type Camera, isInView, projectPosition, type ViewPoint } from './camera';

export interface Marker extends ViewPoint {
  order: number;
  /** A `dot` is a checkpoint that has no room for its number. */
  kind: 'start' | 'finish' | 'numbered' | 'dot';
}

/** At this distance, no marker's centre lies in the 44-point touch target of another. */
const MIN_NUMBERED_SEPARATION = 32;
const MIN_DOT_SEPARATION = 15;

/** Where numbers compete for room, multiples of these win. */
const ROUND_ORDERS = [5, 10, 50, 100];

export function getSeparation(first: ViewPoint, second: ViewPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function countRoundDivisors({ order }: Marker): number {
  return ROUND_ORDERS.filter((divisor) => order % divisor === 0).length;
}

function getKind(order: number, finishOrder: number): Marker['kind'] {
  if (order === 0) return 'start';
  return order === finishOrder ? 'finish' : 'numbered';
}

/**
 * Returns the markers that fit the view without covering each other, from bottom to top. `positions`
 * is indexed by checkpoint order. Start, Finish and `selectedOrder` are kept wherever they overlap.
 */
export function layOutMarkers(
  positions: LatLng[],
  camera: Camera,
  selectedOrder?: number,
): Marker[] {
  const markersInView = positions
    .map((position, order) => ({
      ...projectPosition(camera, position),
      order,
      kind: getKind(order, positions.length - 1),
    }))
    .filter((marker) => isInView(camera, marker));
  const numberedMarkers = markersInView
    .filter(({ kind }) => kind === 'numbered')
    .sort((first, second) => countRoundDivisors(second) - countRoundDivisors(first));

  const markers = [
    ...numberedMarkers.filter(({ order }) => order === selectedOrder),
    ...markersInView.filter(({ kind }) => kind !== 'numbered'),
  ];
  const isSeparated = (candidate: Marker, minSeparation: number): boolean =>
    markers.every((marker) => getSeparation(marker, candidate) >= minSeparation);

  for (const candidate of numberedMarkers) {
    if (isSeparated(candidate, MIN_NUMBERED_SEPARATION)) markers.push(candidate);
  }
  for (const candidate of numberedMarkers) {
    if (isSeparated(candidate, MIN_DOT_SEPARATION)) markers.push({ ...candidate, kind: 'dot' });
  }
  return markers.reverse();
}
