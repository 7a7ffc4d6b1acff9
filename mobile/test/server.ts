import { type CreateRaceRequest, MS_PER_HOUR, type Race, type Run } from '@chipless/core';
import { createHttpClient } from '@chipless/server/test/httpClient';
import type { TestUser } from '@chipless/server/test/users';

import { runCommand } from './serverHost/client';
import type { RunOptions, UserOptions } from './serverHost/commands.mts';

/** Requests for this address reach the server without passing through the phone. */
export const DIRECT_API_URL = 'https://direct.chipless.test';

async function createUser(options: UserOptions = {}): Promise<TestUser> {
  const { id, email, token } = await runCommand('createUser', options);
  return { id, email, token, ...createHttpClient(DIRECT_API_URL, token) };
}

function createOrganizer(): Promise<TestUser> {
  return createUser({ displayName: 'Olga Organizer', roles: ['runner', 'organizer'] });
}

async function createRace(
  overrides: Partial<CreateRaceRequest> = {},
  organizer?: TestUser,
): Promise<Race> {
  const { token } = organizer ?? (await createOrganizer());
  return runCommand('createRace', token, {
    startWindowFrom: new Date(Date.now() - MS_PER_HOUR).toISOString(),
    startWindowTo: new Date(Date.now() + MS_PER_HOUR).toISOString(),
    ...overrides,
  });
}

/** Resolves to the race as `user` sees it. */
async function registerRunner(user: TestUser, raceId: string): Promise<Race> {
  await runCommand('registerRunner', user.token, raceId);
  return (await user.get(`/races/${raceId}`)).body;
}

async function createRegisteredRace(
  user: TestUser,
  overrides?: Partial<CreateRaceRequest>,
): Promise<Race> {
  return registerRunner(user, (await createRace(overrides)).id);
}

function uploadRun(user: TestUser, options: RunOptions): Promise<Run> {
  return runCommand('uploadRun', user.token, options);
}

async function readSignInCode(email: string): Promise<string> {
  const messages = await runCommand('listSentMessages');
  const code = messages.findLast(({ to }) => to === email)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No sign-in code was sent to ${email}`);
  return code;
}

function runSql(text: string, values: unknown[] = []): Promise<any[]> {
  return runCommand('runSql', text, values);
}

export const server = {
  anonymous: createHttpClient(DIRECT_API_URL),
  createUser,
  createOrganizer,
  createRace,
  registerRunner,
  createRegisteredRace,
  uploadRun,
  readSignInCode,
  runSql,
};
