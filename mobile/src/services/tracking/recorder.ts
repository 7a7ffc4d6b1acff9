import { type Fix, hasNewPassage } from '@chipless/core';
import type { StoreApi } from 'zustand/vanilla';

import type { ActiveRun } from './activeRun';
import { getPassageFeedback } from './getPassageFeedback';
import { readLocationAccess } from './locationAccess';
import { recordFixes } from './pointIntake';
import {
  beginFinish,
  completeRun,
  completeRunIfDue,
  continueRun,
  detectInterruption,
  FINISH_WAIT_MS,
  pauseRun,
  resumeRun,
} from './runLifecycle';
import { createSerialWriter } from './serialWriter';
import { startRun } from './startRun';
import type { Recorder, RecorderContext, RecorderState, StartFailure } from './types';

/** Resolves when a delivery has completed the run, or after `FINISH_WAIT_MS`. */
function waitForLastFixes(store: StoreApi<RecorderState>): Promise<void> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(endWait, FINISH_WAIT_MS);
    const unsubscribe = store.subscribe(({ run }) => {
      if (!run) endWait();
    });
    function endWait(): void {
      clearTimeout(timeoutId);
      unsubscribe();
      resolve();
    }
  });
}

export function createRecorder(context: RecorderContext): Recorder {
  const { device, session, uploads } = context;
  const writer = createSerialWriter(context);
  const { store } = writer;
  let pendingStart: Promise<StartFailure | null> | null = null;

  function updateOpenRun(
    update: (run: ActiveRun) => ActiveRun | Promise<ActiveRun | null>,
  ): Promise<void> {
    return writer.enqueueUpdate((run) => run && update(run));
  }

  async function refreshAccess(run: ActiveRun): Promise<ActiveRun> {
    return { ...run, access: await readLocationAccess(device.location).catch(() => run.access) };
  }

  /** A task that the OS restored can lack its service, and no call tells whether it does. */
  async function restartGps(previous: ActiveRun): Promise<ActiveRun> {
    const run = await refreshAccess(previous);
    // While Location is off, Android's start cancels the current request and makes no new one.
    if (run.access.locationIssue === 'servicesDisabled') return run;
    if (run.record.status !== 'finished' && !run.interruption) {
      // A refusal never ends the run: the screen shows the access issue or the age of the last fix.
      await device.location.startUpdates().catch(() => {});
    }
    return run;
  }

  async function recoverRun(run: ActiveRun): Promise<ActiveRun> {
    // The consent can have been withdrawn on another phone.
    if (!session.store.getState().account?.user.locationConsent) {
      return completeRun(detectInterruption(run));
    }
    if (!device.lifecycle.isForeground()) return run;
    return restartGps(completeRunIfDue(detectInterruption(run)));
  }

  function handleNewPassage(previous: ActiveRun, { record, track }: ActiveRun): void {
    if (!record.race || !hasNewPassage(previous.track.tracking, track.tracking)) return;
    uploads.requestUpload();
    const feedback = getPassageFeedback(previous.track.tracking, track.tracking, record.race.plan);
    if (feedback) device.haptics.playFeedback(feedback);
  }

  async function handleDelivery(previous: ActiveRun, fixes: Fix[]): Promise<ActiveRun> {
    const run = await recordFixes(previous, fixes);
    handleNewPassage(previous, run);
    uploads.checkDeadlines();
    // An error event can mean that access was lost, and a fix that it is back.
    return fixes.length === 0 || run.access.locationIssue ? refreshAccess(run) : run;
  }

  return {
    store,
    restoreRun: () => updateOpenRun(recoverRun),
    startRun(options) {
      pendingStart ??= startRun(context, writer, options).finally(() => {
        pendingStart = null;
      });
      return pendingStart;
    },
    pauseRun: () => updateOpenRun(pauseRun),
    resumeRun: () => updateOpenRun(resumeRun),
    continueRun: () =>
      updateOpenRun((run) => (run.interruption ? restartGps(continueRun(run)) : run)),
    async finishRun() {
      await updateOpenRun(beginFinish);
      if (store.getState().run?.status !== 'finishing') return;
      await waitForLastFixes(store);
      await updateOpenRun((run) => (run.record.status === 'finishing' ? completeRun(run) : run));
    },
    finishRunImmediately: () => updateOpenRun(completeRun),
    discardRun: () =>
      updateOpenRun(async (run) => {
        if (run.record.status === 'finishing') return run;
        await uploads.deleteRun(run.record.id);
        return null;
      }),
    handleFixes: (fixes) => updateOpenRun((run) => handleDelivery(run, fixes)),
  };
}
