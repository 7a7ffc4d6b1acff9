import { canRead, healthKitStore as store } from '../../stores/healthKit';

export const { WorkoutActivityType, WorkoutEventType } = jest.requireActual(
  '@kingstinct/react-native-healthkit/types',
);

interface QueryOptions {
  limit: number;
  filter?: { uuid?: string; workoutActivityType?: number; date?: { startDate: Date } };
}

export async function requestAuthorization({ toRead }: { toRead: string[] }) {
  store.readableTypes ??= toRead.filter((type) => !store.deniedTypes.includes(type));
  // True means that the request was handled, whatever the user chose.
  return true;
}

export async function queryWorkoutSamples({ limit, filter = {} }: QueryOptions) {
  if (!canRead('HKWorkoutTypeIdentifier')) return [];
  const { uuid, workoutActivityType, date } = filter;
  const workouts = store.workouts
    .filter((workout) => !uuid || workout.uuid === uuid)
    .filter(
      (workout) => !workoutActivityType || workout.workoutActivityType === workoutActivityType,
    )
    .filter((workout) => !date || workout.startDate >= date.startDate);
  return limit > 0 ? workouts.slice(0, limit) : workouts;
}
