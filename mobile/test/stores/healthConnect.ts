import type { Fix } from '@chipless/core';

/** What Health Connect holds, in the shapes that ReactExerciseSessionRecord.kt returns. */
function createHealthConnectStore() {
  return {
    isInstalled: true,
    isInitialized: false,
    sessions: [] as ReturnType<typeof createSession>[],
    distances: [] as { startedAt: number; dataOrigin: string; distanceM: number }[],
    grantedTypes: [] as string[],
    /** "Always allow" for routes. Without it, each route needs its own consent. */
    canReadRoutes: false,
    promptAnswers: { recordTypes: ['ExerciseSession', 'Distance'], route: true },
    prompts: [] as ('recordTypes' | 'route')[],
  };
}

export let healthConnectStore = createHealthConnectStore();

export function resetHealthConnect(): void {
  healthConnectStore = createHealthConnectStore();
}

interface SessionOptions {
  id?: string;
  startedAt: number;
  endedAt: number;
  exerciseType?: number;
  segments?: { startedAt: number; endedAt: number; segmentType: number }[];
  fixes?: Fix[];
}

const WATCH_APP = 'com.example.watch';

export function toLength(metres: number | null) {
  const inMeters = metres ?? 0;
  return {
    inMeters,
    inKilometers: inMeters / 1000,
    inMiles: inMeters / 1609.34,
    inInches: inMeters / 0.0254,
    inFeet: inMeters / 0.3048,
  };
}

/** Like `Instant.toString`, which leaves out a zero fraction. */
function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString().replace('.000Z', 'Z');
}

function createSession({
  id = 'session-1',
  startedAt,
  endedAt,
  exerciseType = 56,
  segments = [],
  fixes = [],
}: SessionOptions) {
  return {
    startTime: toInstant(startedAt),
    endTime: toInstant(endedAt),
    startZoneOffset: null,
    endZoneOffset: null,
    notes: null,
    title: null,
    exerciseType,
    laps: [],
    segments: segments.map((segment) => ({
      startTime: toInstant(segment.startedAt),
      endTime: toInstant(segment.endedAt),
      repetitions: 0,
      segmentType: segment.segmentType,
    })),
    exerciseRoute: {
      type: fixes.length > 0 ? 'DATA' : 'NO_DATA',
      route: fixes.map(({ t, lat, lng, accuracyM }) => ({
        time: toInstant(t),
        latitude: lat,
        longitude: lng,
        horizontalAccuracy: toLength(accuracyM),
        verticalAccuracy: toLength(null),
        altitude: toLength(null),
      })),
    },
    metadata: { id, dataOrigin: WATCH_APP, clientRecordId: null, device: null },
  };
}

/** Adds a running session, and its distance as a separate record from the same app. */
export function addSession({
  distanceM,
  ...options
}: SessionOptions & { distanceM?: number }): void {
  healthConnectStore.sessions.push(createSession(options));
  if (distanceM === undefined) return;
  healthConnectStore.distances.push({
    startedAt: options.startedAt,
    dataOrigin: WATCH_APP,
    distanceM,
  });
}
