import type { LatLng } from '@chipless/core';
import { useMemo, useState } from 'react';

import { type Camera, MAX_ZOOM_LEVEL } from '../../services/map/camera';

/** Each step magnifies four times, so three steps take a marathon down to a street corner. */
const ZOOM_LEVELS_PER_STEP = 2;

interface Zoom {
  camera: Camera;
  canZoomIn: boolean;
  canZoomOut: boolean;
  zoomIn: () => void;
  zoomOut: () => void;
}

/** Zoomed out, the camera is `overview`. Zoomed in, it follows `center`, so the map needs no panning. */
export function useZoom(overview: Camera, center: LatLng): Zoom {
  const [stepCount, setStepCount] = useState(0);
  const camera = useMemo(() => {
    if (stepCount === 0) return overview;
    const zoomLevel = overview.zoomLevel + stepCount * ZOOM_LEVELS_PER_STEP;
    return { ...overview, center, zoomLevel: Math.min(MAX_ZOOM_LEVEL, zoomLevel) };
  }, [overview, center, stepCount]);

  return {
    camera,
    canZoomIn: camera.zoomLevel < MAX_ZOOM_LEVEL,
    canZoomOut: stepCount > 0,
    zoomIn: () => setStepCount(stepCount + 1),
    zoomOut: () => setStepCount(stepCount - 1),
  };
}
