import { type Course, type LinePosition, toLatLng } from '@chipless/core';
import { createLapLine, createStraightLine, createTestCourse } from '@chipless/core/test/geometry';

import { fitCamera, MAX_ZOOM_LEVEL, projectPosition, unprojectPoint } from '../camera';
import { getSeparation, layOutMarkers } from '../markers';

const SIZE = { width: 300, height: 200 };
const PADDING = 20;

describe('camera', () => {
  test('places a position where the Web Mercator tile grid does', () => {
    // The north-west corner of tile 2/3/1, in a world of 4 by 4 tiles of 512 points.
    const tileCorner = { lat: 66.51326044, lng: 90 };
    const camera = { width: 2048, height: 2048, center: { lat: 0, lng: 0 }, zoomLevel: 2 };

    const point = projectPosition(camera, tileCorner);

    expect(point).toEqual({ x: expect.closeTo(3 * 512), y: expect.closeTo(512) });
  });

  test('fits a line between the paddings, with north up', () => {
    const line = createStraightLine(5000);
    const camera = fitCamera(line, SIZE, PADDING);

    const points = line.map((position) => projectPosition(camera, toLatLng(position)));

    expect(points).toEqual([
      { x: 150, y: expect.closeTo(180) },
      { x: 150, y: expect.closeTo(20) },
    ]);
  });

  test('fits a line across the antimeridian the short way round', () => {
    const line: LinePosition[] = [
      [179.99, -16.8],
      [-179.97, -16.8],
    ];

    const camera = fitCamera(line, SIZE, PADDING);

    expect(camera.center.lng).toBeCloseTo(-179.99, 6);
    expect(projectPosition(camera, { lat: -16.8, lng: 179.99 }).x).toBeCloseTo(PADDING);
  });

  test('stops at the maximum zoom level for a single position', () => {
    expect(fitCamera([[10, 50]], SIZE, PADDING).zoomLevel).toBe(MAX_ZOOM_LEVEL);
  });

  test('unprojects a point to the position that it came from', () => {
    const camera = { ...SIZE, center: { lat: -16.8, lng: 179.99 }, zoomLevel: 12 };

    const position = unprojectPoint(camera, projectPosition(camera, { lat: -16.81, lng: -179.99 }));

    expect(position).toEqual({ lat: expect.closeTo(-16.81, 8), lng: expect.closeTo(-179.99, 8) });
  });
});

describe('markers', () => {
  function layOutCourse({ line, checkpoints }: Course, selectedOrder?: number) {
    return layOutMarkers(checkpoints, fitCamera(line, SIZE, PADDING), selectedOrder);
  }

  function getNumberedOrders(course: Course) {
    return layOutCourse(course)
      .filter(({ kind }) => kind === 'numbered')
      .map(({ order }) => order)
      .sort((first, second) => first - second);
  }

  test('numbers every checkpoint of a 5 km loop', () => {
    expect(getNumberedOrders(createTestCourse(createLapLine(5000, 1)))).toEqual([1, 2, 3, 4]);
  });

  test('numbers the round kilometres of a marathon', () => {
    expect(getNumberedOrders(createTestCourse(createStraightLine(42_195)))).toEqual([10, 20, 30]);
  });

  test('keeps the markers of a 500-checkpoint course apart', () => {
    const markers = layOutCourse(createTestCourse(createStraightLine(99_800), 200));

    const separations = markers.flatMap((marker, index) =>
      markers.slice(index + 1).map((other) => getSeparation(marker, other)),
    );

    expect(markers.length).toBeGreaterThan(4);
    expect(Math.min(...separations)).toBeGreaterThanOrEqual(15);
  });

  test('keeps only Finish and Start where laps put every checkpoint on one spot', () => {
    const markers = layOutCourse(createTestCourse(createLapLine(1000, 5)));

    expect(markers.map(({ kind }) => kind)).toEqual(['finish', 'start']);
  });

  test('puts the selected checkpoint on top of those on its spot', () => {
    const markers = layOutCourse(createTestCourse(createLapLine(1000, 5)), 3);

    expect(markers.at(-1)).toMatchObject({ order: 3, kind: 'numbered' });
  });
});
