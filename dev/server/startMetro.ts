import { type ChildProcess, spawn } from 'node:child_process';

import { expoCliEnv, expoCliPath } from '../expoCli';

/** Serves the dev entry to a development build and to the browser preview. */
export function startMetro(metroPort: number, apiPort: number): ChildProcess {
  return spawn(
    process.execPath,
    [expoCliPath, 'start', '--dev-client', '--port', String(metroPort)],
    {
      cwd: new URL('..', import.meta.url),
      stdio: 'inherit',
      env: {
        ...expoCliEnv,
        EXPO_PUBLIC_API_PORT: String(apiPort),
      },
    },
  );
}
