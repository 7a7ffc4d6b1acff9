import { os } from '../../os';

/** Like the library, it also reports the current state to a new listener. */
function addEventListener(listener: (state: object) => void) {
  function reportState() {
    const isConnected = !os.network.isAirplaneMode;
    listener({
      type: isConnected ? 'cellular' : 'none',
      isConnected,
      isInternetReachable: isConnected,
    });
  }
  queueMicrotask(reportState);
  return os.process.addListener('connectionChange', reportState);
}

export default { addEventListener, configure() {} };
