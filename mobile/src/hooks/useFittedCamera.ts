import type { LinePosition } from '@chipless/core';
import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { type Camera, fitCamera } from '../services/map/camera';
import { space } from '../theme';

interface FittedCamera {
  camera: Camera;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Fits `lines` to a view. Until `onLayout` measures it, the view is as wide as a screen's content. */
export function useFittedCamera(
  lines: LinePosition[][],
  height: number,
  padding: number,
): FittedCamera {
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * space.lg);
  const camera = useMemo(
    () => fitCamera(lines.flat(), { width, height }, padding),
    [lines, width, height, padding],
  );
  return { camera, onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width) };
}
