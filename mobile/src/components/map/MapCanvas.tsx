import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Svg } from 'react-native-svg';

import { useServices } from '../../hooks/useServices';
import type { Camera } from '../../services/map/camera';
import { radius, useColors } from '../../theme';

interface MapCanvasProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  camera: Camera;
  showTiles?: boolean;
  /** SVG elements in the coordinates of `camera`. */
  children: ReactNode;
}

/** The tiles are only a backdrop, so `children` show with no token, no connection and no style. */
export function MapCanvas({
  label,
  camera,
  showTiles = true,
  onLayout,
  children,
}: MapCanvasProps): ReactNode {
  const { TileMap } = useServices().device;
  const colors = useColors();
  return (
    <View
      onLayout={onLayout}
      style={[styles.canvas, { height: camera.height, backgroundColor: colors.neutralTint }]}
    >
      {showTiles && TileMap && <TileMap center={camera.center} zoomLevel={camera.zoomLevel} />}
      <View accessible role="img" aria-label={label} style={styles.overlay}>
        <Svg width={camera.width} height={camera.height}>
          {children}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { borderRadius: radius.lg, overflow: 'hidden' },
  // Touches pass through to the attribution button of the tiles.
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
