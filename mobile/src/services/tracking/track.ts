import {
  createTrackingState,
  getLastAcceptedPoint,
  getTrackedDistanceM,
  isCurrentTrackingState,
  reduceTrackPoints,
  type TrackingContext,
  type TrackingState,
  type TrackPoint,
} from '@chipless/core';

import { createLiveRoute, extendLiveRoute, type LiveRoute } from './liveRoute';
import type { KeyValueStorage } from '../device/storage';
import {
  appendPoints,
  createLogTail,
  getEndIndex,
  type LogTail,
  readLogTail,
  readPoints,
} from '../runStorage/pointLog';
import type { RunRecord } from '../runStorage/runRecord';
import { readJson, writeJson } from '../storage/json';

const SNAPSHOT_KEY = 'snapshot';

interface DerivedState {
  tracking: TrackingState;
  route: LiveRoute;
}

/** A cache of the state derived from the points before `endIndex`. */
interface Snapshot extends DerivedState {
  endIndex: number;
}

/** The end of a run's point log, with the state derived from the whole log. */
export interface Track extends DerivedState {
  tail: LogTail;
}

export function createTrack(): Track {
  return { tracking: createTrackingState(), route: createLiveRoute(), tail: createLogTail() };
}

function getTrackingContext({ segments, race }: RunRecord): TrackingContext {
  return { segments, plan: race?.plan ?? null };
}

function deriveState(
  previous: DerivedState,
  points: TrackPoint[],
  record: RunRecord,
): DerivedState {
  const context = getTrackingContext(record);
  let { tracking, route } = previous;
  for (const point of points) {
    tracking = reduceTrackPoints(tracking, [point], context);
    const acceptedPoint = getLastAcceptedPoint(tracking);
    if (acceptedPoint) route = extendLiveRoute(route, acceptedPoint, getTrackedDistanceM(tracking));
  }
  return { tracking, route };
}

/** Stores and reduces `points`, and writes a snapshot whenever a chunk is complete. */
export async function extendTrack(
  storage: KeyValueStorage,
  record: RunRecord,
  track: Track,
  points: TrackPoint[],
): Promise<Track> {
  if (points.length === 0) return track;
  const tail = await appendPoints(storage, track.tail, points);
  const state = deriveState(track, points, record);
  if (tail.chunkIndex !== track.tail.chunkIndex) {
    const snapshot: Snapshot = { ...state, endIndex: getEndIndex(tail) };
    await writeJson(storage, SNAPSHOT_KEY, snapshot);
  }
  return { ...state, tail };
}

async function readSnapshot(storage: KeyValueStorage): Promise<Snapshot | null> {
  const snapshot = await readJson<Snapshot>(storage, SNAPSHOT_KEY).catch(() => null);
  return snapshot && isCurrentTrackingState(snapshot.tracking) ? snapshot : null;
}

/** Reduces the points after the snapshot, or the whole log when there is no usable snapshot. */
export async function readTrack(storage: KeyValueStorage, record: RunRecord): Promise<Track> {
  const snapshot = await readSnapshot(storage);
  const { points, endIndex } = await readPoints(storage, snapshot?.endIndex);
  const state = deriveState(snapshot ?? createTrack(), points, record);
  return { ...state, tail: await readLogTail(storage, endIndex) };
}
