import { type LinePosition, MAX_ROUTE_POINT_COUNT, simplifyLines } from '@chipless/core';
import { type ReactNode, useMemo } from 'react';
import { G, Path } from 'react-native-svg';

import type { Camera } from '../../services/map/camera';
import { createSvgPath } from '../../services/map/lines';

export const DEFAULT_LINE_WIDTH = 4;
const OUTLINE_WIDTH_RATIO = 1.75;

interface RouteLineProps {
  lines: LinePosition[][];
  camera: Camera;
  color: string;
  outlineColor?: string;
  lineWidth?: number;
  maxPointCount?: number;
}

export function RouteLine({
  lines,
  camera,
  color,
  outlineColor,
  lineWidth = DEFAULT_LINE_WIDTH,
  maxPointCount = MAX_ROUTE_POINT_COUNT,
}: RouteLineProps): ReactNode {
  const simplifiedLines = useMemo(
    () => simplifyLines(lines, maxPointCount),
    [lines, maxPointCount],
  );
  const path = useMemo(() => createSvgPath(simplifiedLines, camera), [simplifiedLines, camera]);
  if (path === '') return null;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {outlineColor !== undefined && (
        <Path d={path} stroke={outlineColor} strokeWidth={lineWidth * OUTLINE_WIDTH_RATIO} />
      )}
      <Path d={path} stroke={color} strokeWidth={lineWidth} />
    </G>
  );
}
