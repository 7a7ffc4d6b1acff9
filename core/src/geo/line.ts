import { getDistanceM, interpolatePosition, type LatLng } from './coordinates';

/** A GeoJSON position. */
export type LinePosition = [lng: number, lat: number];

export interface LineVertex extends LatLng {
  /** The distance along the line from its first vertex. */
  offsetM: number;
}

export interface MeasuredLine {
  vertices: LineVertex[];
  lengthM: number;
}

export function toLatLng([lng, lat]: LinePosition): LatLng {
  return { lat, lng };
}

export function toLinePosition({ lat, lng }: LatLng): LinePosition {
  return [lng, lat];
}

export function measureLine(line: LinePosition[]): MeasuredLine {
  const vertices: LineVertex[] = [];
  let lengthM = 0;
  for (const [lng, lat] of line) {
    const previous = vertices.at(-1);
    if (previous) lengthM += getDistanceM(previous, { lat, lng });
    vertices.push({ lat, lng, offsetM: lengthM });
  }
  return { vertices, lengthM };
}

/** Returns the position `offsetM` along the line, or the nearer end when `offsetM` is outside it. */
export function getPositionAtOffset({ vertices }: MeasuredLine, offsetM: number): LatLng {
  const nextIndex = vertices.findIndex((vertex) => vertex.offsetM > offsetM);
  const next = vertices[nextIndex] ?? vertices.at(-1);
  if (!next) throw new RangeError('vertices must not be empty');
  const previous = vertices[nextIndex - 1];
  if (!previous) return { lat: next.lat, lng: next.lng };
  const fraction = (offsetM - previous.offsetM) / (next.offsetM - previous.offsetM);
  return interpolatePosition(previous, next, fraction);
}
