import { killProcess } from './lifecycle';
import { os } from './os';
import { API_URL } from './os/network';
import { DIRECT_API_URL } from './server';
import { runCommand, sendToServer } from './serverHost/client';

export { INITIAL_NOW_MS, setTime, setTimeZone } from './clock';
export { getMetric, listLabels } from './labels';
export { launchPhone, launchSignedInPhone, type Phone, type SignedInPhone } from './phone';
export { launchOnRaceRunScreen, launchOnRunScreen, pressFirstStart } from './runScreen';
export { server } from './server';
export { signInByCode, submitSignInCode } from './signIn';
export { API_URL };

globalThis.fetch = async (input, init = {}) => {
  const url = String(input);
  if (url.startsWith(API_URL)) return os.network.sendRequest(url.slice(API_URL.length), init);
  if (url.startsWith(DIRECT_API_URL)) return sendToServer(url.slice(DIRECT_API_URL.length), init);
  throw new Error(`${url} is not an address of the test server`);
};

beforeEach(async () => {
  // The phone's event loop decides when React renders, so an update outside `act` is expected.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await runCommand('deleteAllData');
});

afterEach(killProcess);
