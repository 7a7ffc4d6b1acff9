import { type LinePosition, toLatLng } from '@chipless/core';

import { type Camera, projectPosition } from './camera';

function formatPoint(position: LinePosition, camera: Camera): string {
  const { x, y } = projectPosition(camera, toLatLng(position));
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns one subpath for each line that has a length. */
export function createSvgPath(lines: LinePosition[][], camera: Camera): string {
  return lines
    .filter((line) => line.length > 1)
    .map((line) => `M${line.map((position) => formatPoint(position, camera)).join('L')}`)
    .join('');
}
