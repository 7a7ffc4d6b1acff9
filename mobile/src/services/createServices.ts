import { type AccountActions, createAccountActions } from './account/accountActions';
import { createSession, type Session } from './account/session';
import type { Device } from './device';
import { createBufferedStorage } from './runStorage/bufferedStorage';
import { createRecorder } from './tracking/recorder';
import type { Recorder } from './tracking/types';
import type { UploadQueue } from './upload/types';
import { createUploadQueue } from './upload/uploadQueue';

export interface Services {
  device: Device;
  session: Session;
  recorder: Recorder;
  uploadQueue: UploadQueue;
  accountActions: AccountActions;
}

/** Call once for each process. It restores the session, the run and the queue, also with no UI. */
export function createServices(device: Device): Services {
  const session = createSession(device);
  const storage = createBufferedStorage(device.storage);
  const uploads = createUploadQueue({ device, session, storage });
  const recorder = createRecorder({ device, session, storage, uploads });
  const accountActions = createAccountActions({ device, session, storage, recorder, uploads });

  function synchronizeAccount(): void {
    void uploads.refreshQueue();
    // The cached profile serves until a later request succeeds.
    if (session.store.getState().status === 'signedIn') session.refreshUser().catch(() => {});
  }

  session.store.subscribe(({ account }, previous) => {
    // Each launch and each sign-in has an API client of its own.
    const isNewSession = account?.api !== previous.account?.api;
    const hasConsentChanged =
      account?.user.locationConsent !== previous.account?.user.locationConsent;
    if (isNewSession || hasConsentChanged) void recorder.restoreRun();
    if (isNewSession) synchronizeAccount();
  });
  device.lifecycle.onForeground(() => {
    void recorder.restoreRun();
    synchronizeAccount();
  });
  device.network.onReconnect(synchronizeAccount);
  void recorder.restoreRun();

  return { device, session, recorder, uploadQueue: uploads, accountActions };
}
