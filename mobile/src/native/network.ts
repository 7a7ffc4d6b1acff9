// NetInfo is not used, because it reads the Wi-Fi network's name, which Android reports as a use of location.
import { addNetworkStateListener } from 'expo-network';

import type { NetworkMonitor } from '../services/device/system';

export const network: NetworkMonitor = {
  onReconnect(listener) {
    // Android sends no event after an offline launch until there is a connection.
    let wasConnected = false;
    const subscription = addNetworkStateListener(({ isConnected = false }) => {
      if (isConnected && !wasConnected) listener();
      wasConnected = isConnected;
    });
    return () => subscription.remove();
  },
};
