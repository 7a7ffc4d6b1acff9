import { AppProcess } from './appProcess';
import { Gps } from './gps';
import { Network } from './network';
import { Storage } from './storage';

export type LocationPermission = 'undetermined' | 'precise' | 'approximate' | 'denied';

export interface Settings {
  locationPermission: LocationPermission;
  hasBackgroundPermission: boolean;
  hasNotificationPermission: boolean;
  isLocationEnabled: boolean;
  isPowerSavingEnabled: boolean;
  isBatteryOptimized: boolean;
}

/** The state behind the fakes. Everything but `process` survives the death of the app's process. */
export class OperatingSystem {
  process = new AppProcess('active');
  isLocked = false;

  readonly settings: Settings = {
    locationPermission: 'undetermined',
    hasBackgroundPermission: false,
    hasNotificationPermission: false,
    isLocationEnabled: true,
    isPowerSavingEnabled: false,
    isBatteryOptimized: false,
  };
  readonly promptAnswers = {
    location: 'precise' as LocationPermission,
    background: true,
    notifications: true,
  };

  readonly gps: Gps = new Gps(this);
  readonly network: Network = new Network(this);
  readonly storage: Storage = new Storage(this);
  readonly keychain = new Map<string, { value: string; isAvailableWhileLocked: boolean }>();

  readonly permissionRequests: ('location' | 'background' | 'notifications')[] = [];
  /** `success`, `warning`, `impact` or `vibration`. */
  readonly haptics: string[] = [];
  /** `app`, or the action of an Android intent. */
  readonly openedSettings: string[] = [];

  get hasLocationPermission(): boolean {
    return ['precise', 'approximate'].includes(this.settings.locationPermission);
  }
}

export let os = new OperatingSystem();

export function resetOs(): void {
  os.process.kill();
  os = new OperatingSystem();
}
