import { useEffect, useState } from 'react';

import { useServices } from './useServices';
import type { BatteryRestriction } from '../services/device/system';

/** Reads the restrictions again when the user returns from the system's settings. */
export function useBatteryRestrictions(): BatteryRestriction[] {
  const { battery, lifecycle } = useServices().device;
  const [restrictions, setRestrictions] = useState<BatteryRestriction[]>([]);
  useEffect(() => {
    const readRestrictions = (): void => void battery.getRestrictions().then(setRestrictions);
    readRestrictions();
    return lifecycle.onForeground(readRestrictions);
  }, [battery, lifecycle]);
  return restrictions;
}
