import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '../services/device/system';

const ANDROID_ACTIONS = {
  locationServices: ActivityAction.LOCATION_SOURCE_SETTINGS,
  powerSaving: ActivityAction.BATTERY_SAVER_SETTINGS,
  // The direct request dialog needs a permission that Google Play restricts; this list needs none.
  appOptimization: ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS,
};

export const settings: SystemSettings = {
  async openSettings(page) {
    // iOS lets an app open only its own page.
    if (page === 'app' || Platform.OS === 'ios') await Linking.openSettings();
    else await startActivityAsync(ANDROID_ACTIONS[page]);
  },
};
