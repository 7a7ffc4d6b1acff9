import { createRequire } from 'node:module';

export const expoCliPath: string = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Without these settings, Expo CLI contacts Expo's servers. */
export const expoCliEnv: NodeJS.ProcessEnv = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};
