import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ActiveRun, readActiveRun, replaceClock, toOpenRun } from './activeRun';
import { advanceClock, type ClockReading } from './runClock';
import { completeRunIfDue } from './runLifecycle';
import type { RecorderContext, RecorderState } from './types';
import { createRunRepository } from '../runStorage/runRepository';

/** Maps the open run to its next state. Null stands for no run. */
type RunUpdate = (run: ActiveRun | null) => ActiveRun | null | Promise<ActiveRun | null>;

export interface SerialWriter {
  store: StoreApi<RecorderState>;
  /**
   * Applies `update` after every earlier one, with the run's clock at the time of this call, and
   * stores the result. While storage cannot be read, updates wait in memory for a later call.
   */
  enqueueUpdate(update: RunUpdate): Promise<void>;
}

/** The one writer of the open run. Task calls overlap each other and the buttons. */
export function createSerialWriter({
  device,
  session,
  storage,
  uploads,
}: RecorderContext): SerialWriter {
  const store = createStore<RecorderState>(() => ({ status: 'loading', run: null }));
  const mutex = new Mutex();
  const pendingUpdates: { update: RunUpdate; reading: ClockReading }[] = [];
  let run: ActiveRun | null = null;
  let loadedUserId: string | null = null;

  async function loadRun(): Promise<void> {
    const { status, account } = await session.restoreSession();
    if (status === 'unavailable') throw new Error('The session could not be read');
    const userId = account?.user.id ?? null;
    if (userId === loadedUserId) return;
    run = userId === null ? null : await readActiveRun(createRunRepository(storage, userId));
    loadedUserId = userId;
  }

  async function applyUpdate(update: RunUpdate, reading: ClockReading): Promise<void> {
    const previousRecord = run?.record;
    const updatedRun = await update(run && replaceClock(run, advanceClock(run.clock, reading)));
    const nextRun = updatedRun && completeRunIfDue(updatedRun);
    // A new run has stored its own record, before it started GPS.
    if (previousRecord && nextRun && nextRun.record !== previousRecord) {
      await nextRun.repository.writeRecord(nextRun.record);
    }

    const isFinished = nextRun?.record.status === 'finished';
    run = isFinished ? null : nextRun;
    // If stopping fails, the next fix leads here again.
    if (!run || run.interruption === 'confirmed') {
      await device.location.stopUpdates().catch(() => {});
    }

    if (isFinished) await uploads.refreshQueue();
    else if (run && run.record.segments !== previousRecord?.segments) uploads.requestUpload();
  }

  async function applyPendingUpdates(): Promise<void> {
    try {
      await loadRun();
    } catch {
      store.setState({ status: 'unavailable', run: null });
      return;
    }
    if (storage.hasWriteFailure()) await storage.flushChanges().catch(() => {});
    for (const { update, reading } of pendingUpdates.splice(0)) {
      await applyUpdate(update, reading);
    }
    store.setState({ status: 'ready', run: run && toOpenRun(run, storage.hasWriteFailure()) });
  }

  return {
    store,
    enqueueUpdate(update) {
      const reading = { deviceMs: Date.now(), monotonicMs: performance.now() };
      return mutex.runExclusive(() => {
        pendingUpdates.push({ update, reading });
        return applyPendingUpdates();
      });
    },
  };
}
