import { toLinePosition } from '@chipless/core';
import { Camera, MapView, setAccessToken, setTelemetryEnabled, StyleURL } from '@rnmapbox/maps';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Device } from '../services/device';
import type { TileMapProps } from '../services/device/tileMap';
import { lightColors, useColors } from '../theme';

/** It has no gestures and no location puck, so the camera is the caller's and GPS stays off. */
function MapboxTiles({ center, zoomLevel }: TileMapProps): ReactNode {
  const colors = useColors();
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const cameraStop = { centerCoordinate: toLinePosition(center), zoomLevel };
  return (
    <>
      <MapView
        style={StyleSheet.absoluteFill}
        styleURL={colors === lightColors ? StyleURL.Outdoors : StyleURL.Dark}
        projection="mercator"
        // Android's default SurfaceView ignores the rounded corners of its parent.
        surfaceView={false}
        scrollEnabled={false}
        zoomEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        scaleBarEnabled={false}
        onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      >
        <Camera
          defaultSettings={cameraStop}
          {...cameraStop}
          animationMode="none"
          animationDuration={0}
        />
      </MapView>
      {/* Keeps the background blank while the style loads, and when it fails to. */}
      {!isStyleLoaded && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.neutralTint }]} />
      )}
    </>
  );
}

/** Android crashes when a map exists before the token, and its telemetry call creates a map. */
async function configureMapbox(token: string): Promise<void> {
  await setAccessToken(token);
  setTelemetryEnabled(false);
}

export function createTileMap(token: string | undefined): Device['TileMap'] {
  if (!token) return null;

  // The first map starts this, so that a launch for the location task never starts Mapbox.
  let configuration: Promise<void> | undefined;
  const configureOnce = (): Promise<void> => (configuration ??= configureMapbox(token));

  return function TileMap(props: TileMapProps): ReactNode {
    const [isConfigured, setIsConfigured] = useState(false);
    useEffect(() => {
      void configureOnce().then(() => setIsConfigured(true));
    }, []);
    return isConfigured ? <MapboxTiles {...props} /> : null;
  };
}
