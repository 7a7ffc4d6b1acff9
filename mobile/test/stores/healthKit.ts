import type { Fix } from '@chipless/core';

/** What HealthKit holds, in the shapes that WorkoutProxy.swift returns. */
function createHealthKitStore() {
  return {
    workouts: [] as ReturnType<typeof createWorkoutProxy>[],
    /** Null until the app has requested authorization. */
    readableTypes: null as string[] | null,
    /** The types that the user switches off in the prompt. */
    deniedTypes: [] as string[],
  };
}

export let healthKitStore = createHealthKitStore();

export function resetHealthKit(): void {
  healthKitStore = createHealthKitStore();
}

interface WorkoutOptions {
  uuid?: string;
  startedAt: number;
  endedAt: number;
  workoutActivityType?: number;
  distanceM?: number;
  events?: { type: number; epochMs: number }[];
  routeParts?: Fix[][];
}

/** CoreLocation reports an unknown value as a negative number. */
function toRouteLocation({ t, lat, lng, accuracyM }: Fix) {
  return {
    date: new Date(t),
    latitude: lat,
    longitude: lng,
    horizontalAccuracy: accuracyM ?? -1,
    altitude: 0,
    verticalAccuracy: -1,
    course: -1,
    speed: -1,
    speedAccuracy: -1,
  };
}

/** HealthKit answers a denied read with no samples, not with an error. */
export function canRead(type: string): boolean {
  if (!healthKitStore.readableTypes) throw new Error('Authorization not determined');
  return healthKitStore.readableTypes.includes(type);
}

function createWorkoutProxy({
  uuid = 'WORKOUT-1',
  startedAt,
  endedAt,
  workoutActivityType = 37,
  distanceM,
  events,
  routeParts = [],
}: WorkoutOptions) {
  return {
    uuid,
    workoutActivityType,
    startDate: new Date(startedAt),
    endDate: new Date(endedAt),
    totalDistance: distanceM === undefined ? undefined : { unit: 'meters', quantity: distanceM },
    events: events?.map(({ type, epochMs }) => ({
      type,
      startDate: new Date(epochMs),
      endDate: new Date(epochMs),
      metadata: {},
    })),
    async getWorkoutRoutes() {
      if (!canRead('HKWorkoutRouteTypeIdentifier')) return [];
      return routeParts.map((fixes) => ({ locations: fixes.map(toRouteLocation) }));
    },
  };
}

export function addWorkout(options: WorkoutOptions): void {
  healthKitStore.workouts.push(createWorkoutProxy(options));
}
