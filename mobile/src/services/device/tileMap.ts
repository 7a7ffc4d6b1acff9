import type { LatLng } from '@chipless/core';

/** Map tiles for a Web Mercator camera, filling the parent view. */
export interface TileMapProps {
  center: LatLng;
  zoomLevel: number;
}
