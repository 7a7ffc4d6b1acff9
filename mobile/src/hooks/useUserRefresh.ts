import { useEffect } from 'react';

import { useServices } from './useServices';

/** Loads profile changes made on another phone, on mount and on each return to the foreground. */
export function useUserRefresh(): void {
  const { device, session } = useServices();
  useEffect(() => {
    function refreshUser(): void {
      // After a failure the stored profile stays in use.
      session.refreshUser().catch(() => {});
    }
    refreshUser();
    return device.lifecycle.onForeground(refreshUser);
  }, [device, session]);
}
