import { type LatLng, type LinePosition, wrapLongitude } from '@chipless/core';

/** A position in a map's view, in layout points from its top left corner. */
export interface ViewPoint {
  x: number;
  y: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

/** A north-up Web Mercator view. The tiles and the SVG above them are drawn from the same one. */
export interface Camera extends ViewSize {
  center: LatLng;
  zoomLevel: number;
}

/** The width of the world in points at zoom level 0, as Mapbox defines it. */
const BASE_WORLD_SIZE = 512;

/** About 0.4 m a point at middle latitudes. */
export const MAX_ZOOM_LEVEL = 17;

/** Web Mercator maps the poles to infinity, so its square ends at this latitude. */
const MAX_LATITUDE = 85.051129;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** The Mercator ordinate of `lat`, on the same scale as degrees of longitude. */
function toNorthing(lat: number): number {
  const clampedLat = Math.min(MAX_LATITUDE, Math.max(-MAX_LATITUDE, lat));
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function toLatitude(northing: number): number {
  return Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function getPointsPerDegree(zoomLevel: number): number {
  return (BASE_WORLD_SIZE * 2 ** zoomLevel) / 360;
}

export function projectPosition(camera: Camera, { lat, lng }: LatLng): ViewPoint {
  const scale = getPointsPerDegree(camera.zoomLevel);
  return {
    x: camera.width / 2 + wrapLongitude(lng - camera.center.lng) * scale,
    y: camera.height / 2 - (toNorthing(lat) - toNorthing(camera.center.lat)) * scale,
  };
}

export function unprojectPoint(camera: Camera, { x, y }: ViewPoint): LatLng {
  const scale = getPointsPerDegree(camera.zoomLevel);
  return {
    lat: toLatitude(toNorthing(camera.center.lat) - (y - camera.height / 2) / scale),
    lng: wrapLongitude(camera.center.lng + (x - camera.width / 2) / scale),
  };
}

export function isInView(
  { width, height }: ViewSize,
  { x, y }: ViewPoint,
  margin: number = 0,
): boolean {
  return Math.min(x, y, width - x, height - y) >= margin;
}

function getRange(values: number[]): { middle: number; span: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { middle: (min + max) / 2, span: max - min };
}

/** Returns the closest camera that shows all of `positions` at least `padding` from each edge. */
export function fitCamera(positions: LinePosition[], size: ViewSize, padding: number): Camera {
  const originLng = positions[0]?.[0];
  if (originLng === undefined) throw new RangeError('positions must not be empty');

  // Offsets from one position stay continuous across the antimeridian.
  const easting = getRange(positions.map(([lng]) => wrapLongitude(lng - originLng)));
  const northing = getRange(positions.map(([, lat]) => toNorthing(lat)));
  const scale = Math.min(
    Math.max(1, size.width - 2 * padding) / easting.span,
    Math.max(1, size.height - 2 * padding) / northing.span,
  );
  return {
    ...size,
    center: { lat: toLatitude(northing.middle), lng: wrapLongitude(originLng + easting.middle) },
    zoomLevel: Math.min(MAX_ZOOM_LEVEL, Math.log2(scale / getPointsPerDegree(0))),
  };
}
