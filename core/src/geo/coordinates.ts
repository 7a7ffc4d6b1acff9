export interface LatLng {
  lat: number;
  lng: number;
}

/** A planar displacement, accurate over a few kilometres. */
export interface Vector {
  eastM: number;
  northM: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Maps degrees of longitude to [-180, 180], so that differences cross the antimeridian. */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Great-circle distance, by the haversine formula. */
export function getDistanceM(from: LatLng, to: LatLng): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat ** 2 + cosProduct * sinHalfLng ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function getMetresPerLngDegree({ lat }: LatLng): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Equirectangular projection of `position` around `origin`. */
export function getVector(origin: LatLng, position: LatLng): Vector {
  return {
    eastM: wrapLongitude(position.lng - origin.lng) * getMetresPerLngDegree(origin),
    northM: (position.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.eastM * second.eastM + first.northM * second.northM;
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function interpolatePosition(from: LatLng, to: LatLng, fraction: number): LatLng {
  return {
    lat: interpolateNumber(from.lat, to.lat, fraction),
    lng: wrapLongitude(from.lng + wrapLongitude(to.lng - from.lng) * fraction),
  };
}

/** Returns a test for the square around `center`, which costs far less than a distance. */
export function createSquareTest(center: LatLng): (position: LatLng, halfSideM: number) => boolean {
  const metresPerLngDegree = getMetresPerLngDegree(center);
  return ({ lat, lng }, halfSideM) =>
    Math.abs(lat - center.lat) * METRES_PER_DEGREE <= halfSideM &&
    Math.abs(wrapLongitude(lng - center.lng)) * metresPerLngDegree <= halfSideM;
}

export interface ClosestApproach {
  /** 0 at `from`, 1 at `to`. */
  fraction: number;
  distanceM: number;
}

/** Finds the point nearest to `target` on the straight line between `from` and `to`. */
export function getClosestApproach(from: LatLng, to: LatLng, target: LatLng): ClosestApproach {
  const start = getVector(target, from);
  const end = getVector(target, to);
  const step = { eastM: end.eastM - start.eastM, northM: end.northM - start.northM };
  const squaredLength = getDotProduct(step, step);
  const projection = squaredLength === 0 ? 0 : -getDotProduct(start, step) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return {
    fraction,
    distanceM: Math.hypot(
      start.eastM + step.eastM * fraction,
      start.northM + step.northM * fraction,
    ),
  };
}
