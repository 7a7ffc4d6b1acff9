import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

const APPLICATION_ID = 'app.chipless';
const BRAND_BACKGROUND = '#0A1A14';

const LOCATION_USAGE =
  'Chipless uses your location during a run to measure your distance and time your checkpoints.';
const BACKGROUND_LOCATION_USAGE =
  'Chipless keeps recording your run while the screen is locked. It never reads your location outside a run.';

/** Expo CLI sets NODE_ENV to "production" whenever it bundles for a release. */
function getApiUrl(): string {
  const apiUrl = process.env.CHIPLESS_API_URL ?? 'http://localhost:3000';
  if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error(`A release build needs an HTTPS address in CHIPLESS_API_URL, not ${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, '');
}

const config: ExpoConfig = {
  name: 'Chipless',
  slug: 'chipless',
  scheme: 'chipless',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiUrl: getApiUrl(), mapboxToken: process.env.CHIPLESS_MAPBOX_TOKEN },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is allowed only on the local network, for the dev server.
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    // A backup would copy raw tracks to the user's cloud account.
    allowBackup: false,
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs, and crashes on the first fix without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.health.READ_DISTANCE',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_EXERCISE_ROUTES',
    ],
    // Added by libraries, and not used by the app.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_USAGE,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: 'Chipless saves the sticker of your run to your photos.',
        granularPermissions: [],
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Chipless reads your running workouts and their routes so that you can import them.',
        NSHealthUpdateUsageDescription: false,
        background: false,
      },
    ],
    'react-native-health-connect',
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_BACKGROUND },
    ],
    '@rnmapbox/maps',
  ],
};

// expo-task-manager always adds the "fetch" background mode, which the app does not use.
export default withInfoPlist(config, (plistConfig) => {
  const backgroundModes = plistConfig.modResults.UIBackgroundModes as string[];
  plistConfig.modResults.UIBackgroundModes = backgroundModes.filter((mode) => mode !== 'fetch');
  return plistConfig;
});
