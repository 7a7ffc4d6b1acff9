import { useLayoutEffect } from 'react';
import { View, type ViewProps } from 'react-native';

export const StyleURL = {
  Outdoors: 'mapbox://styles/mapbox/outdoors-v11',
  Dark: 'mapbox://styles/mapbox/dark-v10',
};

/** What the native SDK has done, in order. */
export const nativeCalls: string[] = [];

/** Android applies the token later, on its UI thread. */
export async function setAccessToken(token: string) {
  await Promise.resolve();
  nativeCalls.push(`setAccessToken ${token}`);
  return token;
}

export function setTelemetryEnabled(isEnabled: boolean) {
  nativeCalls.push(`setTelemetryEnabled ${isEnabled}`);
}

/** Its style loads only when a test fires `didFinishLoadingStyle`. */
export function MapView(props: ViewProps) {
  useLayoutEffect(() => void nativeCalls.push('createMapView'), []);
  return <View testID="mapbox-map" {...props} />;
}

export function Camera(props: object) {
  return <View testID="mapbox-camera" {...props} />;
}
