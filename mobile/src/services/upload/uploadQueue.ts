import type { Run } from '@chipless/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { computeQueuedRun, readQueueState } from './queuedRuns';
import { storeImportedRun } from './storeImportedRun';
import type { UploadController, UploadQueueState } from './types';
import { readCachedRun, removeRoute, updateCachedRuns } from './uploadedRunCache';
import { uploadStoredRuns } from './uploadPass';
import { INITIAL_PROGRESS, writeUploadProgress } from './uploadProgress';
import { type CreateSignal, createUploadScheduler } from './uploadScheduler';
import type { Account, Session } from '../account/session';
import type { Device } from '../device';
import type { BufferedStorage } from '../runStorage/bufferedStorage';
import { createRunRepository, type RunRepository } from '../runStorage/runRepository';

const EMPTY_STATE: UploadQueueState = { runs: [], deletedRunIds: [] };

interface UploadQueueContext {
  device: Pick<Device, 'createUuid' | 'getTimeZone'>;
  session: Session;
  storage: BufferedStorage;
}

export function createUploadQueue({
  device,
  session,
  storage,
}: UploadQueueContext): UploadController {
  const store = createStore<UploadQueueState>(() => EMPTY_STATE);
  const scheduler = createUploadScheduler(uploadPendingRuns);
  const uploadListeners = new Set<() => void>();
  /** Guards the operations that span several keys. It is never held during a request. */
  const mutex = new Mutex();
  let isStoreStale = false;

  session.store.subscribe(({ account }, previous) => {
    if (account?.user.id !== previous.account?.user.id) store.setState(EMPTY_STATE);
  });

  function getRepository({ user }: Account): RunRepository {
    return createRunRepository(storage, user.id);
  }

  /**
   * Also removes what the phone must no longer hold: deleted runs and expired routes. It never
   * rejects; the next pass repeats a reload that failed.
   */
  async function reloadStore(account: Account): Promise<void> {
    const repository = getRepository(account);
    try {
      await mutex.runExclusive(async () => {
        await repository.removeOrphanedKeys();
        const state = await readQueueState(repository);
        if (session.isCurrentUser(account.user.id)) store.setState(state);
        await updateCachedRuns(account.storage, (runs) =>
          runs.filter(({ id }) => !state.deletedRunIds.includes(id)),
        );
      });
      isStoreStale = false;
    } catch {
      isStoreStale = true;
    }
  }

  async function refreshQueue(): Promise<void> {
    const { account } = await session.restoreSession();
    if (account) await reloadStore(account);
    scheduler.requestPass();
  }

  async function acknowledgeRun(account: Account, runId: string, reply: Run | null): Promise<void> {
    const repository = getRepository(account);
    await mutex.runExclusive(async () => {
      await updateCachedRuns(account.storage, (runs) => {
        const otherRuns = runs.filter(({ id }) => id !== runId);
        return reply ? [reply, ...otherRuns] : otherRuns;
      }).catch(() => {});
      await repository.removeRecord(runId);
      // A run that was deleted while its finish was in flight keeps its mark for the next pass.
      if (!reply) await repository.removeDeletionMark(runId);
    });
    await reloadStore(account);
    uploadListeners.forEach((listener) => listener());
  }

  /** A retry starts from the beginning, since a refusal can mean that the server lacks the run. */
  function resetProgress(
    account: Account,
    runId: string,
    failureMessage: string | null,
  ): Promise<void> {
    const runStorage = getRepository(account).getRunStorage(runId);
    return writeUploadProgress(runStorage, { ...INITIAL_PROGRESS, failureMessage });
  }

  async function uploadPendingRuns(createSignal: CreateSignal): Promise<void> {
    try {
      const { status, account } = await session.restoreSession();
      if (status !== 'signedIn') return;
      if (isStoreStale) await reloadStore(account);
      await uploadStoredRuns({
        api: account.api,
        repository: getRepository(account),
        createSignal,
        onAcknowledged: (runId, reply) => acknowledgeRun(account, runId, reply),
        async onRefused(runId, message) {
          await resetProgress(account, runId, message);
          await reloadStore(account);
        },
      });
    } finally {
      // Once a run has ended no fix retries the changes held in memory, so the retry timer does.
      await storage.flushChanges();
    }
  }

  return {
    store,
    refreshQueue,
    requestUpload: scheduler.requestPass,
    checkDeadlines: scheduler.checkDeadlines,
    drainQueue: scheduler.runPass,
    suspendUploads: scheduler.suspendPasses,
    readQueuedRun: (runId) =>
      mutex.runExclusive(() => computeQueuedRun(getRepository(session.requireAccount()), runId)),
    readUploadedRun: (runId) =>
      mutex.runExclusive(() => readCachedRun(session.requireAccount().storage, runId)),
    removeUploadedRoutes: () =>
      mutex.runExclusive(() =>
        updateCachedRuns(session.requireAccount().storage, (runs) => runs.map(removeRoute)),
      ),
    async submitRun(runId, raceId) {
      const account = session.requireAccount();
      const reply = await account.api.submitRun(runId, raceId);
      await mutex.runExclusive(() =>
        updateCachedRuns(account.storage, (runs) =>
          runs.map((run) => (run.id === runId ? reply : run)),
        ),
      );
      return reply;
    },
    async enqueueImportedRun(run) {
      const repository = getRepository(session.requireAccount());
      const runId = await mutex.runExclusive(() => storeImportedRun(device, repository, run));
      await refreshQueue();
      return runId;
    },
    async retryUpload(runId) {
      await resetProgress(session.requireAccount(), runId, null);
      await refreshQueue();
    },
    async deleteRun(runId) {
      await getRepository(session.requireAccount()).writeDeletionMark(runId);
      await refreshQueue();
    },
    onRunUploaded(listener) {
      uploadListeners.add(listener);
      return () => uploadListeners.delete(listener);
    },
  };
}
