import type { LinePosition } from '@chipless/core';
import type { ReactNode } from 'react';
import { Svg } from 'react-native-svg';

import { DEFAULT_LINE_WIDTH, RouteLine } from './RouteLine';
import { fitCamera } from '../../services/map/camera';

interface RouteOutlineProps {
  route: LinePosition[][];
  width: number;
  height: number;
  color: string;
  outlineColor?: string;
  lineWidth?: number;
}

/** The shape of a route on a transparent background. Renders nothing when the route is empty. */
export function RouteOutline({
  route,
  width,
  height,
  lineWidth = DEFAULT_LINE_WIDTH,
  ...colors
}: RouteOutlineProps): ReactNode {
  const positions = route.flat();
  if (positions.length === 0) return null;

  const camera = fitCamera(positions, { width, height }, lineWidth);
  return (
    <Svg width={width} height={height}>
      <RouteLine lines={route} camera={camera} lineWidth={lineWidth} {...colors} />
    </Svg>
  );
}
