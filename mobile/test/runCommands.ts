import type { Race, Run } from '@chipless/core';

import { advanceSeconds, getResultWhenIdle } from './eventLoop';
import type { Services } from '../src/services/createServices';
import type { OpenRun } from '../src/services/tracking/types';

/** How long Finish waits for the last fixes. */
const FINISH_TIMEOUT_SECONDS = 3;

/** The calls behind the buttons of the Run screen, for tests that do not need the screen. */
export function createRunCommands(getServices: () => Services) {
  const getRecorder = () => getServices().recorder;

  function getOpenRun(): OpenRun | null {
    return getRecorder().store.getState().run;
  }

  async function finishRun(): Promise<Run> {
    const runId = getOpenRun()?.id;
    if (!runId) throw new Error('finishRun requires an open run');
    await getResultWhenIdle(getRecorder().finishRun());
    if (getOpenRun()) await advanceSeconds(FINISH_TIMEOUT_SECONDS);

    const { uploadQueue } = getServices();
    const run =
      (await getResultWhenIdle(uploadQueue.readQueuedRun(runId))) ??
      (await getResultWhenIdle(uploadQueue.readUploadedRun(runId)));
    if (!run) throw new Error(`Run ${runId} is neither queued nor uploaded after Finish`);
    return run;
  }

  return {
    getOpenRun,
    startRun: (race: Race | null = null) =>
      getResultWhenIdle(
        getRecorder().startRun({ race, explainBackgroundPermission: async () => true }),
      ),
    pauseRun: () => getResultWhenIdle(getRecorder().pauseRun()),
    resumeRun: () => getResultWhenIdle(getRecorder().resumeRun()),
    discardRun: () => getResultWhenIdle(getRecorder().discardRun()),
    finishRun,
  };
}
