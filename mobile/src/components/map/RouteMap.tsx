import { type Course, type LatLng, type LinePosition, toLatLng } from '@chipless/core';
import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MapCanvas } from './MapCanvas';
import { MarkerLayer } from './MarkerLayer';
import { RouteLine } from './RouteLine';
import { useFittedCamera } from '../../hooks/useFittedCamera';
import { layOutMarkers } from '../../services/map/markers';
import { useColors } from '../../theme';

/** Keeps markers clear of the edges and of the tile attribution. */
const PADDING = 32;

const NO_LINES: LinePosition[][] = [];

interface RouteMapProps {
  course?: Course;
  /** One line for each segment of a run. */
  route?: LinePosition[][];
  height: number;
  showTiles?: boolean;
  /** The route of an open run has no finish marker. */
  isRouteOpen?: boolean;
}

function getRouteEnds(route: LinePosition[][], isRouteOpen: boolean): LatLng[] {
  const positions = route.flat();
  const start = positions.slice(0, 1);
  return (isRouteOpen ? start : [...start, ...positions.slice(-1)]).map(toLatLng);
}

function FittedRouteMap({
  course,
  route = NO_LINES,
  height,
  showTiles,
  isRouteOpen = false,
}: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const courseLine = course?.line;
  const courseLines = useMemo(() => (courseLine ? [courseLine] : NO_LINES), [courseLine]);
  const allLines = useMemo(() => [...courseLines, ...route], [courseLines, route]);
  const { camera, onLayout } = useFittedCamera(allLines, height, PADDING);
  const markerPositions = course?.checkpoints ?? getRouteEnds(route, isRouteOpen);

  return (
    <MapCanvas
      label={course ? t('map.course') : t('map.route')}
      camera={camera}
      showTiles={showTiles}
      onLayout={onLayout}
    >
      <RouteLine lines={courseLines} camera={camera} color={colors.course} />
      <RouteLine lines={route} camera={camera} color={colors.primary} />
      <MarkerLayer markers={layOutMarkers(markerPositions, camera)} />
    </MapCanvas>
  );
}

/** A planned course, a recorded route or both. Renders nothing when there is no line. */
export const RouteMap = memo(function RouteMap(props: RouteMapProps): ReactNode {
  const hasLine = props.course !== undefined || props.route?.some((line) => line.length > 0);
  return hasLine ? <FittedRouteMap {...props} /> : null;
});
