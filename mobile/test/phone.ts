import type { TestUser } from '@chipless/server/test/users';

import { setTimeZone } from './clock';
import { controls } from './controls';
import { advanceSeconds, waitUntilIdle } from './eventLoop';
import { type AppOptions, createLifecycle, killProcess } from './lifecycle';
import { movement } from './movement';
import { os, resetOs } from './os';
import { createRunCommands } from './runCommands';
import { server } from './server';

interface PhoneOptions extends AppOptions {
  timeZone?: string;
}

export type Phone = Awaited<ReturnType<typeof installApp>>;
export type SignedInPhone = Phone & { user: TestUser };

async function setAirplaneMode(isEnabled: boolean): Promise<void> {
  os.network.isAirplaneMode = isEnabled;
  os.process.emitEvent('connectionChange');
  await waitUntilIdle();
}

async function installApp({ timeZone, ...appOptions }: PhoneOptions) {
  await killProcess();
  resetOs();
  if (timeZone) setTimeZone(timeZone);
  const { getServices, ...lifecycle } = createLifecycle(appOptions);

  return {
    ...lifecycle,
    ...controls,
    ...movement,
    ...createRunCommands(getServices),
    advanceSeconds,
    waitUntilIdle,
    setAirplaneMode,
    settings: os.settings,
    promptAnswers: os.promptAnswers,
    gps: os.gps,
    network: os.network,
    storage: os.storage,
    keychain: os.keychain,
    permissionRequests: os.permissionRequests,
    haptics: os.haptics,
    openedSettings: os.openedSettings,
    get services() {
      return getServices();
    },
    get isProcessRunning() {
      return os.process.isRunning;
    },
  };
}

export async function launchPhone(options: PhoneOptions = {}): Promise<Phone> {
  const phone = await installApp(options);
  await phone.unlockScreen();
  return phone;
}

export async function launchSignedInPhone(
  options: PhoneOptions & { user?: TestUser } = {},
): Promise<SignedInPhone> {
  const user = options.user ?? (await server.createUser());
  const { body: profile } = await user.get('/me');
  const phone = await installApp(options);
  await phone.services.accountActions.signIn({ token: user.token, user: profile });
  await phone.unlockScreen();
  return Object.assign(phone, { user });
}
