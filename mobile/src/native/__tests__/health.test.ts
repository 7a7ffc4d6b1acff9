import { MS_PER_DAY, MS_PER_MINUTE } from '@chipless/core';
import { createFixesAlongLine } from '@chipless/core/test/fixes';
import { createStraightLine } from '@chipless/core/test/geometry';
import { WorkoutActivityType, WorkoutEventType } from '@kingstinct/react-native-healthkit';
import { Linking, Platform } from 'react-native';
import { ExerciseSegmentType, ExerciseType } from 'react-native-health-connect';

import {
  addSession,
  healthConnectStore,
  resetHealthConnect,
} from '../../../test/stores/healthConnect';
import { addWorkout, healthKitStore, resetHealthKit } from '../../../test/stores/healthKit';
import type { HealthGateway } from '../../services/device/health';
import { health } from '../health';
import { healthConnect } from '../healthConnect';
import { healthKit } from '../healthKit';

const START_MS = Date.parse('2027-03-05T07:00:00Z');
const SINCE_MS = START_MS - MS_PER_DAY;
const FIXES = createFixesAlongLine(createStraightLine(40), { startedAt: START_MS + 250 });
const HALF_HOUR = createInterval(0, 30);

function toEpochMs(minute: number) {
  return START_MS + minute * MS_PER_MINUTE;
}

function createInterval(fromMinute: number, toMinute: number) {
  return { startedAt: toEpochMs(fromMinute), endedAt: toEpochMs(toMinute) };
}

async function listWorkouts(gateway: HealthGateway) {
  await gateway.requestAccess();
  return gateway.listRunningWorkouts(SINCE_MS);
}

async function listSourceIds(gateway: HealthGateway) {
  return (await listWorkouts(gateway)).map(({ sourceId }) => sourceId);
}

async function readFirstRoute(gateway: HealthGateway) {
  const [sourceId] = await listSourceIds(gateway);
  return gateway.readRoute(sourceId!);
}

test("uses the platform's own health store", () => {
  expect(health).toBe(Platform.select({ ios: healthKit, android: healthConnect }));
});

test("imports the other platform's real library without its native module", () => {
  const packageName =
    Platform.OS === 'ios' ? 'react-native-health-connect' : '@kingstinct/react-native-healthkit';

  expect(() => jest.requireActual(packageName)).not.toThrow();
});

describe('Apple Health', () => {
  const { pause, resume, motionPaused, motionResumed, lap, segment } = WorkoutEventType;

  async function readPauses(...events: [type: number, minute: number][]) {
    addWorkout({
      ...HALF_HOUR,
      events: events.map(([type, minute]) => ({ type, epochMs: toEpochMs(minute) })),
    });
    const [workout] = await listWorkouts(healthKit);
    return workout!.pauses;
  }

  beforeEach(resetHealthKit);

  test('maps a workout that has no events', async () => {
    addWorkout({ uuid: 'A1', ...HALF_HOUR, distanceM: 5012.4 });

    expect(await listWorkouts(healthKit)).toEqual([
      { sourceId: 'A1', ...HALF_HOUR, distanceM: 5012.4, pauses: [] },
    ]);
  });

  test('lists only the running workouts from sinceEpochMs on', async () => {
    addWorkout({ uuid: 'run', ...HALF_HOUR });
    addWorkout({ uuid: 'ride', ...HALF_HOUR, workoutActivityType: WorkoutActivityType.cycling });
    addWorkout({ uuid: 'old', startedAt: SINCE_MS - 1, endedAt: SINCE_MS + MS_PER_MINUTE });

    expect(await listSourceIds(healthKit)).toEqual(['run']);
  });

  test('reports a missing totalDistance as null', async () => {
    addWorkout(HALF_HOUR);

    expect(await listWorkouts(healthKit)).toMatchObject([{ distanceM: null }]);
  });

  test('pairs manual and automatic pauses with their resume events', async () => {
    const pauses = await readPauses(
      [motionPaused, 10],
      [motionResumed, 11],
      [resume, 7],
      [pause, 5],
    );

    expect(pauses).toEqual([createInterval(5, 7), createInterval(10, 11)]);
  });

  test('ignores laps, segments and a resume event without a pause', async () => {
    expect(await readPauses([segment, 0], [lap, 5], [resume, 6])).toEqual([]);
  });

  test('does not end a manual pause at a motion event', async () => {
    expect(await readPauses([pause, 5], [motionResumed, 6], [resume, 9])).toEqual([
      createInterval(5, 9),
    ]);
  });

  test('ends an automatic pause at a manual resume event', async () => {
    expect(await readPauses([motionPaused, 5], [resume, 6])).toEqual([createInterval(5, 6)]);
  });

  test('extends a pause without a resume event to the end of the workout', async () => {
    expect(await readPauses([pause, 28])).toEqual([createInterval(28, 30)]);
  });

  test('joins the parts of a route in time order', async () => {
    addWorkout({ ...HALF_HOUR, routeParts: [FIXES.slice(4), FIXES.slice(0, 4)] });

    expect(await readFirstRoute(healthKit)).toEqual(FIXES);
  });

  test('reports a negative horizontalAccuracy as unknown', async () => {
    addWorkout({ ...HALF_HOUR, routeParts: [[{ ...FIXES[0]!, accuracyM: -1 }]] });

    expect(await readFirstRoute(healthKit)).toMatchObject([{ accuracyM: null }]);
  });

  test('lists nothing when access is denied', async () => {
    addWorkout(HALF_HOUR);
    healthKitStore.deniedTypes = ['HKWorkoutTypeIdentifier'];

    expect(await listWorkouts(healthKit)).toEqual([]);
  });

  test('opens the Health app for settings', async () => {
    await healthKit.openSettings();

    expect(Linking.openURL).toHaveBeenLastCalledWith('x-apple-health://');
  });
});

describe('Health Connect', () => {
  beforeEach(resetHealthConnect);

  test('maps a session with its distance and its pause segments', async () => {
    const segments = [
      { ...createInterval(0, 10), segmentType: ExerciseSegmentType.RUNNING },
      { ...createInterval(10, 12), segmentType: ExerciseSegmentType.PAUSE },
    ];
    addSession({ id: 'a1', ...HALF_HOUR, segments, distanceM: 5012.4 });

    expect(await listWorkouts(healthConnect)).toEqual([
      { sourceId: 'a1', ...HALF_HOUR, distanceM: 5012.4, pauses: [createInterval(10, 12)] },
    ]);
  });

  test('lists only outdoor and treadmill runs', async () => {
    addSession({ id: 'outdoor', ...HALF_HOUR, exerciseType: ExerciseType.RUNNING });
    addSession({ id: 'ride', ...HALF_HOUR, exerciseType: ExerciseType.BIKING });
    addSession({ id: 'treadmill', ...HALF_HOUR, exerciseType: ExerciseType.RUNNING_TREADMILL });

    expect(await listSourceIds(healthConnect)).toEqual(['outdoor', 'treadmill']);
  });

  test('reads past the first page of 1,000 sessions', async () => {
    for (let index = 0; index < 1000; index++) {
      addSession({ id: `walk-${index}`, ...HALF_HOUR, exerciseType: ExerciseType.WALKING });
    }
    addSession({ id: 'run', ...HALF_HOUR });

    expect(await listSourceIds(healthConnect)).toEqual(['run']);
  });

  test('excludes the distance that another app recorded at the same time', async () => {
    addSession({ ...HALF_HOUR, distanceM: 5000 });
    healthConnectStore.distances.push({
      startedAt: START_MS,
      dataOrigin: 'com.example.steps',
      distanceM: 4700,
    });

    expect(await listWorkouts(healthConnect)).toMatchObject([{ distanceM: 5000 }]);
  });

  test('reports a distance aggregate of 0 as null', async () => {
    addSession(HALF_HOUR);

    expect(await listWorkouts(healthConnect)).toMatchObject([{ distanceM: null }]);
  });

  test('lists a session when only the distance permission is denied', async () => {
    addSession({ ...HALF_HOUR, distanceM: 5000 });
    healthConnectStore.promptAnswers.recordTypes = ['ExerciseSession'];

    expect(await listWorkouts(healthConnect)).toMatchObject([{ distanceM: null }]);
  });

  test('reads a route through the consent dialog', async () => {
    addSession({ ...HALF_HOUR, fixes: FIXES });

    expect(await readFirstRoute(healthConnect)).toEqual(FIXES);
    expect(healthConnectStore.prompts).toContain('route');
  });

  test('shows no consent dialog when all routes are allowed', async () => {
    addSession({ ...HALF_HOUR, fixes: FIXES });
    healthConnectStore.canReadRoutes = true;

    expect(await readFirstRoute(healthConnect)).toEqual(FIXES);
    expect(healthConnectStore.prompts).not.toContain('route');
  });

  test('shows no consent dialog for a session without a route', async () => {
    addSession(HALF_HOUR);

    expect(await readFirstRoute(healthConnect)).toEqual([]);
    expect(healthConnectStore.prompts).not.toContain('route');
  });

  test('reports a refused consent dialog as permissionDenied', async () => {
    addSession({ ...HALF_HOUR, fixes: FIXES });
    healthConnectStore.promptAnswers.route = false;

    expect(await readFirstRoute(healthConnect)).toBe('permissionDenied');
  });

  test('reports a horizontalAccuracy of 0 as unknown', async () => {
    addSession({ ...HALF_HOUR, fixes: [{ ...FIXES[0]!, accuracyM: 0 }] });

    expect(await readFirstRoute(healthConnect)).toMatchObject([{ accuracyM: null }]);
  });

  test('lists nothing when Health Connect is not installed', async () => {
    healthConnectStore.isInstalled = false;

    expect(await listWorkouts(healthConnect)).toEqual([]);
  });

  test('opens the store page for settings when Health Connect is not installed', async () => {
    healthConnectStore.isInstalled = false;

    await healthConnect.openSettings();

    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining('apps.healthdata'));
  });
});
