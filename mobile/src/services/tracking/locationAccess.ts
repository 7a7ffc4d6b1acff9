import type { LocationAccess } from './activeRun';
import type { StartFailure, StartOptions, TrackingDevice } from './types';
import type { LocationGateway } from '../device/location';
import type { AppLifecycle } from '../device/system';

const HAS_REQUESTED_KEY = 'hasRequestedOptionalPermissions';

/** After a longer wait the user has left the app, and would not expect a run to start on return. */
const MAX_FOREGROUND_WAIT_MS = 10_000;

/** Prompts once for each install. No answer and no failure here blocks Start. */
async function requestOptionalPermissions(
  { location, storage }: TrackingDevice,
  { explainBackgroundPermission }: StartOptions,
): Promise<void> {
  if ((await storage.getItem(HAS_REQUESTED_KEY)) !== null) return;
  await storage.setItem(HAS_REQUESTED_KEY, 'true');
  await location.requestNotificationPermission();
  if (await location.hasBackgroundPermission()) return;
  if (await explainBackgroundPermission()) await location.requestBackgroundPermission();
}

async function waitForForeground(lifecycle: AppLifecycle): Promise<void> {
  if (lifecycle.isForeground()) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = lifecycle.onForeground(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Shows the prompts that precede a run, and resolves to null once GPS can be started. */
export async function requestLocationAccess(
  device: TrackingDevice,
  options: StartOptions,
): Promise<StartFailure | null> {
  const issue = await device.location.requestAccess();
  if (issue) return issue;
  await requestOptionalPermissions(device, options).catch(() => {});

  // A prompt resolves before the app is active again, and Android starts GPS only when it is.
  const answeredAtMs = Date.now();
  await waitForForeground(device.lifecycle);
  return Date.now() - answeredAtMs > MAX_FOREGROUND_WAIT_MS ? 'gpsRefused' : null;
}

/** Never prompts. */
export async function readLocationAccess(location: LocationGateway): Promise<LocationAccess> {
  return {
    locationIssue: await location.getAccessIssue(),
    hasBackgroundPermission: await location.hasBackgroundPermission(),
  };
}
