import type { AppStateStatus } from 'react-native';

import { os } from '../os';

export const AppState = {
  get currentState() {
    return os.process.appState;
  },
  addEventListener(type: string, listener: (state: AppStateStatus) => void) {
    return { remove: os.process.addListener(`appState:${type}`, listener) };
  },
};

export const Linking = {
  ...jest.requireActual('@react-native/jest-preset/jest/mocks/Linking').default,
  async openSettings() {
    os.openedSettings.push('app');
  },
};

export const PermissionsAndroid = {
  PERMISSIONS: { POST_NOTIFICATIONS: 'android.permission.POST_NOTIFICATIONS' },
  async request() {
    os.permissionRequests.push('notifications');
    if (!os.settings.hasNotificationPermission) {
      await os.process.showPrompt();
      os.settings.hasNotificationPermission = os.promptAnswers.notifications;
    }
    return os.settings.hasNotificationPermission ? 'granted' : 'denied';
  },
};

export const Vibration = {
  vibrate() {
    os.haptics.push('vibration');
  },
};
