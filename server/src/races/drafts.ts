import {
  createCheckpoints,
  type CreateRaceRequest,
  generateCheckpoints,
  type UpdateRaceRequest,
} from '@chipless/core';
import type { GpxTrack } from '@chipless/core/gpx';
import type { Pool, PoolClient } from 'pg';

import { lockOwnRace, type RaceAccess } from './access';
import {
  replaceCheckpoints,
  replaceCourse,
  selectCourse,
  type StoredCourse,
} from './courseQueries';
import { importGpx } from './importGpx';
import { deleteRace, insertOptionalRace, replaceCategories, updateRaceSettings } from './queries';
import { runTransaction } from '../db/runTransaction';
import { createUnauthorizedError, HttpError } from '../http/HttpError';

/** A race is fixed at Publish, because phones cache its course. */
async function lockOwnDraft(client: PoolClient, access: RaceAccess): Promise<void> {
  const race = await lockOwnRace(client, access);
  if (race.publishedAt !== null) {
    throw new HttpError(409, 'race_published', 'A published race cannot be changed or deleted');
  }
}

function createCourse(track: GpxTrack, checkpointSpacingM: number): StoredCourse {
  return {
    ...track,
    checkpointSpacingM,
    checkpoints: generateCheckpoints(track, checkpointSpacingM),
  };
}

/** Keeps the organizer's edited checkpoints unless the line or the spacing differs. */
function reviseCourse(
  course: StoredCourse,
  track: GpxTrack,
  checkpointSpacingM: number,
): StoredCourse {
  const isUnchanged =
    checkpointSpacingM === course.checkpointSpacingM &&
    track.lengthM === course.lengthM &&
    JSON.stringify(track.line) === JSON.stringify(course.line);
  return isUnchanged
    ? { ...course, trackCount: track.trackCount }
    : createCourse(track, checkpointSpacingM);
}

/** Returns the id of the new draft. */
export async function createDraft(
  pool: Pool,
  organizerId: string,
  settings: CreateRaceRequest,
): Promise<string> {
  const course = createCourse(await importGpx(settings.gpx), settings.checkpointSpacingM);
  return runTransaction(pool, async (client) => {
    const raceId = await insertOptionalRace(client, organizerId, settings, course.lengthM);
    if (!raceId) throw createUnauthorizedError();
    await replaceCourse(client, raceId, course);
    await replaceCategories(client, raceId, settings.categories);
    return raceId;
  });
}

export async function updateDraft(
  pool: Pool,
  access: RaceAccess,
  settings: UpdateRaceRequest,
): Promise<void> {
  // The import can take seconds, so it holds no connection and no lock.
  const newTrack = settings.gpx === undefined ? null : await importGpx(settings.gpx);
  await runTransaction(pool, async (client) => {
    await lockOwnDraft(client, access);
    const course = await selectCourse(client, access.raceId);
    const revisedCourse = reviseCourse(course, newTrack ?? course, settings.checkpointSpacingM);
    await updateRaceSettings(client, access.raceId, settings);
    await replaceCourse(client, access.raceId, revisedCourse);
    await replaceCategories(client, access.raceId, settings.categories);
  });
}

export function updateDraftCheckpoints(
  pool: Pool,
  access: RaceAccess,
  distancesFromStartM: number[],
): Promise<void> {
  return runTransaction(pool, async (client) => {
    await lockOwnDraft(client, access);
    const course = await selectCourse(client, access.raceId);
    await replaceCheckpoints(client, access.raceId, createCheckpoints(course, distancesFromStartM));
  });
}

export function deleteDraft(pool: Pool, access: RaceAccess): Promise<void> {
  return runTransaction(pool, async (client) => {
    await lockOwnDraft(client, access);
    await deleteRace(client, access.raceId);
  });
}
