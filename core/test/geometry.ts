import {
  type Course,
  getPositionAtOffset,
  type LatLng,
  type LinePosition,
  measureLine,
  toLinePosition,
} from '../src';

/** A planar position in metres from `ORIGIN`. */
export type Vertex = [eastM: number, northM: number];

const ORIGIN: LatLng = { lat: 51.5, lng: -0.15 };
const METRES_PER_DEGREE = 111_195.08;

export function toPosition([eastM, northM]: Vertex): LatLng {
  return {
    lat: ORIGIN.lat + northM / METRES_PER_DEGREE,
    lng: ORIGIN.lng + eastM / (METRES_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180)),
  };
}

export function createLine(...vertices: Vertex[]): LinePosition[] {
  return vertices.map((vertex) => toLinePosition(toPosition(vertex)));
}

/** Runs due north from the origin. */
export function createStraightLine(lengthM: number): LinePosition[] {
  return createLine([0, 0], [0, lengthM]);
}

/** A straight line that passes `offsetM` east of the point `atM` along it. */
export function createDetourLine(lengthM: number, atM: number, offsetM: number): LinePosition[] {
  return createLine(
    [0, 0],
    [0, atM - 160],
    [offsetM, atM - 80],
    [offsetM, atM + 80],
    [0, atM + 160],
    [0, lengthM],
  );
}

/** Circular laps that begin at the origin. `lapCount` may have a fraction. */
export function createLapLine(lapLengthM: number, lapCount: number): LinePosition[] {
  const sideCount = 100;
  const radiusM = lapLengthM / (2 * sideCount * Math.sin(Math.PI / sideCount));
  return Array.from({ length: Math.round(lapCount * sideCount) + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / sideCount;
    return toLinePosition(toPosition([radiusM * (1 - Math.cos(angle)), radiusM * Math.sin(angle)]));
  });
}

/** A course with checkpoints at exact multiples of `spacingM`, independent of the GPX import. */
export function createTestCourse(line: LinePosition[], spacingM: number = 1000): Course {
  const measuredLine = measureLine(line);
  const lengthM = Math.round(measuredLine.lengthM / 10) * 10;
  const checkpoints = Array.from({ length: Math.ceil(lengthM / spacingM) + 1 }, (_, order) => {
    const distanceFromStartM = Math.min(order * spacingM, lengthM);
    return {
      order,
      ...getPositionAtOffset(measuredLine, distanceFromStartM),
      radiusM: 30,
      distanceFromStartM,
    };
  });
  return { line, checkpoints };
}

export function createGpx(line: LinePosition[]): string {
  const trackPoints = line.map(([lng, lat]) => `<trkpt lat="${lat}" lon="${lng}"/>`).join('\n');
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Chipless tests" xmlns="http://www.topografix.com/GPX/1/1">
<trk><name>Test course</name><trkseg>
${trackPoints}
</trkseg></trk>
</gpx>`;
}
