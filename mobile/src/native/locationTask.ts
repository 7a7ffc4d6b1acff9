import type { Fix } from '@chipless/core';
import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

/** The OS stores registrations under this name, so changing it ends a recording at the update. */
export const LOCATION_TASK_NAME = 'chipless-run-location';

function toFix({ timestamp, coords: { latitude, longitude, accuracy } }: LocationObject): Fix {
  // iOS timestamps have fractions of a millisecond.
  return { t: Math.round(timestamp), lat: latitude, lng: longitude, accuracyM: accuracy };
}

/** Android reports an unknown accuracy as 0, and iOS marks an invalid position with a negative one. */
function isValidFix({ t, lat, lng, accuracyM }: Fix): boolean {
  return Number.isFinite(t) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (accuracyM ?? 0) > 0;
}

/** Call synchronously from the entry file: an event for an undefined task unregisters the task. */
export function defineLocationTask(handleFixes: (fixes: Fix[]) => Promise<void>): void {
  // An error event has no `locations`.
  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK_NAME, ({ data }) =>
    handleFixes((data?.locations ?? []).map(toFix).filter(isValidFix)),
  );
}
