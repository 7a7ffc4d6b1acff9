import { Platform } from 'react-native';

import { os } from '../os';

export const NotificationFeedbackType = { Success: 'success', Warning: 'warning' };
export const ImpactFeedbackStyle = { Medium: 'medium' };

function playFeedback(kind: string) {
  return os.process.callNative(() => {
    // UIFeedbackGenerator plays nothing for an app that is not in the foreground.
    if (Platform.OS === 'android' || os.process.appState === 'active') os.haptics.push(kind);
  });
}

export function notificationAsync(type: string) {
  return playFeedback(type);
}

export function impactAsync() {
  return playFeedback('impact');
}
