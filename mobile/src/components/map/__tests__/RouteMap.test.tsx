import { MAX_ROUTE_POINT_COUNT } from '@chipless/core';
import {
  createLapLine,
  createLine,
  createStraightLine,
  createTestCourse,
  toPosition,
} from '@chipless/core/test/geometry';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';

import { nativeCalls } from '../../../../test/__mocks__/@rnmapbox/maps';
import { ServicesContext } from '../../../hooks/useServices';
import { i18n } from '../../../i18n';
import { createTileMap } from '../../../native/tileMap';
import type { Services } from '../../../services/createServices';
import { lightColors } from '../../../theme';
import { RouteMap } from '../RouteMap';

const TOKEN = 'pk.test';
const course = createTestCourse(createStraightLine(3000));

function renderMap(props: Partial<ComponentProps<typeof RouteMap>>, token?: string) {
  const services = { device: { TileMap: createTileMap(token) } } as Services;
  return renderAsync(
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>
        <RouteMap height={250} {...props} />
      </ServicesContext>
    </I18nextProvider>,
  );
}

function getPaths() {
  return screen.UNSAFE_getAllByType(Path).map(({ props }) => props);
}

function getMarker(color: string) {
  return screen.UNSAFE_getAllByType(Circle).find(({ props }) => props.fill === color)?.props;
}

beforeEach(() => {
  nativeCalls.length = 0;
});

describe('the line', () => {
  test('is blue for the course and green for the run, 4 wide', async () => {
    await renderMap({ course, route: [createStraightLine(1000)] });

    expect(getPaths()).toMatchObject([
      { stroke: lightColors.course, strokeWidth: 4 },
      { stroke: lightColors.primary, strokeWidth: 4 },
    ]);
  });

  test('is simplified for a 15,000-point route', async () => {
    const vertices = Array.from({ length: 15_000 }, (_, index): [number, number] => [
      500 * Math.sin(index / 100),
      3 * index,
    ]);

    await renderMap({ route: [createLine(...vertices)] });

    const pointCount = getPaths()[0]?.d.match(/[ML]/g).length;
    expect(pointCount).toBeGreaterThan(MAX_ROUTE_POINT_COUNT / 4);
    expect(pointCount).toBeLessThanOrEqual(MAX_ROUTE_POINT_COUNT);
  });

  test('has a gap at a pause', async () => {
    await renderMap({ route: [createLine([0, 0], [0, 100]), createLine([0, 200], [0, 300])] });

    expect(getPaths()[0]?.d.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
  });

  test('is centred in the measured width', async () => {
    await renderMap({ course });

    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 200, height: 250 } } });

    expect(getPaths()[0]?.d).toBe('M100.0 218.0L100.0 32.0');
  });

  test('shows Finish around Start on a loop', async () => {
    await renderMap({ route: [createLapLine(5000, 1)] });

    expect(getMarker(lightColors.error)?.r).toBeGreaterThan(getMarker(lightColors.primary)?.r);
  });

  test('has no finish marker while the run is open', async () => {
    await renderMap({ route: [createStraightLine(1000)], isRouteOpen: true });

    expect(getMarker(lightColors.error)).toBeUndefined();
  });
});

test('renders nothing for a run whose track is gone', async () => {
  await renderMap({ route: [] }, TOKEN);

  expect(screen.toJSON()).toBeNull();
});

describe('Mapbox', () => {
  test('is not started without a token', async () => {
    await renderMap({ course });

    expect(nativeCalls).toEqual([]);
  });

  test('is not started for a map without tiles', async () => {
    await renderMap({ course, showTiles: false }, TOKEN);

    expect(nativeCalls).toEqual([]);
  });

  test('gets the token, then has telemetry turned off, then is mounted', async () => {
    await renderMap({ course }, TOKEN);

    expect(nativeCalls).toEqual([
      `setAccessToken ${TOKEN}`,
      'setTelemetryEnabled false',
      'createMapView',
    ]);
  });

  test('does not hide the course when its style never loads', async () => {
    await renderMap({ course }, TOKEN);

    expect(screen.getByLabelText('Course map')).toBeOnTheScreen();
    expect(getPaths()).toHaveLength(1);
  });

  test('is centred on the course', async () => {
    await renderMap({ course }, TOKEN);

    const { lat, lng } = toPosition([0, 1500]);
    expect(screen.getByTestId('mapbox-camera').props.centerCoordinate).toEqual([
      expect.closeTo(lng, 4),
      expect.closeTo(lat, 4),
    ]);
  });

  test('receives touches through the line, for its attribution button', async () => {
    await renderMap({ course }, TOKEN);

    fireEvent(screen.getByTestId('mapbox-map'), 'didFinishLoadingStyle');

    expect(screen.toJSON()).toMatchObject({
      children: [
        { props: { testID: 'mapbox-map' } },
        { props: { style: { pointerEvents: 'none' } } },
      ],
    });
  });
});
