import { getMovingMs, type MeasuredLine, measureLine, MS_PER_SECOND } from '@chipless/core';
import type { Services } from '@chipless/mobile/src/services/createServices';
import type { LocationGateway } from '@chipless/mobile/src/services/device/location';
import { createRaceQuery } from '@chipless/mobile/src/services/races/raceCache';

import { createLoopLine, createSimulatedFix } from '../demo/simulatedTrack';

const SPEED_MPS = 5;
const FREE_RUN_LOOP = measureLine(createLoopLine(1500));

async function readCourseLine({ session }: Services, raceId: string): Promise<MeasuredLine | null> {
  const { account } = session.store.getState();
  const race = account && (await createRaceQuery(raceId).readCache?.(account));
  return race ? measureLine(race.courseGeoJson.coordinates) : null;
}

/** The position follows from the moving time, so it holds still in a pause and survives a reload. */
async function deliverFix(services: Services): Promise<void> {
  const { run } = services.recorder.store.getState();
  if (!run) return;
  const courseLine = run.race && (await readCourseLine(services, run.race.id));
  const nowMs = Date.now();
  const distanceM = (SPEED_MPS * getMovingMs(run.segments, nowMs)) / MS_PER_SECOND;
  const fix = courseLine
    ? createSimulatedFix(courseLine, distanceM, nowMs)
    : createSimulatedFix(FREE_RUN_LOOP, distanceM % FREE_RUN_LOOP.lengthM, nowMs);
  await services.recorder.handleFixes([fix]);
}

/** Runs the course of the open race, or laps of a loop on a free run. Every permission is granted. */
export function createSimulatedGps(getServices: () => Services): LocationGateway {
  let intervalId: ReturnType<typeof setInterval> | undefined;
  return {
    requestAccess: async () => null,
    getAccessIssue: async () => null,
    hasBackgroundPermission: async () => true,
    requestBackgroundPermission: async () => true,
    requestNotificationPermission: async () => {},
    async startUpdates() {
      intervalId ??= setInterval(() => deliverFix(getServices()), MS_PER_SECOND);
    },
    async stopUpdates() {
      clearInterval(intervalId);
      intervalId = undefined;
    },
  };
}
