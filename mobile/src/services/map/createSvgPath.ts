import { type LinePosition, simplifyLine, toLatLng } from '@chipless/core';

import { type Camera, projectPosition } from './camera';

function formatPoint(position: LinePosition, camera: Camera): string {
  const { x, y } = projectPosition(camera, toLatLng(position));
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns one subpath for each line. The lines share `maxPointCount` by their own point counts. */
export function createSvgPath(
  lines: LinePosition[][],
  camera: Camera,
  maxPointCount: number,
): string {
  const pointCount = lines.reduce((count, line) => count + line.length, 0);
  return lines
    .filter((line) => line.length > 1)
    .map((line) => simplifyLine(line, Math.floor((maxPointCount * line.length) / pointCount)))
    .map((line) => `M${line.map((position) => formatPoint(position, camera)).join('L')}`)
    .join('');
}
