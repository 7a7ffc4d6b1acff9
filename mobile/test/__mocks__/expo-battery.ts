import { Platform } from 'react-native';

import { os } from '../os';

export function isLowPowerModeEnabledAsync() {
  return os.process.callNative(() => os.settings.isPowerSavingEnabled);
}

export function isBatteryOptimizationEnabledAsync() {
  return os.process.callNative(() => Platform.OS === 'android' && os.settings.isBatteryOptimized);
}
