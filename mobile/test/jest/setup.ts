import { format } from 'node:util';

import { Platform } from 'react-native';

import { INITIAL_NOW_MS, setTimeZone } from '../clock';
import { resetOs } from '../os';

// React renders only when the event loop of the simulated phone flushes this scheduler.
jest.mock('scheduler', () => jest.requireActual('scheduler/unstable_mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: jest.requireActual('./reactNativeFakes').AppState,
}));
jest.mock('react-native/Libraries/Linking/Linking', () => ({
  default: jest.requireActual('./reactNativeFakes').Linking,
}));
jest.mock('react-native/Libraries/PermissionsAndroid/PermissionsAndroid', () => ({
  default: jest.requireActual('./reactNativeFakes').PermissionsAndroid,
}));
jest.mock('react-native/Libraries/Vibration/Vibration', () => ({
  default: jest.requireActual('./reactNativeFakes').Vibration,
}));

/** Android 15. */
const ANDROID_API_LEVEL = 35;

if (Platform.OS === 'android')
  Object.defineProperty(Platform, 'Version', { get: () => ANDROID_API_LEVEL });

// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

const consoleMessages: string[] = [];

function recordConsoleMessage(...parameters: unknown[]): void {
  consoleMessages.push(format(...parameters));
}

console.warn = recordConsoleMessage;
console.error = recordConsoleMessage;
// React reports an error that no boundary caught through this function.
globalThis.reportError = recordConsoleMessage;

beforeEach(() => {
  jest.useFakeTimers({
    now: INITIAL_NOW_MS,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  setTimeZone('UTC');
  resetOs();
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
