import { isBatteryOptimizationEnabledAsync, isLowPowerModeEnabledAsync } from 'expo-battery';
import { Platform } from 'react-native';

import type { BatteryGateway, BatteryRestriction } from '../services/device/system';

export const battery: BatteryGateway = {
  async getRestrictions() {
    // Low Power Mode on iOS does not stop location updates.
    if (Platform.OS === 'ios') return [];
    const restrictions: BatteryRestriction[] = [];
    if (await isLowPowerModeEnabledAsync()) restrictions.push('powerSaving');
    if (await isBatteryOptimizationEnabledAsync()) restrictions.push('appOptimization');
    return restrictions;
  },
};
