import { MS_PER_SECOND } from '@chipless/core';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/**
 * Evaluates `selectValue` against the phone's clock every second while the screen has focus, and
 * re-renders only when the identity of its result changes.
 */
export function useClockValue<Value>(selectValue: (nowMs: number) => Value): Value {
  const isFocused = useIsFocused();
  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const intervalId = isFocused ? setInterval(onTick, MS_PER_SECOND) : undefined;
      return () => clearInterval(intervalId);
    },
    [isFocused],
  );
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));
}
