import { randomUUID } from 'node:crypto';

import { MS_PER_MINUTE } from '@chipless/core';
import { createGpx, createStraightLine } from '@chipless/core/test/geometry';

import { CHALLENGE_REQUEST, createChallenge } from './challenges';
import {
  createDraftRace,
  createPublishedRace,
  createRaceRequest,
  registerRunner,
  REGISTRATION_REQUEST,
} from './races';
import { startRun, uploadRun } from './runs';
import { createEmail, requestCode } from './signIn';
import { INITIAL_NOW_MS, type TestServer } from './testServer';
import type { TestUser } from './users';

/** A valid request's path parameter and body. */
export interface RequestValues {
  parameter?: string;
  body?: object;
}

/** Creates, as `owner`, the resources that one valid request needs. */
type PrepareRequest = (owner: TestUser, server: TestServer) => Promise<RequestValues>;

/** Who may call a route: anyone, any signed-in user, any organizer, or the resource's owner. */
export type Access = 'public' | 'user' | 'organizer' | 'owner';

const LINE = createStraightLine(400);
const RUN_OPTIONS = { line: LINE, startedAt: INITIAL_NOW_MS - 10 * MS_PER_MINUTE };
const SEGMENTS = [{ startedAt: RUN_OPTIONS.startedAt, endedAt: INITIAL_NOW_MS }];
const PASSWORD = 'negative splits only';
const RACE_REQUEST = createRaceRequest({
  gpx: createGpx(LINE),
  categories: [{ label: 'F 30–39', sex: 'F', minAge: 30, maxAge: 39 }],
});

async function createRegistration(owner: TestUser) {
  const race = await createPublishedRace(owner, RACE_REQUEST);
  return { ...(await registerRunner(owner, race.id)), raceId: race.id };
}

const CREATE_RESOURCE_BY_TYPE = {
  challenge: (owner: TestUser) => createChallenge(owner),
  draft: (owner: TestUser) => createDraftRace(owner, RACE_REQUEST),
  race: (owner: TestUser) => createPublishedRace(owner, RACE_REQUEST),
  registration: createRegistration,
  run: async (owner: TestUser) =>
    startRun(owner, { ...RUN_OPTIONS, raceId: (await createRegistration(owner)).raceId }),
};

function prepareBody(body?: object): PrepareRequest {
  return async () => ({ body });
}

function prepareResource(
  type: keyof typeof CREATE_RESOURCE_BY_TYPE,
  body?: object,
): PrepareRequest {
  return async (owner) => ({ parameter: (await CREATE_RESOURCE_BY_TYPE[type](owner)).id, body });
}

const prepareNothing = prepareBody();

const prepareSlug: PrepareRequest = async (owner) => ({
  parameter: (await createPublishedRace(owner, RACE_REQUEST)).publicSlug!,
});

const prepareCodeRequest: PrepareRequest = async () => ({ body: { email: createEmail() } });

const prepareVerification: PrepareRequest = async (_owner, server) => {
  const email = createEmail();
  return { body: { email, code: await requestCode(server, email) } };
};

const prepareLogin: PrepareRequest = async (owner) => {
  await owner.put('/me/password', { password: PASSWORD });
  return { body: { email: owner.email, password: PASSWORD } };
};

const prepareProfileChange = prepareBody({
  ...REGISTRATION_REQUEST,
  displayName: 'Grace',
  roles: ['runner'],
  locationConsent: false,
});

const preparePointBatch = prepareResource('run', {
  segments: SEGMENTS,
  points: [{ t: RUN_OPTIONS.startedAt, lat: 51.5, lng: -0.15, accuracyM: 5, segment: 0 }],
});

function createRunRequest(id: string) {
  const startedAt = new Date(RUN_OPTIONS.startedAt).toISOString();
  const workout = { source: 'health_import', sourceId: randomUUID(), distanceM: 5000 };
  return { id, raceId: randomUUID(), startedAt, timeZone: 'Europe/London', ...workout };
}

const prepareNewRun: PrepareRequest = async () => ({ body: createRunRequest(randomUUID()) });

const prepareRepeatedRun: PrepareRequest = async (owner) => ({
  body: createRunRequest((await startRun(owner, RUN_OPTIONS)).id),
});

const prepareSubmission: PrepareRequest = async (owner) => {
  const { raceId } = await createRegistration(owner);
  return { parameter: (await uploadRun(owner, RUN_OPTIONS)).id, body: { raceId } };
};

/** Every route of the app. A route has two rows when its access depends on the resource. */
export const ROUTE_TABLE: [route: string, access: Access, prepareRequest: PrepareRequest][] = [
  ['GET /health', 'public', prepareNothing],
  ['POST /auth/code', 'public', prepareCodeRequest],
  ['POST /auth/verify', 'public', prepareVerification],
  ['POST /auth/login', 'public', prepareLogin],
  ['GET /races/:slug/ranking', 'public', prepareSlug],
  ['GET /live/:slug', 'public', prepareSlug],

  ['GET /me', 'user', prepareNothing],
  ['PATCH /me', 'user', prepareProfileChange],
  ['PUT /me/password', 'user', prepareBody({ password: PASSWORD })],
  ['DELETE /me/token', 'user', prepareNothing],
  ['DELETE /me/tracks', 'user', prepareNothing],
  ['DELETE /me', 'user', prepareNothing],
  ['GET /me/home', 'user', prepareNothing],
  ['GET /me/week', 'user', prepareNothing],
  ['GET /me/registered-races', 'user', prepareNothing],
  ['GET /me/organized-races', 'user', prepareNothing],
  ['GET /me/imported-source-ids', 'user', prepareNothing],

  ['GET /races', 'user', prepareNothing],
  ['POST /races', 'organizer', prepareBody(RACE_REQUEST)],
  ['GET /races/:id', 'user', prepareResource('race')],
  ['GET /races/:id', 'owner', prepareResource('draft')],
  ['PUT /races/:id', 'owner', prepareResource('draft', RACE_REQUEST)],
  [
    'PUT /races/:id/checkpoints',
    'owner',
    prepareResource('draft', { distancesFromStartM: [0, 350] }),
  ],
  ['DELETE /races/:id', 'owner', prepareResource('draft')],
  ['POST /races/:id/publish', 'owner', prepareResource('draft')],
  ['POST /races/:id/close', 'owner', prepareResource('race')],

  ['POST /races/:id/registrations', 'user', prepareResource('race', REGISTRATION_REQUEST)],
  ['GET /races/:id/registrations', 'owner', prepareResource('race')],
  ['GET /races/:id/registrations.csv', 'owner', prepareResource('race')],
  ['PUT /registrations/:id/bib', 'owner', prepareResource('registration', { bib: 7 })],
  ['POST /registrations/:id/withdraw', 'owner', prepareResource('registration')],
  [
    'PUT /registrations/:id/disqualification',
    'owner',
    prepareResource('registration', { reason: 'Shortcut' }),
  ],
  ['DELETE /registrations/:id/disqualification', 'owner', prepareResource('registration')],

  ['GET /runs', 'user', prepareNothing],
  ['POST /runs', 'user', prepareNewRun],
  ['POST /runs', 'owner', prepareRepeatedRun],
  ['POST /runs/:id/points', 'owner', preparePointBatch],
  ['POST /runs/:id/finish', 'owner', prepareResource('run', { segments: SEGMENTS })],
  ['POST /runs/:id/submit', 'owner', prepareSubmission],
  ['GET /runs/:id', 'owner', prepareResource('run')],
  ['DELETE /runs/:id', 'owner', prepareResource('run')],

  ['GET /challenges', 'user', prepareNothing],
  ['POST /challenges', 'organizer', prepareBody(CHALLENGE_REQUEST)],
  ['POST /challenges/:id/join', 'user', prepareResource('challenge')],
];

/** Splits a route of the table into its method and its path, with `parameter` filled in. */
export function resolveRoute(route: string, parameter = ''): { method: string; path: string } {
  const [method = '', pattern = ''] = route.split(' ');
  return { method, path: pattern.replace(/:\w+/, parameter) };
}
