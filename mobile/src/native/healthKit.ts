import type { Fix } from '@chipless/core';
import {
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
  WorkoutEventType,
  type WorkoutRouteLocation,
  type WorkoutSampleTyped,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { HealthGateway, Interval, Workout } from '../services/device/health';

const NO_LIMIT = 0;

/** Read access is managed in the Health app, not on the app's own settings page. */
const HEALTH_APP_URL = 'x-apple-health://';

/** Movement ends an automatic pause, but not a pause that the runner started. */
const RESUME_TYPES_BY_PAUSE_TYPE = new Map([
  [WorkoutEventType.pause, [WorkoutEventType.resume]],
  [WorkoutEventType.motionPaused, [WorkoutEventType.resume, WorkoutEventType.motionResumed]],
]);

/** A workout is often ended while paused, so its last pause may have no resume event. */
function getPauses({ events = [], endDate }: WorkoutSampleTyped): Interval[] {
  const orderedEvents = [...events].sort(
    (first, second) => first.startDate.getTime() - second.startDate.getTime(),
  );
  return orderedEvents.flatMap((event, index) => {
    const resumeTypes = RESUME_TYPES_BY_PAUSE_TYPE.get(event.type);
    if (!resumeTypes) return [];
    const resumeEvent = orderedEvents.slice(index).find(({ type }) => resumeTypes.includes(type));
    return {
      startedAt: event.startDate.getTime(),
      endedAt: (resumeEvent?.startDate ?? endDate).getTime(),
    };
  });
}

function toWorkout(sample: WorkoutSampleTyped): Workout {
  return {
    sourceId: sample.uuid,
    startedAt: sample.startDate.getTime(),
    endedAt: sample.endDate.getTime(),
    // WorkoutProxy.swift converts `totalDistance` to metres, whatever the user's preferred unit.
    distanceM: sample.totalDistance?.quantity || null,
    pauses: getPauses(sample),
  };
}

function toFix({ date, latitude, longitude, horizontalAccuracy }: WorkoutRouteLocation): Fix {
  return {
    t: date.getTime(),
    lat: latitude,
    lng: longitude,
    accuracyM: horizontalAccuracy > 0 ? horizontalAccuracy : null,
  };
}

export const healthKit: HealthGateway = {
  async requestAccess() {
    await requestAuthorization({
      toRead: [
        'HKWorkoutTypeIdentifier',
        'HKWorkoutRouteTypeIdentifier',
        'HKQuantityTypeIdentifierDistanceWalkingRunning',
      ],
    });
  },

  async listRunningWorkouts(sinceEpochMs) {
    const samples = await queryWorkoutSamples({
      limit: NO_LIMIT,
      filter: {
        workoutActivityType: WorkoutActivityType.running,
        date: { startDate: new Date(sinceEpochMs), strictStartDate: true },
      },
    });
    return samples.map(toWorkout);
  },

  async readRoute(sourceId) {
    const [sample] = await queryWorkoutSamples({ limit: 1, filter: { uuid: sourceId } });
    if (!sample) throw new Error(`HealthKit has no workout with uuid ${sourceId}`);
    // A route can be stored in several parts, which HealthKit returns in no defined order.
    const parts = await sample.getWorkoutRoutes();
    return parts
      .flatMap(({ locations }) => locations.map(toFix))
      .sort((first, second) => first.t - second.t);
  },

  openSettings: () => Linking.openURL(HEALTH_APP_URL),
};
