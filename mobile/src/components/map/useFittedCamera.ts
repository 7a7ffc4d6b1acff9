import type { LinePosition } from '@chipless/core';
import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { type Camera, fitCamera } from '../../services/map/camera';
import { space } from '../../theme';

/** Keeps markers clear of the edges and of the tile attribution. */
const PADDING = space.xxxl;

interface FittedCamera {
  camera: Camera;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Fits `lines` to a view. Until `onLayout` measures it, the view is as wide as a screen's content. */
export function useFittedCamera(lines: LinePosition[][], height: number): FittedCamera {
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * space.lg);
  const camera = useMemo(
    () => fitCamera(lines.flat(), { width, height }, PADDING),
    [lines, width, height],
  );
  return { camera, onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width) };
}
