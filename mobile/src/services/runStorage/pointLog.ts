import type { TrackPoint } from '@chipless/core';

import { decodePoints, encodePoint, type PointTuple } from './pointCodec';
import type { KeyValueStorage } from '../device/storage';
import { createScopedStorage } from '../storage/createScopedStorage';
import { readJson, writeJson } from '../storage/json';

const CHUNK_KEY_PREFIX = 'points/';

/** About 4 KB. Each fix rewrites the last chunk, so a larger one costs more bytes for each fix. */
const CHUNK_POINT_COUNT = 200;

/** The incomplete last chunk of a log. */
export interface LogTail {
  chunkIndex: number;
  tuples: PointTuple[];
  lastPoint: TrackPoint | null;
}

interface LogSlice {
  points: TrackPoint[];
  /** The index in the log that follows `points`. */
  endIndex: number;
  /** The slice stopped at `maxPointCount`, so the log may go on. */
  isTruncated: boolean;
}

export function createLogTail(chunkIndex: number = 0): LogTail {
  return { chunkIndex, tuples: [], lastPoint: null };
}

export function getEndIndex({ chunkIndex, tuples }: Omit<LogTail, 'lastPoint'>): number {
  return chunkIndex * CHUNK_POINT_COUNT + tuples.length;
}

async function readChunk(storage: KeyValueStorage, chunkIndex: number): Promise<PointTuple[]> {
  return (await readJson<PointTuple[]>(storage, CHUNK_KEY_PREFIX + chunkIndex)) ?? [];
}

function writeChunk(storage: KeyValueStorage, { chunkIndex, tuples }: LogTail): Promise<void> {
  return writeJson(storage, CHUNK_KEY_PREFIX + chunkIndex, tuples);
}

/** Stores `points`, which must be quantized, after `previousTail`, and resolves to the new tail. */
export async function appendPoints(
  storage: KeyValueStorage,
  previousTail: LogTail,
  points: TrackPoint[],
): Promise<LogTail> {
  let tail = { ...previousTail, tuples: [...previousTail.tuples] };
  for (const point of points) {
    tail.tuples.push(encodePoint(point, tail.lastPoint));
    tail.lastPoint = point;
    if (tail.tuples.length === CHUNK_POINT_COUNT) {
      await writeChunk(storage, tail);
      tail = createLogTail(tail.chunkIndex + 1);
    }
  }
  if (tail.tuples.length > 0) await writeChunk(storage, tail);
  return tail;
}

async function isLogTail(
  storage: KeyValueStorage,
  chunkIndex: number,
  tuples: PointTuple[],
): Promise<boolean> {
  if (tuples.length > 0) return tuples.length < CHUNK_POINT_COUNT;
  // iOS forgets a key whose file it once failed to read, and that must not hide the later chunks.
  const chunkKeys = await createScopedStorage(storage, CHUNK_KEY_PREFIX).getAllKeys();
  return chunkKeys.every((key) => Number(key) <= chunkIndex);
}

/** Reads from `startIndex` on. `maxPointCount` must be at least `CHUNK_POINT_COUNT`. */
export async function readPoints(
  storage: KeyValueStorage,
  startIndex: number = 0,
  maxPointCount: number = Infinity,
): Promise<LogSlice> {
  const points: TrackPoint[] = [];
  let endIndex = startIndex;
  while (points.length + CHUNK_POINT_COUNT <= maxPointCount) {
    const chunkIndex = Math.floor(endIndex / CHUNK_POINT_COUNT);
    const tuples = await readChunk(storage, chunkIndex);
    points.push(...decodePoints(tuples).slice(endIndex % CHUNK_POINT_COUNT));
    if (await isLogTail(storage, chunkIndex, tuples)) {
      return { points, endIndex: getEndIndex({ chunkIndex, tuples }), isTruncated: false };
    }
    endIndex = (chunkIndex + 1) * CHUNK_POINT_COUNT;
  }
  return { points, endIndex, isTruncated: true };
}

/** `endIndex` is that of a slice that reaches the end of the log. */
export async function readLogTail(storage: KeyValueStorage, endIndex: number): Promise<LogTail> {
  const chunkIndex = Math.floor(endIndex / CHUNK_POINT_COUNT);
  const tuples = await readChunk(storage, chunkIndex);
  return { chunkIndex, tuples, lastPoint: decodePoints(tuples).at(-1) ?? null };
}
