import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from './useServices';

/** Calls the stable `callback` every `intervalMs` while the screen has focus and is in the foreground. */
export function usePolling(callback: () => unknown, intervalMs: number): void {
  const { lifecycle } = useServices().device;
  useFocusEffect(
    useCallback(() => {
      const intervalId = setInterval(() => {
        if (lifecycle.isForeground()) callback();
      }, intervalMs);
      return () => clearInterval(intervalId);
    }, [callback, intervalMs, lifecycle]),
  );
}
