import type { Fix, TrackPoint } from '@chipless/core';

/** A millionth of a degree is at most 11 cm, far below the error of a fix. */
const UNITS_PER_DEGREE = 1e6;
const DECIMETRES_PER_METRE = 10;

/** The first three values are differences from the previous point of the chunk. */
export type PointTuple = [
  deltaMs: number,
  deltaLatUnits: number,
  deltaLngUnits: number,
  accuracyDm: number | null,
  segment: number,
];

function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

/**
 * Rounds `fix` to the precision of the log. The phone reduces the rounded values, because those
 * are what the server receives. Accuracy rounds up, so that no fix moves under the filter's limit.
 */
export function quantizeFix({ t, lat, lng, accuracyM }: Fix): Fix {
  return {
    t: Math.round(t),
    lat: toUnits(lat) / UNITS_PER_DEGREE,
    lng: toUnits(lng) / UNITS_PER_DEGREE,
    accuracyM:
      accuracyM === null
        ? null
        : Math.ceil(accuracyM * DECIMETRES_PER_METRE) / DECIMETRES_PER_METRE,
  };
}

/** `point` must be quantized. `previous` is null for the first point of a chunk. */
export function encodePoint(point: TrackPoint, previous: TrackPoint | null): PointTuple {
  return [
    point.t - (previous?.t ?? 0),
    toUnits(point.lat) - toUnits(previous?.lat ?? 0),
    toUnits(point.lng) - toUnits(previous?.lng ?? 0),
    point.accuracyM === null ? null : Math.round(point.accuracyM * DECIMETRES_PER_METRE),
    point.segment,
  ];
}

export function decodePoints(tuples: PointTuple[]): TrackPoint[] {
  let t = 0;
  let latUnits = 0;
  let lngUnits = 0;
  return tuples.map(([deltaMs, deltaLatUnits, deltaLngUnits, accuracyDm, segment]) => {
    t += deltaMs;
    latUnits += deltaLatUnits;
    lngUnits += deltaLngUnits;
    return {
      t,
      lat: latUnits / UNITS_PER_DEGREE,
      lng: lngUnits / UNITS_PER_DEGREE,
      accuracyM: accuracyDm === null ? null : accuracyDm / DECIMETRES_PER_METRE,
      segment,
    };
  });
}
