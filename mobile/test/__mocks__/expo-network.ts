import { os } from '../os';

/** A new listener is not told the current state, as on an Android phone that is offline. */
export function addNetworkStateListener(listener: (state: object) => void) {
  const remove = os.process.addListener('connectionChange', () =>
    listener({ isConnected: !os.network.isAirplaneMode }),
  );
  return { remove };
}
