import { getLocalDate } from '@chipless/core';
import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** The phone's local date as YYYY-MM-DD, read on each render and each return to the foreground. */
export function useToday(): string {
  const { device } = useServices();
  return useSyncExternalStore(device.lifecycle.onForeground, () =>
    getLocalDate(Date.now(), device.getTimeZone()),
  );
}
