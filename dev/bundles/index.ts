import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { expoCliEnv, expoCliPath } from '../expoCli';

const mobileDirectory = new URL('../../mobile/', import.meta.url);
const outputDirectory = new URL('dist/', mobileDirectory);

/** Source map paths are relative to the repository root. */
const FORBIDDEN_SOURCE = /^\/(dev|server|(core|mobile)\/test)\//;
const REQUIRED_SOURCE = '/mobile/src/native/locationTask.ts';

function readOutputJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(new URL(path, outputDirectory), 'utf8'));
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync(process.execPath, [expoCliPath, 'export', '--source-maps', ...bytecodeFlags], {
  cwd: mobileDirectory,
  stdio: 'inherit',
  env: { CHIPLESS_API_URL: 'https://chipless.example', ...expoCliEnv },
});

const { fileMetadata } = readOutputJson<{
  fileMetadata: Record<'android' | 'ios', { bundle: string }>;
}>('metadata.json');
for (const platform of ['android', 'ios'] as const) {
  const { sources } = readOutputJson<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
  if (!sources.includes(REQUIRED_SOURCE))
    throw new Error(`The ${platform} bundle lacks ${REQUIRED_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(
    `The ${platform} bundle has ${sources.length} modules, none from dev/, the server or the tests.`,
  );
}
