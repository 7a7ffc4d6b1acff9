import type { LatLng } from '@chipless/core';
import { useMemo, useState } from 'react';

import { type Camera, isInView, MAX_ZOOM_LEVEL, projectPosition } from '../services/map/camera';

/** Each step magnifies four times, so three steps take a marathon down to a street corner. */
const ZOOM_LEVELS_PER_STEP = 2;

const EDGE_MARGIN = 48;

export interface Zoom {
  camera: Camera;
  canZoomIn: boolean;
  canZoomOut: boolean;
  zoomIn: () => void;
  zoomOut: () => void;
}

/**
 * Zoomed out, the camera is `overview`. It centres on `target` at each zoom step and whenever `target`
 * nears an edge, so the map needs no pan gesture, which would compete with the screen's scrolling.
 */
export function useZoom(overview: Camera, target: LatLng): Zoom {
  const [{ stepCount, center }, setState] = useState({ stepCount: 0, center: target });
  const camera = useMemo(() => {
    if (stepCount === 0) return overview;
    const zoomLevel = overview.zoomLevel + stepCount * ZOOM_LEVELS_PER_STEP;
    return { ...overview, center, zoomLevel: Math.min(MAX_ZOOM_LEVEL, zoomLevel) };
  }, [overview, center, stepCount]);

  const isNearEdge = !isInView(camera, projectPosition(camera, target), EDGE_MARGIN);
  if (isNearEdge && center !== target) setState({ stepCount, center: target });

  return {
    camera,
    canZoomIn: camera.zoomLevel < MAX_ZOOM_LEVEL,
    canZoomOut: stepCount > 0,
    zoomIn: () => setState({ stepCount: stepCount + 1, center: target }),
    zoomOut: () => setState({ stepCount: stepCount - 1, center: target }),
  };
}
