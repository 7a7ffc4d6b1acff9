// The functions that read a position outside the task are left out, so a call to one throws.
import type { LocationTaskOptions } from 'expo-location';
import { Platform } from 'react-native';

import { os } from '../os';

export {
  LocationAccuracy as Accuracy,
  LocationActivityType as ActivityType,
} from 'expo-location/build/Location.types';

function createPermissionResponse(granted: boolean) {
  const isUndetermined = os.settings.locationPermission === 'undetermined';
  const refusedStatus = isUndetermined ? 'undetermined' : 'denied';
  return {
    granted,
    status: granted ? 'granted' : refusedStatus,
    canAskAgain: granted || isUndetermined,
    expires: 'never',
  };
}

/** Approximate location is `granted` too; only the platform's details tell it apart. */
function getForegroundResponse() {
  const response = createPermissionResponse(os.hasLocationPermission);
  const isApproximate = os.settings.locationPermission === 'approximate';
  if (Platform.OS === 'ios') {
    return { ...response, ios: { accuracy: isApproximate ? 'reduced' : 'full' } };
  }
  const grantedAccuracy = isApproximate ? 'coarse' : 'fine';
  return { ...response, android: { accuracy: response.granted ? grantedAccuracy : 'none' } };
}

function getBackgroundResponse() {
  return createPermissionResponse(os.hasLocationPermission && os.settings.hasBackgroundPermission);
}

export function getForegroundPermissionsAsync() {
  return os.process.callNative(getForegroundResponse);
}

export function requestForegroundPermissionsAsync() {
  return os.process.callNative(async () => {
    os.permissionRequests.push('location');
    if (os.settings.locationPermission === 'undetermined') {
      await os.process.showPrompt();
      os.settings.locationPermission = os.promptAnswers.location;
    }
    return getForegroundResponse();
  });
}

export function getBackgroundPermissionsAsync() {
  return os.process.callNative(getBackgroundResponse);
}

export function requestBackgroundPermissionsAsync() {
  return os.process.callNative(async () => {
    os.permissionRequests.push('background');
    if (!os.settings.hasBackgroundPermission) {
      await os.process.showPrompt();
      os.settings.hasBackgroundPermission = os.promptAnswers.background;
    }
    return getBackgroundResponse();
  });
}

export function hasServicesEnabledAsync() {
  return os.process.callNative(() => os.settings.isLocationEnabled);
}

export function startLocationUpdatesAsync(taskName: string, options: LocationTaskOptions = {}) {
  return os.process.callNative(() => os.gps.startUpdates(taskName, options));
}

export function stopLocationUpdatesAsync(taskName: string) {
  return os.process.callNative(() => os.gps.stopUpdates(taskName));
}

export function hasStartedLocationUpdatesAsync(taskName: string) {
  return os.process.callNative(() => os.gps.registeredTasks.has(taskName));
}
