import { MAX_COURSE_LENGTH_M, MAX_COURSE_POINT_COUNT, MIN_COURSE_LENGTH_M } from '../api/limits';
import {
  getDistanceM,
  getPositionAtOffset,
  type LinePosition,
  type MeasuredLine,
  measureLine,
  type LineVertex,
  simplifyLine,
  toLatLng,
  toLinePosition,
} from '../geo';
import { CourseError } from './CourseError';
import type { Checkpoint, CourseLine, MeasuredCourse } from './types';

function removeRepeatedPositions(track: LinePosition[]): LinePosition[] {
  return track.filter(([lng, lat], index) => {
    const previous = track[index - 1];
    return lng !== previous?.[0] || lat !== previous[1];
  });
}

/** `measureLine` would hold a vertex for each position, and a file can have 240,000 of them. */
function getTrackLengthM(track: LinePosition[]): number {
  return track.reduce((lengthM, position, index) => {
    const previous = track[index - 1] ?? position;
    return lengthM + getDistanceM(toLatLng(previous), toLatLng(position));
  }, 0);
}

/** Measures the whole `track`, then simplifies it. Throws when its length is outside the limits. */
export function createCourseLine(track: LinePosition[]): CourseLine {
  const lengthM = Math.round(getTrackLengthM(track));
  if (lengthM < MIN_COURSE_LENGTH_M) {
    throw new CourseError(
      'course_too_short',
      `The course is ${lengthM} m long. It must be at least ${MIN_COURSE_LENGTH_M} m.`,
    );
  }
  if (lengthM > MAX_COURSE_LENGTH_M) {
    const lengthKm = Math.ceil(lengthM / 100) / 10;
    throw new CourseError(
      'course_too_long',
      `The course is ${lengthKm} km long. It must be at most ${MAX_COURSE_LENGTH_M / 1000} km.`,
    );
  }
  return { line: simplifyLine(removeRepeatedPositions(track), MAX_COURSE_POINT_COUNT), lengthM };
}

/** Like `measureLine`, but with each `offsetM` on the scale of `distanceFromStartM`. */
export function measureCourseLine({ line, lengthM }: CourseLine): MeasuredLine {
  const measuredLine = measureLine(line);
  const scale = lengthM / measuredLine.lengthM;
  const vertices = measuredLine.vertices.map(({ lat, lng, offsetM }) => ({
    lat,
    lng,
    offsetM: offsetM * scale,
  }));
  return { vertices, lengthM };
}

/** Returns the part of `line` between two offsets, with a vertex at each end. */
export function sliceLine(line: MeasuredLine, fromM: number, toM: number): LineVertex[] {
  return [
    { ...getPositionAtOffset(line, fromM), offsetM: fromM },
    ...line.vertices.filter(({ offsetM }) => offsetM > fromM && offsetM < toM),
    { ...getPositionAtOffset(line, toM), offsetM: toM },
  ];
}

/** The distance from Start to Finish. */
export function getRaceDistanceM(checkpoints: Checkpoint[]): number {
  return (checkpoints.at(-1)?.distanceFromStartM ?? 0) - (checkpoints[0]?.distanceFromStartM ?? 0);
}

/** Removes the line before Start and after Finish, so that Start is at 0 and Finish at `lengthM`. */
export function trimCourse(course: MeasuredCourse): MeasuredCourse {
  const lengthM = getRaceDistanceM(course.checkpoints);
  if (lengthM === course.lengthM) return course;

  const startM = course.checkpoints[0]?.distanceFromStartM ?? 0;
  return {
    line: sliceLine(measureCourseLine(course), startM, startM + lengthM).map(toLinePosition),
    lengthM,
    checkpoints: course.checkpoints.map((checkpoint) => ({
      ...checkpoint,
      distanceFromStartM: checkpoint.distanceFromStartM - startM,
    })),
  };
}
