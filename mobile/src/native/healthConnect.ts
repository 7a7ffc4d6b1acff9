import type { Fix } from '@chipless/core';
import { Linking } from 'react-native';
import {
  aggregateRecord,
  ExerciseSegmentType,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecord,
  readRecords,
  requestExerciseRoute,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthGateway, Interval, Workout, WorkoutRoute } from '../services/device/health';

const INSTALL_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const RUNNING_TYPES: number[] = [ExerciseType.RUNNING, ExerciseType.RUNNING_TREADMILL];

/** ExceptionsUtils.kt gives this rejection the generic code UNKNOWN_ERROR. */
const ROUTE_DENIED_MESSAGE = 'Request to access exercise route denied';

// These types follow ReactExerciseSessionRecord.kt. The library's own declare a numeric route type,
// and lengths as `{ value, unit }`.
interface NativeInterval {
  startTime: string;
  endTime: string;
}

interface NativeLocation {
  time: string;
  latitude: number;
  longitude: number;
  /** `inMeters` is 0 when the accuracy is unknown. */
  horizontalAccuracy: { inMeters: number };
}

interface NativeSession extends NativeInterval {
  exerciseType: number;
  segments: (NativeInterval & { segmentType: number })[];
  exerciseRoute: { type: 'DATA' | 'NO_DATA' | 'CONSENT_REQUIRED'; route: NativeLocation[] };
  metadata: { id: string; dataOrigin: string };
}

function toInterval({ startTime, endTime }: NativeInterval): Interval {
  return { startedAt: Date.parse(startTime), endedAt: Date.parse(endTime) };
}

function toFix({ time, latitude, longitude, horizontalAccuracy }: NativeLocation): Fix {
  return {
    t: Date.parse(time),
    lat: latitude,
    lng: longitude,
    accuracyM: horizontalAccuracy.inMeters || null,
  };
}

/** Before Android 14, Health Connect is a separate app, which may be missing or outdated. */
async function isInstalled(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
}

async function readRunningSessions(sinceEpochMs: number): Promise<NativeSession[]> {
  const startTime = new Date(sinceEpochMs).toISOString();
  const sessions: NativeSession[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('ExerciseSession', {
      timeRangeFilter: { operator: 'after', startTime },
      pageToken,
    });
    sessions.push(...(page.records as unknown as NativeSession[]));
    pageToken = page.pageToken;
  } while (pageToken);
  return sessions.filter(({ exerciseType }) => RUNNING_TYPES.includes(exerciseType));
}

/** Counts only the app that wrote `session`, since a step counter may cover the same minutes. */
async function readDistanceM(session: NativeSession): Promise<number | null> {
  const { startTime, endTime, metadata } = session;
  const aggregate = await aggregateRecord({
    recordType: 'Distance',
    timeRangeFilter: { operator: 'between', startTime, endTime },
    dataOriginFilter: [metadata.dataOrigin],
  });
  return aggregate.DISTANCE.inMeters || null;
}

async function readWorkout(session: NativeSession, canReadDistance: boolean): Promise<Workout> {
  return {
    sourceId: session.metadata.id,
    ...toInterval(session),
    distanceM: canReadDistance ? await readDistanceM(session) : null,
    pauses: session.segments
      .filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
      .map(toInterval),
  };
}

async function requestRoute(sourceId: string): Promise<WorkoutRoute> {
  try {
    const locations = (await requestExerciseRoute(sourceId)) as unknown as NativeLocation[];
    return locations.map(toFix);
  } catch (error) {
    if (error instanceof Error && error.message === ROUTE_DENIED_MESSAGE) return 'permissionDenied';
    throw error;
  }
}

export const healthConnect: HealthGateway = {
  async requestAccess() {
    if (!(await isInstalled())) return;
    await initialize();
    await requestPermission([
      { accessType: 'read', recordType: 'ExerciseSession' },
      { accessType: 'read', recordType: 'Distance' },
    ]);
  },

  async listRunningWorkouts(sinceEpochMs) {
    if (!(await isInstalled())) return [];
    await initialize();
    const grantedTypes = (await getGrantedPermissions()).map(({ recordType }) => recordType);
    if (!grantedTypes.includes('ExerciseSession')) return [];
    const sessions = await readRunningSessions(sinceEpochMs);
    const canReadDistance = grantedTypes.includes('Distance');
    return Promise.all(sessions.map((session) => readWorkout(session, canReadDistance)));
  },

  async readRoute(sourceId) {
    const session = (await readRecord('ExerciseSession', sourceId)) as unknown as NativeSession;
    const { type, route } = session.exerciseRoute;
    return type === 'CONSENT_REQUIRED' ? requestRoute(sourceId) : route.map(toFix);
  },

  async openSettings() {
    // The library starts the settings activity unguarded, which throws natively when it is missing.
    if (await isInstalled()) openHealthConnectSettings();
    else await Linking.openURL(INSTALL_URL);
  },
};
