import { Platform } from 'react-native';

import { os } from '../os';

export const ActivityAction = {
  BATTERY_SAVER_SETTINGS: 'android.settings.BATTERY_SAVER_SETTINGS',
  IGNORE_BATTERY_OPTIMIZATION_SETTINGS: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function startActivityAsync(action: string) {
  return os.process.callNative(() => {
    if (Platform.OS === 'ios') throw new Error('startActivityAsync is not available on ios');
    os.openedSettings.push(action);
    return { resultCode: 0 };
  });
}
