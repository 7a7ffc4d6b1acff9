import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { AppState, Vibration } from 'react-native';

import type { Haptics } from '../services/device/system';

const FEEDBACK_PLAYERS = {
  success: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
  warning: (): Promise<void> => notificationAsync(NotificationFeedbackType.Warning),
  impact: (): Promise<void> => impactAsync(ImpactFeedbackStyle.Medium),
};

export const haptics: Haptics = {
  playFeedback(kind) {
    // iOS plays haptic feedback only for the app in the foreground, and on both platforms it is too
    // faint for a phone in a pocket.
    if (AppState.currentState === 'active') void FEEDBACK_PLAYERS[kind]();
    else Vibration.vibrate();
  },
};
