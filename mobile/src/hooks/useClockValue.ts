import { MS_PER_SECOND } from '@chipless/core';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/**
 * Evaluates `selectValue` against the phone's clock every `intervalMs` while the screen has focus,
 * and re-renders only when the identity of its result changes.
 */
export function useClockValue<Value>(
  selectValue: (nowMs: number) => Value,
  intervalMs: number = MS_PER_SECOND,
): Value {
  const isFocused = useIsFocused();
  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const intervalId = isFocused ? setInterval(onTick, intervalMs) : undefined;
      return () => clearInterval(intervalId);
    },
    [isFocused, intervalMs],
  );
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));
}
