import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/device/system';

// On iOS the library otherwise polls a Google server, and the app contacts no third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkMonitor = {
  onReconnect(listener) {
    let wasConnected = true;
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected && !wasConnected) listener();
      wasConnected = isConnected === true;
    });
  },
};
