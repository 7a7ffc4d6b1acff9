import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { promisify } from 'node:util';

import { CourseError } from '@chipless/core';
import { type GpxResult, type GpxTrack, readGpxTrack } from '@chipless/core/gpx';
import pLimit from 'p-limit';

/** A file of up to this many characters takes about 15 ms, far less than starting a process. */
const MAX_IN_PROCESS_LENGTH = 100_000;

/** Half the default young generation saves about 15 MB. */
const CHILD_PROCESS_ARGUMENTS = [
  '--max-semi-space-size=8',
  '--require',
  'tsx/cjs',
  'gpxProcess.cjs',
];
const CHILD_PROCESS_TIMEOUT_MS = 30_000;

/** One child process at a time bounds the memory and the CPU that imports take. */
const limitConcurrency = pLimit(1);

/** A process does not block the event loop, and returns all of its memory when it exits. */
async function readInChildProcess(gpx: string): Promise<GpxResult> {
  const execution = promisify(execFile)(process.execPath, CHILD_PROCESS_ARGUMENTS, {
    cwd: import.meta.dirname,
    timeout: CHILD_PROCESS_TIMEOUT_MS,
  });
  const { pid, stdin } = execution.child;
  // When the cores are busy, live races go first. `pid` is undefined when the start failed.
  if (pid !== undefined) setPriority(pid, constants.priority.PRIORITY_BELOW_NORMAL);
  // A write fails only when the child has ended, and `execution` then rejects with the cause.
  stdin?.on('error', () => {}).end(gpx);
  return JSON.parse((await execution).stdout);
}

/** Throws a `CourseError` when the file cannot become a course. */
export async function importGpx(gpx: string): Promise<GpxTrack> {
  const result =
    gpx.length <= MAX_IN_PROCESS_LENGTH
      ? readGpxTrack(gpx)
      : await limitConcurrency(() => readInChildProcess(gpx));
  if ('error' in result) throw new CourseError(result.error.code, result.error.message);
  return result.track;
}
