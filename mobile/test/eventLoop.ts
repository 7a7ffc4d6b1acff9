import { setImmediate as waitForMacrotask } from 'node:timers/promises';

import { MS_PER_SECOND } from '@chipless/core';

import { os } from './os';

const scheduler = jest.requireMock<{ unstable_flushAllWithoutAsserting(): boolean }>('scheduler');

/** Far above the turns that the longest upload takes. */
const MAX_TURN_COUNT = 5000;

/** Timers and rendering stop in the background, which is the worst case on a real phone. */
function isForeground(): boolean {
  return os.process.isRunning && os.process.appState === 'active';
}

/** Returns whether there was anything to do. */
async function runTurn(): Promise<boolean> {
  await waitForMacrotask();
  const hasRendered = isForeground() && scheduler.unstable_flushAllWithoutAsserting();
  if (hasRendered) return true;

  const [operation] = os.process.pendingOperations;
  if (operation) {
    await Promise.allSettled([operation]);
    return true;
  }

  const timerCount = jest.getTimerCount();
  if (isForeground()) jest.advanceTimersByTime(0);
  return jest.getTimerCount() !== timerCount;
}

/** Resolves when the app can do nothing more until time passes or the test acts. */
export async function waitUntilIdle(): Promise<void> {
  for (let turnCount = 0; turnCount < MAX_TURN_COUNT; turnCount += 1) {
    if (!(await runTurn())) return;
  }
  throw new Error(`The app is still busy after ${MAX_TURN_COUNT} turns of the event loop`);
}

/** In the foreground, the app becomes idle after each second. */
export async function advanceToTime(epochMs: number): Promise<void> {
  while (Date.now() < epochMs) {
    if (isForeground() && jest.getTimerCount() > 0) {
      jest.advanceTimersByTime(Math.min(MS_PER_SECOND, epochMs - Date.now()));
      await waitUntilIdle();
    } else {
      jest.setSystemTime(epochMs);
    }
  }
}

export async function advanceSeconds(seconds: number): Promise<void> {
  await waitUntilIdle();
  await advanceToTime(Date.now() + Math.round(seconds * MS_PER_SECOND));
}

/** Resolves to undefined when `operation` waits for a timer or its process has died. */
export async function getResultWhenIdle<Result>(
  operation: Promise<Result>,
): Promise<Result | undefined> {
  const idle = waitUntilIdle().then(() => undefined);
  const result = await Promise.race([operation, idle]);
  await idle;
  return result;
}
