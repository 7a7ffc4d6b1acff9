import type { SignInReply } from '@chipless/core';

import { CACHE_KEY_PREFIX } from './cache';
import { type Account, getAccountStorage, type Session } from './session';
import { ApiError, NetworkError } from '../api/errors';
import type { Device } from '../device';
import type { BufferedStorage } from '../runStorage/bufferedStorage';
import { createScopedStorage } from '../storage/createScopedStorage';
import type { Recorder } from '../tracking/types';
import { RefusedUploadError } from '../upload/errors';
import type { UploadController } from '../upload/types';

/** The changes to an account that also concern its open run and its upload queue. */
export interface AccountActions {
  /** Signs a different account out first. */
  signIn(reply: SignInReply): Promise<void>;
  /** Works offline. Finishes the open run, which stays queued until its account signs in again. */
  signOut(): Promise<void>;
  /** Finishes the open run even when the server cannot be reached. */
  withdrawConsent(): Promise<void>;
  /**
   * Uploads the queue first, so that each run keeps its summary. An open run goes on, and loses its
   * track when it finishes. If the server refused a run, this deletes the other tracks and then
   * rejects with `RefusedUploadError`.
   */
  deleteTracks(): Promise<void>;
  /** Changes nothing on the phone until the server has deleted the account. */
  deleteAccount(): Promise<void>;
}

interface AccountActionsContext {
  device: Pick<Device, 'sharing'>;
  session: Session;
  storage: BufferedStorage;
  recorder: Recorder;
  uploads: UploadController;
}

async function deleteUser({ api }: Account): Promise<void> {
  try {
    await api.deleteUser();
  } catch (error) {
    if (!(error instanceof NetworkError)) throw error;
    // If only the reply was lost, the deletion has revoked the token.
    await api.deleteUser().catch((retryError: unknown) => {
      if (!(retryError instanceof ApiError && retryError.status === 401)) throw retryError;
    });
  }
}

export function createAccountActions({
  device,
  session,
  storage,
  recorder,
  uploads,
}: AccountActionsContext): AccountActions {
  /** Removes the account's keys under `keyPrefix`. An upload in flight could write them again. */
  async function closeAccount({ user }: Account, keyPrefix: string): Promise<void> {
    await recorder.finishRunImmediately();
    await device.sharing.deleteSharedFiles();
    await uploads.suspendUploads(async () => {
      const scope = createScopedStorage(getAccountStorage(storage, user.id), keyPrefix);
      await scope.multiRemove(await scope.getAllKeys());
      await session.closeSession();
    });
  }

  async function signOut(): Promise<void> {
    const { status, account } = session.store.getState();
    if (!account) return;
    await closeAccount(account, CACHE_KEY_PREFIX);
    // The phone has forgotten the token, so it expires unused if this request fails.
    if (status === 'signedIn') account.api.revokeToken().catch(() => {});
  }

  return {
    async signIn(reply) {
      const { account } = await session.restoreSession();
      if (account?.user.id !== reply.user.id) await signOut();
      await session.openSession(reply);
    },
    signOut,
    async withdrawConsent() {
      await recorder.finishRunImmediately();
      await session.updateUser({ locationConsent: false });
    },
    async deleteTracks() {
      const { api } = session.requireAccount();
      await uploads.drainQueue();
      await api.deleteTracks();
      await uploads.removeUploadedRoutes();
      await device.sharing.deleteSharedFiles();
      const [refusedRun] = uploads.store.getState().runs;
      if (refusedRun) throw new RefusedUploadError(refusedRun.id);
    },
    async deleteAccount() {
      const account = session.requireAccount();
      await deleteUser(account);
      await closeAccount(account, '');
    },
  };
}
