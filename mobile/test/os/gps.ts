import { type Fix, getDistanceM } from '@chipless/core';
import {
  LocationAccuracy as Accuracy,
  type LocationObject,
  type LocationTaskOptions,
} from 'expo-location/build/Location.types';
import { Platform } from 'react-native';

import type { OperatingSystem } from '.';
import type { AppProcess, TaskEvent } from './appProcess';

const APPROXIMATE_ACCURACY_M = 2000;
const BALANCED_ACCURACY_M = 100;

/** From `LocationHelpers.kt`. Android can apply these whatever `distanceInterval` is. */
const ANDROID_PRESET_STEPS_M = {
  [Accuracy.Lowest]: 3000,
  [Accuracy.Low]: 1000,
  [Accuracy.Balanced]: 100,
  [Accuracy.High]: 50,
  [Accuracy.Highest]: 25,
  [Accuracy.BestForNavigation]: 0,
};

function toLocationObject({ t, lat, lng, accuracyM }: Fix): LocationObject {
  const isIos = Platform.OS === 'ios';
  return {
    timestamp: isIos ? t + 0.25 : t,
    coords: {
      latitude: lat,
      longitude: lng,
      accuracy: accuracyM ?? (isIos ? -1 : 0),
      altitude: 0,
      altitudeAccuracy: 0,
      heading: 0,
      speed: 0,
    },
  };
}

/** The native side of expo-location's background updates and of expo-task-manager. */
export class Gps {
  /** The system keeps registrations across process deaths. */
  readonly registeredTasks = new Map<string, LocationTaskOptions>();
  /** The calls that succeeded. */
  readonly calls: ('start' | 'stop')[] = [];
  /** Added to the timestamp of each fix. */
  clockOffsetMs = 0;
  refusesStart = false;
  private serviceProcess: AppProcess | null = null;
  private lastReportedFix: Fix | null = null;
  private isAutomaticallyPaused = false;
  private hasLocationRequest = true;
  /** `sLastTimestamp` in `LocationTaskConsumer.kt`. */
  private readonly lastTimestampsByProcess = new WeakMap<AppProcess, number>();

  constructor(private readonly os: OperatingSystem) {}

  get isOn(): boolean {
    return this.registeredTasks.size > 0;
  }

  /** A task that Android restores after a process death has no service until the next start. */
  get hasForegroundService(): boolean {
    return this.serviceProcess?.isRunning ?? false;
  }

  startUpdates(taskName: string, options: LocationTaskOptions): void {
    const refusal = this.getStartRefusal(options);
    if (refusal) throw new Error(refusal);
    this.registeredTasks.set(taskName, options);
    this.calls.push('start');
    this.isAutomaticallyPaused = false;
    // Android cancels the previous request, and makes a new one only while Location is on.
    this.hasLocationRequest = this.os.settings.isLocationEnabled;
    if (Platform.OS === 'android' && options.foregroundService)
      this.serviceProcess = this.os.process;
  }

  stopUpdates(taskName: string): void {
    if (!this.registeredTasks.delete(taskName)) throw new Error(`Task '${taskName}' not found`);
    this.calls.push('stop');
    this.serviceProcess = null;
  }

  /** Reports the phone's true position as far as the settings and the task's options allow. */
  receiveFix(fix: Fix): void {
    const [options] = this.registeredTasks.values();
    if (!options || !this.os.settings.isLocationEnabled || !this.os.hasLocationPermission) return;

    const stepM = this.lastReportedFix ? getDistanceM(this.lastReportedFix, fix) : Infinity;
    if (Platform.OS === 'ios' && options.pausesUpdatesAutomatically !== false && stepM === 0) {
      this.isAutomaticallyPaused = true;
    }
    const timestamp = fix.t + this.clockOffsetMs;
    if (this.isSuppressed(options, stepM, timestamp)) return;

    this.lastReportedFix = fix;
    this.lastTimestampsByProcess.set(this.os.process, timestamp);
    this.deliverFixes([{ ...fix, accuracyM: this.getDegradedAccuracyM(options) ?? fix.accuracyM }]);
  }

  deliverFixes(fixes: Fix[]): void {
    const locations = fixes.map((fix) =>
      toLocationObject({ ...fix, t: fix.t + this.clockOffsetMs }),
    );
    this.executeTasks({ data: { locations }, error: null });
  }

  deliverError(): void {
    this.executeTasks({ data: {}, error: { code: 0, message: 'Error Domain=kCLErrorDomain' } });
  }

  private getStartRefusal({ foregroundService }: LocationTaskOptions): string | null {
    const { settings, process } = this.os;
    if (this.refusesStart) return 'Location updates are unavailable: refusesStart is set';
    if (!this.os.hasLocationPermission) return 'Not authorized to use location services';
    if (Platform.OS === 'ios') {
      return settings.isLocationEnabled ? null : 'Location services are disabled';
    }
    if (foregroundService) {
      return process.appState === 'active' ? null : 'Cannot start a service from the background';
    }
    return settings.hasBackgroundPermission ? null : 'Not authorized to use background location';
  }

  private isSuppressed(options: LocationTaskOptions, stepM: number, timestamp: number): boolean {
    const { accuracy = Accuracy.Balanced, distanceInterval = 0, foregroundService } = options;
    if (stepM < distanceInterval) return true;
    if (Platform.OS === 'ios') return this.isAutomaticallyPaused;
    if (!this.hasLocationRequest) return true;
    if (timestamp <= (this.lastTimestampsByProcess.get(this.os.process) ?? 0)) return true;
    const isThrottled = !foregroundService && this.os.process.appState !== 'active';
    return isThrottled || stepM < ANDROID_PRESET_STEPS_M[accuracy];
  }

  private getDegradedAccuracyM({
    accuracy = Accuracy.Balanced,
  }: LocationTaskOptions): number | null {
    if (this.os.settings.locationPermission === 'approximate') return APPROXIMATE_ACCURACY_M;
    return accuracy < Accuracy.High ? BALANCED_ACCURACY_M : null;
  }

  /** As in `TaskManager.ts`: calls overlap, and an event unregisters a task that is not defined. */
  private executeTasks(event: TaskEvent): void {
    const { isRunning, definedTasks } = this.os.process;
    if (!isRunning) return;
    for (const taskName of this.registeredTasks.keys()) {
      const executeTask = definedTasks.get(taskName);
      if (!executeTask) this.stopUpdates(taskName);
      executeTask?.({ ...event, executionInfo: { taskName } }).catch((error) =>
        console.error(`TaskManager: Task "${taskName}" failed:`, error),
      );
    }
  }
}
