import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

import { LOCATION_TASK_NAME } from './locationTask';
import { i18n } from '../i18n';
import type { LocationGateway, LocationIssue } from '../services/device/location';
import { lightColors } from '../theme/colors';

/** Android 13, the first version that hides the service's notification without a permission. */
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** No `deferredUpdates` option is set: deferred fixes wait in memory and die with the process. */
function createTaskOptions(): Location.LocationTaskOptions {
  return {
    // Android can fall back to the level's preset, which is 25 m or more for every lower level.
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
    activityType: Location.ActivityType.Fitness,
    // The native default is true, and JavaScript is not told of the pause.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('run.notification.title'),
      notificationBody: i18n.t('run.notification.body'),
      notificationColor: lightColors.primary,
      killServiceOnDestroy: false,
    },
  };
}

async function findAccessIssue(
  getPermission: () => Promise<Location.LocationPermissionResponse>,
): Promise<LocationIssue | null> {
  // With Location switched off, Android starts without an error and delivers nothing.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesDisabled';
  const { granted, android, ios } = await getPermission();
  if (!granted) return 'permissionDenied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximateOnly' : null;
}

export const location: LocationGateway = {
  requestAccess: () => findAccessIssue(Location.requestForegroundPermissionsAsync),
  getAccessIssue: () => findAccessIssue(Location.getForegroundPermissionsAsync),
  async hasBackgroundPermission() {
    return (await Location.getBackgroundPermissionsAsync()).granted;
  },
  async requestBackgroundPermission() {
    return (await Location.requestBackgroundPermissionsAsync()).granted;
  },
  async requestNotificationPermission() {
    if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    }
  },
  startUpdates: () => Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, createTaskOptions()),
  async stopUpdates() {
    // Stopping a task that is not registered rejects.
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};
