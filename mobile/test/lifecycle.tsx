import { cleanupAsync, render } from '@testing-library/react-native';
import { type AppStateStatus, Platform } from 'react-native';

import { waitUntilIdle } from './eventLoop';
import { os, type Settings } from './os';
import { AppProcess } from './os/appProcess';
import { defineLocationTask } from '../src/native/locationTask';
import { nativeDevice } from '../src/native/nativeDevice';
import { createServices, type Services } from '../src/services/createServices';
import type { Device } from '../src/services/device';

export interface AppOptions {
  /** Without UI the app is still in the foreground, and the test calls its services. */
  hasUi?: boolean;
  device?: Partial<Device>;
}

export async function killProcess(): Promise<void> {
  os.process.kill();
  await cleanupAsync();
  // Requests that have left the phone still reach the server.
  await waitUntilIdle();
  // Clearing the timers also resets the clock.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
}

function renderApp(services: Services): void {
  // Loaded on first use, so that a test file with no UI does not compile the screens.
  const { App } = jest.requireActual<typeof import('../App')>('../App');
  render(<App services={services} />);
}

function isPermissionRevoked(before: Settings, after: Settings): boolean {
  const getLevel = ({ locationPermission }: Settings) =>
    ['approximate', 'precise'].indexOf(locationPermission);
  return (
    getLevel(after) < getLevel(before) ||
    (before.hasBackgroundPermission && !after.hasBackgroundPermission)
  );
}

/** Starts the app's first process, in the foreground and not yet rendered. */
export function createLifecycle({ hasUi = true, device }: AppOptions) {
  let services: Services;
  let isRendered = false;

  /** Does what the entry file does. */
  function startProcess(appState: AppStateStatus): void {
    os.process = new AppProcess(appState);
    os.isLocked = appState !== 'active';
    isRendered = false;
    services = createServices({ ...nativeDevice, ...device });
    defineLocationTask(services.recorder.handleFixes);
  }

  async function lockScreen(): Promise<void> {
    os.isLocked = true;
    os.process.moveToBackground();
    await waitUntilIdle();
  }

  /** Brings the app to the foreground, in a new process if the last one has died. */
  async function unlockScreen(): Promise<void> {
    if (!os.process.isRunning) {
      await killProcess();
      startProcess('active');
    }
    os.isLocked = false;
    os.process.setAppState('active');
    if (hasUi && !isRendered) renderApp(services);
    isRendered = true;
    await waitUntilIdle();
  }

  async function relaunchApp(): Promise<void> {
    os.process.kill();
    await unlockScreen();
  }

  async function relaunchHeadless(): Promise<void> {
    await killProcess();
    startProcess('background');
    await waitUntilIdle();
  }

  /** Returns to the app unless the screen was locked. */
  async function changeSettings(changes: Partial<Settings>): Promise<void> {
    os.process.moveToBackground();
    await waitUntilIdle();

    const isRevoked = isPermissionRevoked(os.settings, { ...os.settings, ...changes });
    Object.assign(os.settings, changes);
    const canLocate = os.hasLocationPermission && os.settings.isLocationEnabled;
    if (Platform.OS === 'android' && isRevoked) await killProcess();
    if (Platform.OS === 'ios' && !canLocate) os.gps.deliverError();
    await waitUntilIdle();

    if (!os.isLocked) await unlockScreen();
  }

  startProcess('active');
  return {
    getServices: () => services,
    lockScreen,
    unlockScreen,
    killProcess,
    relaunchApp,
    relaunchHeadless,
    changeSettings,
  };
}
