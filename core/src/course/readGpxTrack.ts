import { CourseError } from './CourseError';
import { createCourseLine } from './courseLine';
import { type GpxContent, isGpx, parseGpx } from './parseGpx';
import type { CourseLine } from './types';
import type { ErrorBody } from '../api';

export interface GpxTrack extends CourseLine {
  /** The number of tracks in the file. Only the first is used. */
  trackCount: number;
}

/** Plain JSON, so that it can cross a process boundary. */
export type GpxResult = { track: GpxTrack } | { error: ErrorBody };

function createNoTrackError(cause: string): CourseError {
  return new CourseError('no_track', `No track found\n${cause}`);
}

function describeMissingTrack(content: GpxContent): string {
  if (content.firstTrack.length === 1) return 'The first track in the file has only one point.';
  if (content.trackCount > 0) return 'The first track in the file is empty.';
  if (content.hasRoute) return 'The file has a route instead of a track. Export it as a track.';
  if (content.hasWaypoint) return 'The file has only waypoints. Export the course as a track.';
  return 'The file has no track, route or waypoint.';
}

function readFirstTrack(text: string): GpxTrack {
  if (text.trim() === '') throw createNoTrackError('The file is empty.');
  if (!isGpx(text)) {
    throw createNoTrackError('The file is not GPX. Export the course as a GPX file in UTF-8.');
  }
  const content = parseGpx(text);
  if (content.firstTrack.length < 2) throw createNoTrackError(describeMissingTrack(content));
  return { ...createCourseLine(content.firstTrack), trackCount: content.trackCount };
}

/** Reads the first track of a GPX file as a course line, or names the cause of the refusal. */
export function readGpxTrack(text: string): GpxResult {
  try {
    return { track: readFirstTrack(text) };
  } catch (error) {
    if (!(error instanceof CourseError)) throw error;
    return { error: { code: error.code, message: error.message } };
  }
}
