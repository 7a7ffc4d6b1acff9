import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';

/** Serves the dev entry to a development build and to the browser preview. */
export function startMetro(metroPort: number, apiPort: number): ChildProcess {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [expoCliPath, 'start', '--dev-client', '--port', String(metroPort)],
    {
      cwd: new URL('..', import.meta.url),
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_PORT: String(apiPort),
      },
    },
  );
}
