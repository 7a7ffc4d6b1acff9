import type { Fix, LinePosition } from '@chipless/core';
import { createFixesAlongLine, type FixOptions } from '@chipless/core/test/fixes';

import { advanceToTime, waitUntilIdle } from './eventLoop';
import { os } from './os';

async function replayFixes(fixes: Fix[]): Promise<void> {
  for (const fix of fixes) {
    await advanceToTime(fix.t);
    os.gps.receiveFix(fix);
    await waitUntilIdle();
  }
}

/** The first fix is now, at the first position of `line`. */
function moveAlongLine(
  line: LinePosition[],
  options?: Omit<FixOptions, 'startedAt'>,
): Promise<void> {
  return replayFixes(createFixesAlongLine(line, { ...options, startedAt: Date.now() }));
}

async function deliverFixes(...batches: Fix[][]): Promise<void> {
  for (const fixes of batches) os.gps.deliverFixes(fixes);
  await waitUntilIdle();
}

async function deliverLocationError(): Promise<void> {
  os.gps.deliverError();
  await waitUntilIdle();
}

export const movement = { replayFixes, moveAlongLine, deliverFixes, deliverLocationError };
