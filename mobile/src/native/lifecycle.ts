import { AppState } from 'react-native';

import type { AppLifecycle } from '../services/device/system';

export const lifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
