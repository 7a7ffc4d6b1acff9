/** Why the phone cannot deliver precise fixes. */
export type LocationIssue = 'permissionDenied' | 'approximateOnly' | 'servicesDisabled';

/** Fixes do not pass through here: the entry point forwards them to `Recorder.handleFixes`. */
export interface LocationGateway {
  /** Shows the system's foreground permission prompt if necessary. Called only after a tap on Start. */
  requestAccess(): Promise<LocationIssue | null>;
  /** Never prompts and never reads a position. */
  getAccessIssue(): Promise<LocationIssue | null>;
  hasBackgroundPermission(): Promise<boolean>;
  requestBackgroundPermission(): Promise<boolean>;
  /** For the notification of Android's recording service. Recording works without it. */
  requestNotificationPermission(): Promise<void>;
  /** Idempotent. On Android it rejects unless the app is in the foreground. */
  startUpdates(): Promise<void>;
  /** Idempotent. */
  stopUpdates(): Promise<void>;
}
