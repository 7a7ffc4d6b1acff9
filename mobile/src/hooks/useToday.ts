import { getLocalDate, MS_PER_MINUTE } from '@chipless/core';

import { useClockValue } from './useClockValue';
import { useServices } from './useServices';

/** The phone's local date, as YYYY-MM-DD. */
export function useToday(): string {
  const { device } = useServices();
  const epochMinutes = useClockValue((nowMs) => Math.floor(nowMs / MS_PER_MINUTE));
  return getLocalDate(epochMinutes * MS_PER_MINUTE, device.getTimeZone());
}
